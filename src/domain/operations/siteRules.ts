import { requireLocation, requireSite, requireUnusedId } from './preconditions';
import { RuleError } from './RuleError';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';
import type {
  IdPayload,
  LocationCreatePayload,
  LocationUpdatePayload,
  Site,
  SiteCreatePayload,
  SiteUpdatePayload,
} from '../../generated/zod.gen';
import type { FarmRecords, RecordChanges } from '../records/farmRecords';

// Archived nets count: restoring one must find its location as it was.
function hasNets(records: FarmRecords, locationId: string): boolean {
  return [...records.nets.values()].some((net) => net.locationId === locationId);
}

export function createSite(context: RuleContext, payload: SiteCreatePayload): RecordChanges {
  requireUnusedId(context.records.sites, payload.id);
  const site: Site = { id: payload.id, orgId: context.member.orgId, name: payload.name };
  return { sites: [updateFields(site, payload)] };
}

export function updateSite({ records }: RuleContext, payload: SiteUpdatePayload): RecordChanges {
  return { sites: [updateFields(requireSite(records, payload.id, 'id'), payload)] };
}

export function deleteSite({ records }: RuleContext, { id }: IdPayload): RecordChanges {
  const site = requireSite(records, id, 'id');
  const locations = [...records.locations.values()].filter(
    (location) => location.siteId === id && !location.deleted,
  );
  if (locations.some((location) => hasNets(records, location.id))) {
    throw new RuleError('site_has_nets');
  }
  return {
    sites: [{ ...site, deleted: true }],
    locations: locations.map((location) => ({ ...location, deleted: true })),
  };
}

export function createLocation(
  { records }: RuleContext,
  payload: LocationCreatePayload,
): RecordChanges {
  requireUnusedId(records.locations, payload.id);
  requireSite(records, payload.siteId, 'siteId');
  return { locations: [{ ...payload, name: payload.name.trim() }] };
}

export function updateLocation(
  { records }: RuleContext,
  payload: LocationUpdatePayload,
): RecordChanges {
  const location = requireLocation(records, payload.id, 'id');
  const updatedLocation = updateFields(location, payload);
  if (updatedLocation.kind !== location.kind && hasNets(records, location.id)) {
    throw new RuleError('location_has_nets', 'kind');
  }
  return { locations: [updatedLocation] };
}

export function deleteLocation({ records }: RuleContext, { id }: IdPayload): RecordChanges {
  const location = requireLocation(records, id, 'id');
  if (hasNets(records, id)) throw new RuleError('location_has_nets');
  return { locations: [{ ...location, deleted: true }] };
}
