import type { EventType, NetEvent } from '../../generated/zod.gen';
import type { DateRange } from '../calendarDates';
import { getRangeBounds } from '../dateRanges';
import { findPartitionIndex } from '../findPartitionIndex';
import type { FarmRecords } from '../records/farmRecords';

// Sorting a large farm's events, or even parsing each timestamp, takes too long on a phone. So the
// matches stay in one sorted list per net, and only those that the screen needs are merged.

export interface ActivityFilter {
  memberId?: string;
  netId?: string;
  dateRange?: DateRange;
  type?: EventType;
  isNotAppliedOnly?: boolean;
}

/** One net's events, oldest first. */
type SortedEvents = readonly NetEvent[];

export interface ActivityMatches {
  eventLists: readonly SortedEvents[];
  eventCount: number;
}

function sliceByTime(events: SortedEvents, startMs: number, endMs: number): SortedEvents {
  return events.slice(
    findPartitionIndex(events, ({ at }) => Date.parse(at) < startMs),
    findPartitionIndex(events, ({ at }) => Date.parse(at) < endMs),
  );
}

export function filterActivity(
  eventsByNetId: FarmRecords['eventsByNetId'],
  { memberId, netId, dateRange, type, isNotAppliedOnly }: ActivityFilter,
): ActivityMatches {
  let eventLists = netId ? [eventsByNetId.get(netId) ?? []] : [...eventsByNetId.values()];
  if (memberId || type || isNotAppliedOnly) {
    const isMatch = (event: NetEvent) =>
      (!memberId || event.byMemberId === memberId) &&
      (!type || event.type === type) &&
      (!isNotAppliedOnly || event.isHistoryOnly);
    eventLists = eventLists.map((events) => events.filter(isMatch));
  }
  if (dateRange) {
    const { startMs, endMs } = getRangeBounds(dateRange);
    eventLists = eventLists.map((events) => sliceByTime(events, startMs, endMs));
  }
  const eventCount = eventLists.reduce((count, events) => count + events.length, 0);
  return { eventLists, eventCount };
}

/** Points at the latest event of one list that is not yet merged. */
interface Cursor {
  events: SortedEvents;
  index: number;
  event: NetEvent;
  timeMs: number;
}

function createCursor(events: SortedEvents, index: number): Cursor | undefined {
  const event = events[index];
  return event && { events, index, event, timeMs: Date.parse(event.at) };
}

/** The latest `limit` matches, oldest first. A k-way merge, which starts at the lists' ends. */
export function listLatestEvents({ eventLists }: ActivityMatches, limit: number): NetEvent[] {
  const cursors = eventLists
    .map((events) => createCursor(events, events.length - 1))
    .filter((cursor) => cursor !== undefined)
    .sort((left, right) => left.timeMs - right.timeMs);
  const latestEvents: NetEvent[] = [];
  while (latestEvents.length < limit) {
    const cursor = cursors.pop();
    if (!cursor) break;
    latestEvents.push(cursor.event);
    const nextCursor = createCursor(cursor.events, cursor.index - 1);
    if (!nextCursor) continue;
    const position = findPartitionIndex(cursors, ({ timeMs }) => timeMs <= nextCursor.timeMs);
    cursors.splice(position, 0, nextCursor);
  }
  return latestEvents.reverse();
}
