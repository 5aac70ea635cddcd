import { useMemo, useState } from 'react';

import { CsvExportSheet } from '../../../components/CsvExportSheet';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { HistoryLoadingView } from '../../../components/events/HistoryLoadingView';
import { EmptyView, type HeaderAction } from '../../../components/ui';
import {
  filterActivity,
  listLatestEvents,
  type ActivityFilter,
} from '../../../domain/events/activityLog';
import { formatEventsCsv } from '../../../domain/export/formatEventsCsv';
import { formatCount } from '../../../domain/format';
import type { ScreenProps } from '../../../navigation/routes';
import { selectIsHistoryLoaded } from '../../../store/cache/cacheSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';
import { ActivityFilterBar } from '../components/ActivityFilterBar';
import { ActivityList } from '../components/ActivityList';

const TITLE = 'Activity log';

function ActivityLog({ initialFilter }: { initialFilter: ActivityFilter }) {
  const records = useAppSelector(selectRecords);
  const [filter, setFilter] = useState(initialFilter);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { eventsByNetId } = records;
  const matches = useMemo(() => filterActivity(eventsByNetId, filter), [eventsByNetId, filter]);
  const countText = formatCount(matches.eventCount, 'entry', 'entries');

  const exportAction: HeaderAction = {
    label: 'Export',
    icon: 'share-outline',
    onPress: () => setIsExportOpen(true),
  };
  const emptyView = Object.values(filter).some(Boolean) ? (
    <EmptyView
      icon="search-outline"
      tone="neutral"
      title="No matching entries"
      message="Nothing in the log fits these filters."
      actions={[{ label: 'Clear filters', onPress: () => setFilter({}) }]}
    />
  ) : (
    <EmptyView
      icon="list-outline"
      title="No activity yet"
      message="Every scan and all work on a net appears here, with who did it and when."
    />
  );

  return (
    <DetailScreenLayout
      title={TITLE}
      subtitle={filter.isNotAppliedOnly ? `${countText} not applied` : countText}
      headerActions={matches.eventCount > 0 ? [exportAction] : []}
      isScrollable={false}
    >
      <ActivityFilterBar filter={filter} onChange={setFilter} />
      {/* The key returns the list to its top and to one page when the filter changes. */}
      <ActivityList key={JSON.stringify(filter)} matches={matches} emptyView={emptyView} />
      {isExportOpen && (
        <CsvExportSheet
          subject="activity"
          countText={countText}
          buildCsv={() => formatEventsCsv(listLatestEvents(matches, matches.eventCount), records)}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </DetailScreenLayout>
  );
}

export function ActivityLogScreen({ route }: ScreenProps<'ActivityLog'>) {
  if (!useAppSelector(selectIsHistoryLoaded)) {
    return (
      <DetailScreenLayout title={TITLE}>
        <HistoryLoadingView />
      </DetailScreenLayout>
    );
  }
  return <ActivityLog initialFilter={route.params ?? {}} />;
}
