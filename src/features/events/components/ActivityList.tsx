import { useMemo, useState, type ReactElement } from 'react';

import { EventList } from '../../../components/events/EventList';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { listLatestEvents, type ActivityMatches } from '../../../domain/events/activityLog';
import { useAppNavigation } from '../../../navigation/routes';

const PAGE_SIZE = 200;

interface ActivityListProps {
  matches: ActivityMatches;
  emptyView: ReactElement;
}

/** Shows the latest matches, and another page each time the user scrolls near the end. */
export function ActivityList({ matches, emptyView }: ActivityListProps) {
  const navigation = useAppNavigation();
  const refreshControl = useSyncRefreshControl();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const events = useMemo(() => listLatestEvents(matches, limit), [matches, limit]);

  return (
    <EventList
      events={events}
      isNetShown
      emptyView={emptyView}
      refreshControl={refreshControl}
      onEventPress={({ id, netId }) => navigation.navigate('EventDetail', { netId, eventId: id })}
      onEndReached={() => setLimit(events.length + PAGE_SIZE)}
    />
  );
}
