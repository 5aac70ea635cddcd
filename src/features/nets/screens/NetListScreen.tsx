import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTodayNumber } from '../../../components/hooks/useNow';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { NetCard } from '../../../components/nets/NetCard';
import {
  Button,
  CardList,
  ScreenLayout,
  SearchInput,
  type ButtonAction,
  type HeaderAction,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { Net } from '../../../generated/zod.gen';
import type { TabScreenProps } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { theme } from '../../../theme/theme';
import { LongPressNetCard } from '../components/LongPressNetCard';
import { NetExportSheet } from '../components/NetExportSheet';
import { NetFilterBar } from '../components/NetFilterBar';
import { NetListEmptyView } from '../components/NetListEmptyView';
import { NetListSummary } from '../components/NetListSummary';
import { useNetQuery } from '../useNetQuery';
import { useNetSelection } from '../useNetSelection';

export function NetListScreen({ route, navigation }: TabScreenProps<'NetList'>) {
  const { member, isManager } = useSession();
  const todayNumber = useTodayNumber();
  const refreshControl = useSyncRefreshControl();
  const { nets, filter, ...query } = useNetQuery({ route, navigation }, todayNumber);
  const selection = useNetSelection();
  const [isExporting, setIsExporting] = useState(false);

  const canSelect = member.role !== 'diver' && !filter.isArchived;
  const isSelecting = canSelect && selection.isActive;
  const { selectedIds, toggleNet, startSelection } = selection;

  const openNet = useCallback(
    (net: Net) => navigation.navigate('NetProfile', { netId: net.id }),
    [navigation],
  );
  const renderNet = useCallback(
    ({ item: net }: { item: Net }) => {
      const cardProps = { net, todayNumber };
      if (isSelecting)
        return <NetCard {...cardProps} isSelected={selectedIds.has(net.id)} onPress={toggleNet} />;
      if (!canSelect) return <NetCard {...cardProps} onPress={openNet} />;
      return <LongPressNetCard {...cardProps} onPress={openNet} onLongPress={startSelection} />;
    },
    [todayNumber, isSelecting, canSelect, selectedIds, toggleNet, openNet, startSelection],
  );

  const addActions: HeaderAction[] = isManager
    ? [
        {
          label: 'Add net',
          icon: 'add-circle-outline',
          onPress: () => navigation.navigate('NetForm'),
        },
        { label: 'Import', icon: 'download-outline', onPress: () => navigation.navigate('Import') },
      ]
    : [];
  const clearAction = query.isFiltered
    ? { label: 'Clear filters', onPress: () => query.resetQuery() }
    : undefined;

  function listHeaderActions(): HeaderAction[] {
    if (isSelecting)
      return [{ label: 'Cancel selection', icon: 'close', onPress: selection.cancelSelection }];
    // With no nets at all, the empty view offers these as labelled buttons.
    if (nets.length === 0) return query.isFiltered ? [...addActions].reverse() : [];
    return [
      { label: 'Export', icon: 'share-outline', onPress: () => setIsExporting(true) },
      ...[...addActions].reverse(),
    ];
  }

  function getSelectAction(): ButtonAction {
    if (!isSelecting) return { label: 'Select', onPress: () => startSelection() };
    return nets.every(({ id }) => selectedIds.has(id))
      ? { label: 'Deselect all', onPress: () => selection.deselectNets(nets) }
      : { label: 'Select all', onPress: () => selection.selectNets(nets) };
  }

  const summaryActions = [clearAction, canSelect ? getSelectAction() : undefined];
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
      <View style={styles.search}>
        <SearchInput
          label="Search code or name"
          value={query.searchText}
          onChangeText={query.setSearchText}
        />
      </View>
      <NetFilterBar filter={filter} hasArchivedChip={isManager} onChange={query.setFilter} />
      <CardList
        // A new filter or search starts at the top of its results.
        key={JSON.stringify([filter, query.searchText === ''])}
        data={nets}
        keyExtractor={({ id }) => id}
        renderItem={renderNet}
        refreshControl={refreshControl}
        ListHeaderComponent={
          nets.length > 0 ? (
            <NetListSummary
              countText={formatCount(nets.length, 'net')}
              actions={summaryActions.filter((action) => action !== undefined)}
            />
          ) : null
        }
        ListEmptyComponent={<NetListEmptyView clearAction={clearAction} addActions={addActions} />}
      />
      {isExporting && <NetExportSheet nets={nets} onClose={() => setIsExporting(false)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.md },
});
