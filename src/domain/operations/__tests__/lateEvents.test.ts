import {
  createStatusChange,
  expectRuleError,
  getJuneTimestamp,
  NOW,
  RuleFixture,
  UNUSED_ID,
} from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';

const EARLIER = getJuneTimestamp(10);
const LAST_CHANGE = getJuneTimestamp(20);
const MOVE = { type: 'move', toLocationId: TEST_IDS.warehouse } as const;
const DEPLOY = createStatusChange('deploy', TEST_IDS.secondCage);

describe('work dated before the last change', () => {
  it.each(['wash', 'repair'] as const)(
    'counts a %s as done, and leaves the net deployed',
    (type) => {
      const expected = { status: 'deployed', statusChangedAt: LAST_CHANGE } as const;
      const farm = new RuleFixture(expected);

      const event = farm.logEvent({ type, at: EARLIER });

      expect(event.isHistoryOnly).toBeUndefined();
      expect(farm.net).toMatchObject(expected);
    },
  );

  it('keeps the later treatment date', () => {
    const farm = new RuleFixture({ lastTreatmentAt: LAST_CHANGE });

    farm.logEvent({ type: 'treatment', chemical: 'Wax coating', at: EARLIER });

    expect(farm.net?.lastTreatmentAt).toBe(LAST_CHANGE);
  });
});

describe.each(['statusChangedAt', 'locationChangedAt'])('against %s', (fieldName) => {
  it.each([DEPLOY, MOVE])('an earlier $type is history, and only raises the version', (input) => {
    const farm = new RuleFixture({ [fieldName]: LAST_CHANGE });
    const expected = { ...farm.net, version: 2, updatedAt: NOW };

    const event = farm.logEvent({ ...input, at: EARLIER });

    expect(event.isHistoryOnly).toBe(true);
    expect(farm.net).toEqual(expected);
  });

  it.each([DEPLOY, MOVE])('a $type at the same time is applied', (input) => {
    const farm = new RuleFixture({ [fieldName]: LAST_CHANGE });

    farm.logEvent({ ...input, at: LAST_CHANGE });

    expect(farm.net?.locationId).toBe(input.toLocationId);
  });
});

describe('a status change with no destination', () => {
  it('is applied although the net moved later', () => {
    const farm = new RuleFixture({ status: 'in_repair', locationChangedAt: LAST_CHANGE });

    farm.logEvent({ ...createStatusChange('mark_dirty'), at: EARLIER });

    expect(farm.net?.status).toBe('dirty');
  });
});

describe('an event sent with isHistoryOnly', () => {
  const HISTORY_DEPLOY = { ...DEPLOY, isHistoryOnly: true };

  it('is stored whatever the state of the net, and changes nothing', () => {
    const farm = new RuleFixture({ status: 'in_repair', testPassed: false, archived: true });
    const expected = farm.net;

    const event = farm.logEvent(HISTORY_DEPLOY, 'diver');

    expect(event.isHistoryOnly).toBe(true);
    expect(farm.net).toBe(expected);
  });

  it('can name a deleted location', () => {
    const farm = new RuleFixture();
    farm.applyInput({ op: 'location.delete', payload: { id: TEST_IDS.secondCage } });

    expect(farm.logEvent(HISTORY_DEPLOY).toLocationId).toBe(TEST_IDS.secondCage);
  });

  it('cannot name an unknown location', () => {
    const input = { ...HISTORY_DEPLOY, toLocationId: UNUSED_ID };

    expectRuleError(() => new RuleFixture().logEvent(input), 'location_not_found', 'toLocationId');
  });

  it('still needs the role', () => {
    expectRuleError(() => new RuleFixture().logEvent(HISTORY_DEPLOY, 'workshop'), 'forbidden');
  });
});
