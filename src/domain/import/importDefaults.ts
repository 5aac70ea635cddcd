import type { RegisterNet } from './types';
import type { LocationKind, NetStatus } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { findNetByCode } from '../records/queries';

/** What the manager chose for the values that rows leave out. */
export interface ImportDefaults {
  status?: NetStatus | 'by_location';
  siteName?: string;
  /** For deployed nets, which cannot share a location with stored ones. */
  cageName?: string;
  locationName?: string;
}

export type NetsByDefault = Record<keyof ImportDefaults, RegisterNet[]>;

/** The meaning of the default status `by_location`. */
export const STATUSES_BY_LOCATION_KIND: Record<LocationKind, NetStatus> = {
  cage: 'deployed',
  warehouse: 'storage',
  washing_station: 'dirty',
};

/** The status stays undefined when it follows from the location. */
export function applyDefaults(net: RegisterNet, defaults: ImportDefaults) {
  const status = net.status ?? (defaults.status === 'by_location' ? undefined : defaults.status);
  const defaultLocationName = status === 'deployed' ? defaults.cageName : defaults.locationName;
  return {
    status,
    siteName: net.siteName ?? defaults.siteName,
    locationName: net.locationName ?? defaultLocationName,
  };
}

/** The nets that need each default. A net whose code exists is skipped, so it needs none. */
export function groupNetsByNeededDefault(
  nets: readonly RegisterNet[],
  records: FarmRecords,
  defaults: ImportDefaults,
): NetsByDefault {
  const newNets = nets.filter(({ code }) => !findNetByCode(records, code));
  const netsWithoutLocation = newNets.filter(({ locationName }) => locationName === undefined);
  const isDeployed = (net: RegisterNet) => applyDefaults(net, defaults).status === 'deployed';
  return {
    status: newNets.filter(({ status }) => status === undefined),
    siteName: newNets.filter(({ siteName }) => siteName === undefined),
    cageName: netsWithoutLocation.filter(isDeployed),
    locationName: netsWithoutLocation.filter((net) => !isDeployed(net)),
  };
}

export function listNeededDefaults(netsByDefault: NetsByDefault): (keyof ImportDefaults)[] {
  const names = Object.keys(netsByDefault) as (keyof ImportDefaults)[];
  return names.filter((name) => netsByDefault[name].length > 0);
}
