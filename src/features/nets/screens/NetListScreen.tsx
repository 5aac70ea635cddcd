import { useCallback, useState } from 'react';

import { useTodayNumber } from '../../../components/hooks/useNow';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { NetCard } from '../../../components/nets/NetCard';
import {
  Button,
  CardList,
  ScreenLayout,
  type ButtonAction,
  type HeaderAction,
} from '../../../components/ui';
import { listBulkActions } from '../../../domain/bulkActions';
import { formatCount } from '../../../domain/format';
import type { Net } from '../../../generated/zod.gen';
import type { TabScreenProps } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { ListScrollReset } from '../components/ListScrollReset';
import { LongPressNetCard } from '../components/LongPressNetCard';
import { NetExportSheet } from '../components/NetExportSheet';
import { NetFilterBar } from '../components/NetFilterBar';
import { NetListEmptyView } from '../components/NetListEmptyView';
import { NetListSummary } from '../components/NetListSummary';
import { NetSearchInput } from '../components/NetSearchInput';
import { useNetQuery } from '../useNetQuery';
import { useNetSelection } from '../useNetSelection';

export function NetListScreen({ route, navigation }: TabScreenProps<'NetList'>) {
  const { member, isManager } = useSession();
  const todayNumber = useTodayNumber();
  const refreshControl = useSyncRefreshControl();
  const { nets, filter, ...query } = useNetQuery({ route, navigation }, todayNumber);
  const selection = useNetSelection();
  const [isExporting, setIsExporting] = useState(false);

  const canSelect = listBulkActions(member.role).length > 0 && !filter.isArchived;
  const isSelecting = canSelect && selection.isActive;
  const { selectedIds, toggleNet, startSelection } = selection;

  const openNet = useCallback(
    (net: Net) => navigation.navigate('NetProfile', { netId: net.id }),
    [navigation],
  );
  const renderNet = useCallback(
    ({ item: net }: { item: Net }) => {
      const cardProps = { net, todayNumber };
      if (isSelecting) {
        return <NetCard {...cardProps} isSelected={selectedIds.has(net.id)} onPress={toggleNet} />;
      }
      if (!canSelect) return <NetCard {...cardProps} onPress={openNet} />;
      return <LongPressNetCard {...cardProps} onPress={openNet} onLongPress={startSelection} />;
    },
    [todayNumber, isSelecting, canSelect, selectedIds, toggleNet, openNet, startSelection],
  );

  const addAction: HeaderAction = {
    label: 'Add net',
    icon: 'add-circle-outline',
    onPress: () => navigation.navigate('NetForm'),
  };
  const importAction: HeaderAction = {
    label: 'Import',
    icon: 'download-outline',
    onPress: () => navigation.navigate('Import'),
  };
  const clearAction = query.isFiltered
    ? { label: 'Clear filters', onPress: () => query.resetQuery() }
    : undefined;

  function listHeaderActions(): HeaderAction[] {
    if (isSelecting) {
      return [{ label: 'Cancel selection', icon: 'close', onPress: selection.cancelSelection }];
    }
    const actions: HeaderAction[] = [];
    if (nets.length > 0) {
      actions.push({ label: 'Export', icon: 'share-outline', onPress: () => setIsExporting(true) });
    }
    // Before the first net, the empty view offers these two as labelled buttons.
    if (isManager && query.hasAnyNets) actions.push(importAction, addAction);
    return actions;
  }

  function getSelectAction(): ButtonAction {
    if (!isSelecting) return { label: 'Select', onPress: () => startSelection() };
    return nets.every(({ id }) => selectedIds.has(id))
      ? { label: 'Deselect all', onPress: () => selection.deselectNets(nets) }
      : { label: 'Select all', onPress: () => selection.selectNets(nets) };
  }

  const summaryActions = [clearAction, canSelect ? getSelectAction() : undefined];
  const listHeader = (
    <>
      <ListScrollReset resetKey={JSON.stringify([filter, query.searchText])} />
      {nets.length > 0 && (
        <NetListSummary
          countText={formatCount(nets.length, 'net')}
          actions={summaryActions.filter((action) => action !== undefined)}
        />
      )}
    </>
  );
  const footer = isSelecting && (
    <Button
      label="Choose action"
      isLarge
      isDisabled={selectedIds.size === 0}
      onPress={() => navigation.navigate('ScanMany', { isFromList: true })}
    />
  );
  return (
    <ScreenLayout
      title={isSelecting ? `${selectedIds.size} selected` : 'Nets'}
      headerActions={listHeaderActions()}
      footer={footer}
      isScrollable={false}
    >
      {query.hasAnyNets && (
        <>
          <NetSearchInput value={query.searchText} onChange={query.setSearchText} />
          <NetFilterBar filter={filter} hasArchivedChip={isManager} onChange={query.setFilter} />
        </>
      )}
      <CardList
        data={nets}
        keyExtractor={({ id }) => id}
        renderItem={renderNet}
        refreshControl={refreshControl}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <NetListEmptyView
            clearAction={clearAction}
            addActions={isManager ? [addAction, importAction] : []}
          />
        }
      />
      {isExporting && <NetExportSheet nets={nets} onClose={() => setIsExporting(false)} />}
    </ScreenLayout>
  );
}
