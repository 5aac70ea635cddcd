import { hasFlag, type NetFlag } from './dueDates';
import type { Net, NetStatus } from '../generated/zod.gen';

export interface NetFilter {
  status?: NetStatus;
  siteId?: string;
  locationId?: string;
  flag?: NetFlag;
  /** Lists the archived nets instead of the others. */
  isArchived?: boolean;
}

export function filterNets(nets: readonly Net[], filter: NetFilter, todayNumber: number): Net[] {
  const { status, siteId, locationId, flag, isArchived = false } = filter;
  return nets.filter(
    (net) =>
      net.archived === isArchived &&
      (status === undefined || net.status === status) &&
      (siteId === undefined || net.siteId === siteId) &&
      (locationId === undefined || net.locationId === locationId) &&
      (flag === undefined || hasFlag(net, flag, todayNumber)),
  );
}

/** The nets whose code or name contains `query`, in any case. */
export function searchNets(nets: readonly Net[], query: string): readonly Net[] {
  const searchText = query.trim().toLowerCase();
  if (searchText === '') return nets;
  return nets.filter(
    ({ code, name }) =>
      code.toLowerCase().includes(searchText) || name?.toLowerCase().includes(searchText),
  );
}
