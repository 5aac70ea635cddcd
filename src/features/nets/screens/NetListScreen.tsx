import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useTodayNumber } from '../../../components/hooks/useNow';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { NetCard } from '../../../components/nets/NetCard';
import { NoNetsView } from '../../../components/nets/NoNetsView';
import {
  Button,
  CardList,
  EmptyView,
  ScreenLayout,
  type ButtonAction,
  type HeaderAction,
} from '../../../components/ui';
import { listBulkActions } from '../../../domain/bulkActions';
import { formatCount } from '../../../domain/format';
import type { Net } from '../../../generated/zod.gen';
import {
  useAppNavigation,
  type ScreenProps,
  type TabScreenProps,
} from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { NetExportSheet } from '../components/NetExportSheet';
import { NetFilterBar } from '../components/NetFilterBar';
import { NetListSummary } from '../components/NetListSummary';
import { NetSearchInput } from '../components/NetSearchInput';
import { useNetQuery } from '../useNetQuery';
import { useNetSelection } from '../useNetSelection';

export function NetListScreen({
  route,
}: TabScreenProps<'NetList'> | ScreenProps<'FilteredNetList'>) {
  const navigation = useAppNavigation();
  const { member, isManager } = useSession();
  const todayNumber = useTodayNumber();
  const refreshControl = useSyncRefreshControl();
  const { nets, filter, ...query } = useNetQuery(route.params?.filter, todayNumber);
  const selection = useNetSelection();
  const [isExporting, setIsExporting] = useState(false);

  const listRef = useRef<FlashListRef<Net>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter, query.searchText]);

  const canSelect = listBulkActions(member.role).length > 0 && !filter.isArchived;
  const isSelecting = canSelect && selection.isActive;
  const { selectedIds, toggleNet, startSelection } = selection;

  const openNet = useCallback(
    (net: Net) => navigation.navigate('NetProfile', { netId: net.id }),
    [navigation],
  );
  const renderNet = useCallback(
    ({ item: net }: { item: Net }) => (
      <NetCard
        net={net}
        todayNumber={todayNumber}
        isSelected={isSelecting ? selectedIds.has(net.id) : undefined}
        onPress={isSelecting ? toggleNet : openNet}
        onLongPress={canSelect ? startSelection : undefined}
      />
    ),
    [todayNumber, isSelecting, canSelect, selectedIds, toggleNet, openNet, startSelection],
  );

  const openForm = () => navigation.navigate('NetForm');
  const openImport = () => navigation.navigate('Import');
  const clearAction = { label: 'Clear filters', onPress: () => query.resetQuery() };

  function listHeaderActions(): HeaderAction[] {
    if (isSelecting) {
      return [{ label: 'Cancel selection', icon: 'close', onPress: selection.cancelSelection }];
    }
    // Before the first net, NoNetsView has this button.
    if (!isManager || !query.hasAnyNets) return [];
    return [{ label: 'Add net', icon: 'add', isLabelShown: true, onPress: openForm }];
  }

  function listSummaryActions(): ButtonAction[] {
    if (isSelecting) {
      return nets.every(({ id }) => selectedIds.has(id))
        ? [{ label: 'Deselect all', onPress: () => selection.deselectNets(nets) }]
        : [{ label: 'Select all', onPress: () => selection.selectNets(nets) }];
    }
    // Clear filters takes the space of Import, because four actions do not fit in the row.
    const canImport = isManager && !query.isFiltered;
    return [
      canImport && { label: 'Import', onPress: openImport },
      { label: 'Export', onPress: () => setIsExporting(true) },
      canSelect && { label: 'Select', onPress: () => startSelection() },
    ].filter((action) => action !== false);
  }

  const summary = (
    <NetListSummary
      countText={formatCount(nets.length, 'net')}
      actions={query.isFiltered ? [clearAction, ...listSummaryActions()] : listSummaryActions()}
    />
  );
  const emptyView = query.isFiltered ? (
    <EmptyView
      icon="search-outline"
      tone="neutral"
      title="No nets match"
      message="Try another code or name, or fewer filters."
      actions={[clearAction]}
    />
  ) : (
    <NoNetsView onAdd={openForm} onImport={openImport} />
  );
  const footer = isSelecting && (
    <Button
      label="Choose action"
      isLarge
      isDisabled={selectedIds.size === 0}
      onPress={() => navigation.navigate('ScanMany', { isFromList: true })}
    />
  );
  const Layout = route.name === 'NetList' ? ScreenLayout : DetailScreenLayout;
  return (
    <Layout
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
        ref={listRef}
        data={nets}
        keyExtractor={({ id }) => id}
        renderItem={renderNet}
        refreshControl={refreshControl}
        ListHeaderComponent={nets.length > 0 ? summary : null}
        ListEmptyComponent={emptyView}
      />
      {isExporting && <NetExportSheet nets={nets} onClose={() => setIsExporting(false)} />}
    </Layout>
  );
}
