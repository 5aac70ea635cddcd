import type { Site, SiteLocation } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';

/** The sites and locations that are not deleted, by the names that a register would give them. */
export interface LocationIndex {
  sitesByKey: Map<string, Pick<Site, 'id' | 'name'>>;
  locationsByKey: Map<string, SiteLocation>;
}

/** Names that differ only in case or spacing share a key. */
export function getNameKey(name: string): string {
  return name.trim().toLowerCase().replace(/\s+/g, ' ');
}

export function getLocationKey(siteName: string, locationName: string): string {
  return `${getNameKey(siteName)}\n${getNameKey(locationName)}`;
}

export function createLocationIndex(records: FarmRecords): LocationIndex {
  const index: LocationIndex = { sitesByKey: new Map(), locationsByKey: new Map() };
  for (const site of records.sites.values()) {
    if (!site.deleted) index.sitesByKey.set(getNameKey(site.name), site);
  }
  for (const location of records.locations.values()) {
    const site = records.sites.get(location.siteId);
    if (site && !location.deleted) {
      index.locationsByKey.set(getLocationKey(site.name, location.name), location);
    }
  }
  return index;
}
