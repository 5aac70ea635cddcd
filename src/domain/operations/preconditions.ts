import type { Net, NetStatus, Site, SiteLocation } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { isLocationKindAllowed } from '../transitions';
import { RuleError } from './RuleError';

export function requireUnusedId(table: ReadonlyMap<string, unknown>, id: string): void {
  if (table.has(id)) throw new RuleError('duplicate_id', 'id');
}

export function requireSite(records: FarmRecords, id: string, fieldName: string): Site {
  const site = records.sites.get(id);
  if (!site || site.deleted) throw new RuleError('site_not_found', fieldName);
  return site;
}

export function requireLocation(records: FarmRecords, id: string, fieldName: string): SiteLocation {
  const location = records.locations.get(id);
  if (!location || location.deleted) throw new RuleError('location_not_found', fieldName);
  return location;
}

export function requireLocationKind(
  location: SiteLocation,
  status: NetStatus,
  fieldName: string,
): void {
  if (!isLocationKindAllowed(status, location.kind)) {
    throw new RuleError(status === 'deployed' ? 'cage_required' : 'warehouse_required', fieldName);
  }
}

export function requireNet(records: FarmRecords, id: string, fieldName: string): Net {
  const net = records.nets.get(id);
  if (!net) throw new RuleError('net_not_found', fieldName);
  return net;
}

export function requireUnarchivedNet(records: FarmRecords, id: string, fieldName: string): Net {
  const net = requireNet(records, id, fieldName);
  if (net.archived) throw new RuleError('net_archived');
  return net;
}
