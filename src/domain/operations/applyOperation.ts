import type { Operation } from '../../generated/zod.gen';
import type { FarmRecords, RecordChanges } from '../records/farmRecords';
import { getEarlierTimestamp } from '../timestamps';
import { createEvent } from './eventRules';
import { updateMember } from './memberRules';
import { archiveNet, createNet, linkTag, restoreNet, unlinkTag, updateNet } from './netRules';
import { isOperationPermitted } from './permissions';
import { RuleError } from './RuleError';
import { clockIn, clockOut, correctShift } from './shiftRules';
import {
  createLocation,
  createSite,
  deleteLocation,
  deleteSite,
  updateLocation,
  updateSite,
} from './siteRules';
import { createTask, updateTask } from './taskRules';
import type { RuleContext } from './types';
import { voidEvent } from './voidRules';

export type ApplyResult =
  { isAccepted: true; changes: RecordChanges } | { isAccepted: false; error: RuleError };

function runRules(context: RuleContext, { op, payload }: Operation): RecordChanges {
  switch (op) {
    case 'site.create':
      return createSite(context, payload);
    case 'site.update':
      return updateSite(context, payload);
    case 'site.delete':
      return deleteSite(context, payload);
    case 'location.create':
      return createLocation(context, payload);
    case 'location.update':
      return updateLocation(context, payload);
    case 'location.delete':
      return deleteLocation(context, payload);
    case 'net.create':
      return createNet(context, payload);
    case 'net.update':
      return updateNet(context, payload);
    case 'net.link_tag':
      return linkTag(context, payload);
    case 'net.unlink_tag':
      return unlinkTag(context, payload);
    case 'net.archive':
      return archiveNet(context, payload);
    case 'net.restore':
      return restoreNet(context, payload);
    case 'event.create':
      return createEvent(context, payload);
    case 'event.void':
      return voidEvent(context, payload);
    case 'task.create':
      return createTask(context, payload);
    case 'task.update':
      return updateTask(context, payload);
    case 'shift.clock_in':
      return clockIn(context, payload);
    case 'shift.clock_out':
      return clockOut(context, payload);
    case 'shift.correct':
      return correctShift(context, payload);
    case 'member.update':
      return updateMember(context, payload);
  }
}

/**
 * Returns the records that `operation` changes when `memberId` sends it at `now`, or the rule that
 * refuses it. It ignores `operation.version`: replay and conflict resolution ask whether the change
 * is still valid, and only a server compares versions.
 */
export function applyOperation(
  records: FarmRecords,
  operation: Operation,
  { memberId, now }: { memberId: string; now: string },
): ApplyResult {
  const member = records.members.get(memberId);
  if (member?.active === false) {
    return { isAccepted: false, error: new RuleError('member_deactivated') };
  }
  if (!member || !isOperationPermitted(records, member, operation)) {
    return { isAccepted: false, error: new RuleError('forbidden') };
  }
  const createdAt = getEarlierTimestamp(operation.createdAt, now);
  try {
    const context = { records, member, operationId: operation.id, createdAt, now };
    return { isAccepted: true, changes: runRules(context, operation) };
  } catch (error) {
    if (error instanceof RuleError) return { isAccepted: false, error };
    throw error;
  }
}
