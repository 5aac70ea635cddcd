import { formatCount } from './format';
import type { Net } from '../generated/zod.gen';

export interface NetCounts {
  activeCount: number;
  archivedCount: number;
}

/** Keyed by site id and by location id. One that has no nets has no entry. */
export function countNetsBySiteAndLocation(nets: Iterable<Net>): ReadonlyMap<string, NetCounts> {
  const countsById = new Map<string, NetCounts>();
  function countNet(id: string, net: Net) {
    const counts = countsById.get(id) ?? { activeCount: 0, archivedCount: 0 };
    counts[net.archived ? 'archivedCount' : 'activeCount'] += 1;
    countsById.set(id, counts);
  }
  for (const net of nets) {
    countNet(net.siteId, net);
    countNet(net.locationId, net);
  }
  return countsById;
}

/** Such as "3 nets and 1 archived net". Archived nets are named because they prevent a delete. */
export function describeNetCounts(counts: NetCounts | undefined): string {
  if (!counts) return 'No nets';
  return [
    counts.activeCount > 0 && formatCount(counts.activeCount, 'net'),
    counts.archivedCount > 0 && formatCount(counts.archivedCount, 'archived net'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function describeRequiredMove(recordType: 'site' | 'location', counts: NetCounts): string {
  const instruction = `To delete this ${recordType}, first move its ${describeNetCounts(counts)}.`;
  return counts.archivedCount > 0
    ? `${instruction} Restore an archived net to move it.`
    : instruction;
}

/** Names are compared trimmed and case-insensitively. */
export function isNameTaken(name: string, others: readonly { name: string }[]): boolean {
  const normalizeName = (text: string) => text.trim().toLowerCase();
  return others.some((other) => normalizeName(other.name) === normalizeName(name));
}
