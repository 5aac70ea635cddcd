import type { TestFarm } from './testFarm';
import type { MemberUpdatePayload, Role } from '../../src/generated/zod.gen';

export type MemberChanges = Omit<MemberUpdatePayload, 'id'>;

/** Changes the farm's member with `role` through the API, as a manager on another phone does. */
export function updateMember(farm: TestFarm, role: Role, changes: MemberChanges): Promise<void> {
  const payload = { id: farm.members[role].id, ...changes };
  return farm.sendOperations('manager', [{ op: 'member.update', payload }]);
}
