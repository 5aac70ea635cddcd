import { inferLocationKind } from './inferLocationKind';
import { createLocationIndex, getLocationKey, getNameKey } from './locationIndex';
import type { NetRow } from './types';
import type { LocationKind, NetStatus } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';

/** A row with the defaults applied. Its status is undefined when it follows from the location. */
export interface LocatedRow extends NetRow {
  status?: NetStatus;
  siteName: string;
  locationName: string;
}

export interface PlannedLocation {
  key: string;
  name: string;
  kind: LocationKind;
  isNew: boolean;
  siteName: string;
  isSiteNew: boolean;
}

type RowGroup = [LocatedRow, ...LocatedRow[]];

function groupRowsByLocationKey(rows: readonly LocatedRow[]): Map<string, RowGroup> {
  const groups = new Map<string, RowGroup>();
  for (const row of rows) {
    const key = getLocationKey(row.siteName, row.locationName);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

function getKindFromRows(rows: RowGroup): LocationKind {
  const statedKind = rows.find(({ net }) => net.locationKind)?.net.locationKind;
  const statuses = rows.map(({ status }) => status).filter((status) => status !== undefined);
  return statedKind ?? inferLocationKind(rows[0].locationName, statuses);
}

/** Groups `locatedRows` by location. A name is spelled as in `records`, or else as in its first row. */
export function planLocations(
  locatedRows: readonly LocatedRow[],
  records: FarmRecords,
  kindsByLocationKey?: ReadonlyMap<string, LocationKind>,
): { location: PlannedLocation; rows: LocatedRow[] }[] {
  const { sitesByKey, locationsByKey } = createLocationIndex(records);
  const siteNamesByKey = new Map([...sitesByKey].map(([key, { name }]) => [key, name]));

  return [...groupRowsByLocationKey(locatedRows)].map(([key, rows]) => {
    const siteKey = getNameKey(rows[0].siteName);
    const siteName = siteNamesByKey.get(siteKey) ?? rows[0].siteName;
    siteNamesByKey.set(siteKey, siteName);

    const existingLocation = locationsByKey.get(key);
    const location = {
      key,
      name: existingLocation?.name ?? rows[0].locationName,
      kind: existingLocation?.kind ?? kindsByLocationKey?.get(key) ?? getKindFromRows(rows),
      isNew: !existingLocation,
      siteName,
      isSiteNew: !sitesByKey.has(siteKey),
    };
    return { location, rows };
  });
}
