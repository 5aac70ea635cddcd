import {
  zNetStatus,
  type Net,
  type NetStatus,
  type Site,
  type SiteLocation,
} from '../generated/zod.gen';

export interface InventoryEntry {
  site: Site;
  /** Absent in the entry for the whole site. */
  location?: SiteLocation;
  netCount: number;
  /** Only the statuses that have nets. */
  statusCounts: { status: NetStatus; count: number }[];
}

/** An entry for each site, followed by one for each of its locations. */
export function listInventoryEntries(
  sites: readonly Site[],
  locations: readonly SiteLocation[],
  nets: readonly Net[],
): InventoryEntry[] {
  const countsById = new Map<string, Partial<Record<NetStatus, number>>>();
  for (const { siteId, locationId, status } of nets) {
    for (const id of [siteId, locationId]) {
      const counts = countsById.get(id) ?? {};
      counts[status] = (counts[status] ?? 0) + 1;
      countsById.set(id, counts);
    }
  }

  function createEntry(site: Site, location?: SiteLocation): InventoryEntry {
    const counts = countsById.get((location ?? site).id);
    const statusCounts = zNetStatus.options
      .map((status) => ({ status, count: counts?.[status] ?? 0 }))
      .filter(({ count }) => count > 0);
    const netCount = statusCounts.reduce((sum, { count }) => sum + count, 0);
    return { site, location, netCount, statusCounts };
  }

  return sites.flatMap((site) => [
    createEntry(site),
    ...locations
      .filter(({ siteId }) => siteId === site.id)
      .map((location) => createEntry(site, location)),
  ]);
}
