import type { Net, NetEvent } from '../../generated/zod.gen';
import { parseCalendarDate, type DateRange } from '../calendarDates';
import { getRangeBounds } from '../dateRanges';
import { sortNaturally } from '../naturalSort';
import type { FarmRecords } from '../records/farmRecords';
import { getNetEvents } from '../records/queries';
import { isEarlier } from '../timestamps';

export type RangeBounds = ReturnType<typeof getRangeBounds>;

/** A net can be in use long before it is registered, so any of its dates counts. */
function hasRecordBefore(net: Net, events: readonly NetEvent[], limitMs: number): boolean {
  const timestamps = [net.createdAt, events[0]?.at, net.initialTestAt, net.initialTreatmentAt];
  return (
    timestamps.some((timestamp) => timestamp !== undefined && Date.parse(timestamp) < limitMs) ||
    (net.purchaseDate !== undefined && parseCalendarDate(net.purchaseDate).getTime() < limitMs)
  );
}

/** Voiding a move leaves the net at its destination when the status has changed since. */
function isMoveCounted(net: Net, move: NetEvent): boolean {
  return (
    move.voidedAt === undefined ||
    (move.toLocationId === net.locationId && !isEarlier(move.at, net.locationChangedAt))
  );
}

/** The net's location at `startMs`, then each location that it was moved to before `endMs`. */
function listLocationIds(net: Net, events: readonly NetEvent[], { startMs, endMs }: RangeBounds) {
  const moves = events.filter((event) => event.toLocationId !== undefined && !event.isHistoryOnly);
  let locationIds: (string | undefined)[] = [moves[0]?.fromLocationId ?? net.locationId];
  for (const move of moves.filter((candidate) => isMoveCounted(net, candidate))) {
    const timeMs = Date.parse(move.at);
    if (timeMs < startMs) locationIds = [move.toLocationId];
    else if (timeMs < endMs) locationIds.push(move.toLocationId);
  }
  return locationIds.filter((locationId) => locationId !== undefined);
}

/** The nets now at the site or there at any time in `range`, archived ones included, by code. */
export function listCoveredNets(records: FarmRecords, siteId: string, range: DateRange): Net[] {
  const bounds = getRangeBounds(range);
  const isAtSite = (locationId: string) => records.locations.get(locationId)?.siteId === siteId;
  const coveredNets = [...records.nets.values()].filter((net) => {
    if (net.siteId === siteId) return true;
    const events = getNetEvents(records, net.id);
    return (
      hasRecordBefore(net, events, bounds.endMs) &&
      listLocationIds(net, events, bounds).some(isAtSite)
    );
  });
  return sortNaturally(coveredNets, ({ code }) => code);
}
