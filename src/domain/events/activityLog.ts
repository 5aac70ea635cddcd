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
  listIndex: number;
  eventIndex: number;
  /** -Infinity once the list is exhausted. */
  timeMs: number;
}

function createCursor(events: SortedEvents, listIndex: number, eventIndex: number): Cursor {
  const event = events[eventIndex];
  return { events, listIndex, eventIndex, timeMs: event ? Date.parse(event.at) : -Infinity };
}

function isLater(left: Cursor, right: Cursor): boolean {
  return left.timeMs === right.timeMs
    ? left.listIndex > right.listIndex
    : left.timeMs > right.timeMs;
}

/** Replaces the root of a binary heap that has its latest cursor first. */
function replaceHeapRoot(heap: Cursor[], cursor: Cursor): void {
  let index = 0;
  for (;;) {
    const left = heap[2 * index + 1];
    const right = heap[2 * index + 2];
    const child = left && right && isLater(right, left) ? right : left;
    if (!child || isLater(cursor, child)) break;
    heap[index] = child;
    index = 2 * index + (child === left ? 1 : 2);
  }
  heap[index] = cursor;
}

/** The latest `limit` matches, oldest first. A k-way merge, which starts at the lists' ends. */
export function listLatestEvents({ eventLists }: ActivityMatches, limit: number): NetEvent[] {
  // A sorted array is a valid heap.
  const heap = eventLists
    .filter((events) => events.length > 0)
    .map((events, listIndex) => createCursor(events, listIndex, events.length - 1))
    .sort((left, right) => (isLater(left, right) ? -1 : 1));
  const latestEvents: NetEvent[] = [];
  while (latestEvents.length < limit) {
    const cursor = heap[0];
    const event = cursor?.events[cursor.eventIndex];
    if (!cursor || !event) break;
    latestEvents.push(event);
    replaceHeapRoot(heap, createCursor(cursor.events, cursor.listIndex, cursor.eventIndex - 1));
  }
  return latestEvents.reverse();
}
