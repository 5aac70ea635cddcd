import type {
  IdPayload,
  Net,
  NetCreatePayload,
  NetLinkTagPayload,
  NetUpdatePayload,
} from '../../generated/zod.gen';
import type { RecordChanges } from '../records/farmRecords';
import { findNetByTagUid, isOpenTask, listNetTasks } from '../records/queries';
import { isRandomTagUid } from '../tagUids';
import { recordEvent } from './eventRules';
import { applyFormFields } from './netFormFields';
import {
  requireLocation,
  requireLocationKind,
  requireNet,
  requireUnarchivedNet,
  requireUnusedId,
} from './preconditions';
import { RuleError } from './RuleError';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';
import { incrementVersion } from './versions';

export const NET_DEFAULTS = {
  status: 'clean',
  testIntervalDays: 365,
  treatmentIntervalDays: 180,
  minimumStrengthKg: 0,
} as const;

export function createNet(context: RuleContext, payload: NetCreatePayload): RecordChanges {
  const { records } = context;
  const { locationId, status = NET_DEFAULTS.status, ...fields } = payload;
  requireUnusedId(records.nets, payload.id);
  const location = requireLocation(records, locationId, 'locationId');
  requireLocationKind(location, status, 'locationId');
  const net: Net = {
    ...NET_DEFAULTS,
    id: payload.id,
    orgId: context.member.orgId,
    code: payload.code,
    status,
    siteId: location.siteId,
    locationId,
    archived: false,
    version: 1,
    createdAt: context.now,
    updatedAt: context.now,
  };
  return { nets: [applyFormFields(context, net, fields)] };
}

export function updateNet(context: RuleContext, payload: NetUpdatePayload): RecordChanges {
  const { records } = context;
  const { locationId, ...fields } = payload;
  const net = applyFormFields(context, requireUnarchivedNet(records, payload.id, 'id'), fields);
  if (locationId === undefined || locationId === net.locationId) {
    return { nets: [incrementVersion(net, context.now)] };
  }
  try {
    return recordEvent(context, net, {
      id: context.operationId,
      netId: net.id,
      type: 'move',
      at: context.createdAt,
      toLocationId: locationId,
    });
  } catch (error) {
    // The move rules name the event's field; this payload's field is locationId.
    throw error instanceof RuleError ? new RuleError(error.errorCode, 'locationId') : error;
  }
}

export function linkTag({ records, now }: RuleContext, payload: NetLinkTagPayload): RecordChanges {
  const net = requireUnarchivedNet(records, payload.id, 'id');
  const tagUid = payload.tagUid.toUpperCase();
  if (isRandomTagUid(tagUid)) throw new RuleError('random_tag_uid', 'tagUid');
  const tagOwner = findNetByTagUid(records, tagUid);
  if (tagOwner && tagOwner.id !== net.id) throw new RuleError('duplicate_tag', 'tagUid');
  return { nets: [incrementVersion({ ...net, tagUid }, now)] };
}

/** Allowed on an archived net too, so that its tag can be reused. */
export function unlinkTag({ records, now }: RuleContext, { id }: IdPayload): RecordChanges {
  const net = requireNet(records, id, 'id');
  return { nets: [incrementVersion(updateFields(net, { tagUid: null }), now)] };
}

export function archiveNet({ records, now }: RuleContext, { id }: IdPayload): RecordChanges {
  const net = requireUnarchivedNet(records, id, 'id');
  if (net.status === 'deployed') throw new RuleError('net_deployed');
  const openTasks = listNetTasks(records, id).filter(isOpenTask);
  return {
    nets: [incrementVersion({ ...net, archived: true }, now)],
    tasks: openTasks.map((task) => ({ ...task, status: 'cancelled' })),
  };
}

export function restoreNet({ records, now }: RuleContext, { id }: IdPayload): RecordChanges {
  const net = requireNet(records, id, 'id');
  if (!net.archived) throw new RuleError('net_not_archived');
  return { nets: [incrementVersion({ ...net, archived: false }, now)] };
}
