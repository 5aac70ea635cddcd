import type { LocationKind, NetStatus } from '../../generated/zod.gen';

// In order of precedence: a "Cage net store" is a warehouse.
const NAME_PATTERNS: [LocationKind, RegExp][] = [
  ['warehouse', /\b(warehouse|stores?|storage|shed|loft|depot|yard|container|workshop)(\b|\d)/i],
  ['washing_station', /\b(wash|cleaning|laundry)/i],
  ['cage', /\b(cage|pen|ring)(\b|\d)/i],
];

/** Such as "7" or "B12", the usual names of cages in a grid. */
const GRID_POSITION_PATTERN = /^[a-z]?[ -]?\d+$/i;

/** The likeliest kind of a new location, from its name and then from the statuses of its nets. */
export function inferLocationKind(name: string, statuses: readonly NetStatus[]): LocationKind {
  const namedKind = NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
  if (namedKind) return namedKind;

  const deployedCount = statuses.filter((status) => status === 'deployed').length;
  const storedCount = statuses.filter((status) => status === 'storage').length;
  if (deployedCount !== storedCount) return deployedCount > storedCount ? 'cage' : 'warehouse';
  return GRID_POSITION_PATTERN.test(name) ? 'cage' : 'warehouse';
}
