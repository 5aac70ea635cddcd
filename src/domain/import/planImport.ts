import type { LocationKind, NetStatus } from '../../generated/zod.gen';
import { sortNaturally } from '../naturalSort';
import type { FarmRecords } from '../records/farmRecords';
import { findNetByCode, findNetByTagUid } from '../records/queries';
import { isLocationKindAllowed } from '../transitions';
import { applyDefaults, STATUSES_BY_LOCATION_KIND, type ImportDefaults } from './importDefaults';
import type { NetRegister } from './parseNetRegister';
import { planLocations, type LocatedRow, type PlannedLocation } from './planLocations';
import { REGISTER_HEADINGS, type RegisterField } from './registerFields';
import type { NetRow, RegisterError, RegisterErrorCode } from './types';

export interface PlannedNet extends NetRow {
  status: NetStatus;
  location: PlannedLocation;
}

export interface NewLocation extends PlannedLocation {
  /** With 0, every row at this location has an error, and the location is not created. */
  netCount: number;
}

export interface ImportPlan {
  /** The nets to create, in the file's order. */
  nets: PlannedNet[];
  newSiteNames: string[];
  newLocations: NewLocation[];
  /** The rows whose code the organisation already has. */
  existingRows: NetRow[];
  /** The register's errors and the plan's own, by row. */
  errors: RegisterError[];
}

interface PlanOptions {
  defaults?: ImportDefaults;
  /** The manager's corrections to the kinds of new locations. */
  kindsByLocationKey?: ReadonlyMap<string, LocationKind>;
}

function compareRowNumbers(left: { rowNumber: number }, right: { rowNumber: number }): number {
  return left.rowNumber - right.rowNumber;
}

/** Works out what importing `register` would create, and which rows the rules would refuse. */
export function planImport(
  register: NetRegister,
  records: FarmRecords,
  { defaults = {}, kindsByLocationKey }: PlanOptions = {},
): ImportPlan {
  const errors = [...register.errors];
  function addError(row: NetRow, field: RegisterField, code: RegisterErrorCode, cell?: string) {
    const column = register.columns.find((candidate) => candidate.field === field);
    const columnName = column?.name ?? REGISTER_HEADINGS[field];
    errors.push({ rowNumber: row.rowNumber, columnName, errorCode: code, field, cell });
  }

  const existingRows: NetRow[] = [];
  const locatedRows: LocatedRow[] = [];
  for (const row of register.netRows) {
    const { rowNumber, net } = row;
    const { status, siteName, locationName } = applyDefaults(net, defaults);
    const isTagUsed = net.tagUid !== undefined && findNetByTagUid(records, net.tagUid);
    if (findNetByCode(records, net.code)) existingRows.push(row);
    else if (isTagUsed) addError(row, 'tagUid', 'duplicate_tag', net.tagUid);
    else if (!status && !defaults.status) addError(row, 'status', 'missing_value');
    else if (!siteName) addError(row, 'siteName', 'missing_value');
    else if (!locationName) addError(row, 'locationName', 'missing_value');
    else locatedRows.push({ rowNumber, net, status, siteName, locationName });
  }

  const nets: PlannedNet[] = [];
  const newLocations: NewLocation[] = [];
  const newSiteNames = new Set<string>();
  for (const { location, rows } of planLocations(locatedRows, records, kindsByLocationKey)) {
    const previousNetCount = nets.length;
    for (const row of rows) {
      const { rowNumber, net, status = STATUSES_BY_LOCATION_KIND[location.kind] } = row;
      if (net.archived && status === 'deployed') {
        addError(row, 'archived', 'archived_while_deployed');
      } else if (isLocationKindAllowed(status, location.kind)) {
        nets.push({ rowNumber, net, status, location });
      } else {
        const errorCode = status === 'deployed' ? 'cage_required' : 'warehouse_required';
        addError(row, 'locationName', errorCode, location.name);
      }
    }
    const netCount = nets.length - previousNetCount;
    if (location.isNew) newLocations.push({ ...location, netCount });
    if (location.isSiteNew && netCount > 0) newSiteNames.add(location.siteName);
  }

  return {
    nets: nets.sort(compareRowNumbers),
    newSiteNames: sortNaturally(newSiteNames, (name) => name),
    newLocations: sortNaturally(newLocations, ({ key }) => key),
    existingRows,
    errors: errors.sort(compareRowNumbers),
  };
}
