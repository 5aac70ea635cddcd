import { RuleError } from './RuleError';
import type { RuleContext } from './types';
import { updateFields } from './updateFields';
import type { Member, MemberUpdatePayload } from '../../generated/zod.gen';
import type { FarmRecords, RecordChanges } from '../records/farmRecords';

function isActiveManager(member: Member): boolean {
  return member.active && member.role === 'manager';
}

export function isLastActiveManager(members: FarmRecords['members'], member: Member): boolean {
  return isActiveManager(member) && [...members.values()].filter(isActiveManager).length === 1;
}

export function updateMember(
  { records }: RuleContext,
  payload: MemberUpdatePayload,
): RecordChanges {
  const member = records.members.get(payload.id);
  if (!member) throw new RuleError('member_not_found', 'id');
  const updatedMember = updateFields(member, payload);
  if (!isActiveManager(updatedMember) && isLastActiveManager(records.members, member)) {
    throw new RuleError('last_manager');
  }
  return { members: [updatedMember] };
}
