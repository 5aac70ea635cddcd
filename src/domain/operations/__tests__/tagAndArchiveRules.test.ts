import { expectRuleError, RuleFixture, UNUSED_ID } from './RuleFixture';
import { createTestNet, createTestTask, TEST_IDS } from '../../../../tests/support/records';

const TAG_UID = '04A1B2C3';

function linkTag(farm: RuleFixture, tagUid: string): void {
  farm.applyInput({ op: 'net.link_tag', payload: { id: TEST_IDS.net, tagUid } });
}

function applyToNet(farm: RuleFixture, op: 'net.unlink_tag' | 'net.archive' | 'net.restore'): void {
  farm.applyInput({ op, payload: { id: TEST_IDS.net } });
}

describe('net.link_tag', () => {
  it("replaces the net's tag, in upper case", () => {
    const farm = new RuleFixture({ tagUid: '04FFFFFF' });

    linkTag(farm, TAG_UID.toLowerCase());

    expect(farm.net).toMatchObject({ tagUid: TAG_UID, version: 2 });
  });

  it("refuses another net's tag", () => {
    const otherNet = createTestNet({ id: UNUSED_ID, code: 'N-002', tagUid: TAG_UID });
    const farm = new RuleFixture({}, { nets: [otherNet] });

    expectRuleError(() => linkTag(farm, TAG_UID.toLowerCase()), 'duplicate_tag', 'tagUid');
  });

  it("accepts the net's own tag again", () => {
    expect(() => linkTag(new RuleFixture({ tagUid: TAG_UID }), TAG_UID)).not.toThrow();
  });

  it('refuses a 4-byte UID that starts with 08, which changes on every read', () => {
    expectRuleError(() => linkTag(new RuleFixture(), '08A1B2C3'), 'random_tag_uid', 'tagUid');
  });

  it('accepts a longer UID that starts with 08', () => {
    expect(() => linkTag(new RuleFixture(), '08A1B2C3D4E5F6')).not.toThrow();
  });

  it('refuses an archived net', () => {
    expectRuleError(() => linkTag(new RuleFixture({ archived: true }), TAG_UID), 'net_archived');
  });
});

describe('net.unlink_tag', () => {
  it.each([false, true])('removes the tag of a net with archived=%s', (archived) => {
    const farm = new RuleFixture({ tagUid: TAG_UID, archived });

    applyToNet(farm, 'net.unlink_tag');

    expect(farm.net).not.toHaveProperty('tagUid');
  });
});

describe('net.archive', () => {
  it('marks the net as archived', () => {
    const farm = new RuleFixture();

    applyToNet(farm, 'net.archive');

    expect(farm.net).toMatchObject({ archived: true, version: 2 });
  });

  it("cancels only that net's open and started tasks", () => {
    const tasks = [
      createTestTask({ status: 'open' }),
      createTestTask({ status: 'in_progress' }),
      createTestTask({ status: 'done' }),
      createTestTask({ status: 'open', netId: UNUSED_ID }),
    ];
    const farm = new RuleFixture({}, { tasks });

    applyToNet(farm, 'net.archive');

    const actual = [...farm.records.tasks.values()].map(({ status }) => status);
    expect(actual).toEqual(['cancelled', 'cancelled', 'done', 'open']);
  });

  it.each([
    [{ status: 'deployed' }, 'net_deployed'],
    [{ archived: true }, 'net_archived'],
  ] as const)('refuses a net with %j', (fields, expected) => {
    expectRuleError(() => applyToNet(new RuleFixture(fields), 'net.archive'), expected);
  });
});

describe('net.restore', () => {
  it('restores an archived net', () => {
    const farm = new RuleFixture({ archived: true });

    applyToNet(farm, 'net.restore');

    expect(farm.net).toMatchObject({ archived: false, version: 2 });
  });

  it('refuses any other net', () => {
    expectRuleError(() => applyToNet(new RuleFixture(), 'net.restore'), 'net_not_archived');
  });
});
