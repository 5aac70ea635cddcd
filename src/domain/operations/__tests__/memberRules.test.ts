import { expectRuleError, RuleFixture, UNUSED_ID } from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';
import type { MemberUpdatePayload } from '../../../generated/zod.gen';

const { manager, diver } = TEST_IDS;

let farm: RuleFixture;
beforeEach(() => {
  farm = new RuleFixture();
});

function updateMember(payload: MemberUpdatePayload) {
  farm.applyInput({ op: 'member.update', payload });
  return farm.records.members.get(payload.id);
}

describe.each([{ role: 'diver' }, { active: false }] as const)(
  'changing a manager to %j',
  (fields) => {
    it('is refused for the only manager', () => {
      expectRuleError(() => updateMember({ id: manager, ...fields }), 'last_manager');
    });

    it('is refused when the other manager is deactivated', () => {
      updateMember({ id: diver, role: 'manager', active: false });

      expectRuleError(() => updateMember({ id: manager, ...fields }), 'last_manager');
    });

    it('is accepted when another manager is active', () => {
      updateMember({ id: diver, role: 'manager' });

      expect(updateMember({ id: manager, ...fields })).toMatchObject(fields);
    });
  },
);

describe('member.update', () => {
  it('renames the only manager', () => {
    expect(updateMember({ id: manager, name: 'Maren Vik' })?.name).toBe('Maren Vik');
  });

  it('refuses an unknown member', () => {
    expectRuleError(() => updateMember({ id: UNUSED_ID }), 'member_not_found', 'id');
  });
});

describe('a deactivated member', () => {
  beforeEach(() => {
    updateMember({ id: diver, active: false });
  });

  it('cannot send an operation', () => {
    expectRuleError(() => farm.logEvent({ type: 'scan' }, 'diver'), 'member_deactivated');
  });

  it('can send one after a reactivation', () => {
    updateMember({ id: diver, active: true });

    expect(farm.logEvent({ type: 'scan' }, 'diver').byMemberId).toBe(diver);
  });
});
