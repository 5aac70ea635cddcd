import {
  createStatusChange,
  expectRuleError,
  getJuneTimestamp,
  NOW,
  RuleFixture,
} from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';

const DEPLOY = createStatusChange('deploy');

let farm: RuleFixture;
beforeEach(() => {
  farm = new RuleFixture({ minimumStrengthKg: 60 });
});

describe('a strength test against a minimum of 60 kg', () => {
  it.each([
    [45.5, false, 'in_repair'],
    [59.9, false, 'in_repair'],
    [60, true, 'clean'],
    [60.1, true, 'clean'],
  ])('at %d kg gives testPassed=%s and the status %s', (testResultKg, testPassed, status) => {
    farm.logTest(testResultKg);

    expect(farm.net).toMatchObject({ lastTestAt: NOW, testResultKg, testPassed, status });
  });

  it('stores the minimum that applied', () => {
    expect(farm.logTest(45.5)).toMatchObject({ minimumStrengthKg: 60, passed: false });
  });

  it('keeps the cage of a deployed net that fails', () => {
    farm.logEvent(DEPLOY);

    farm.logTest(45.5);

    expect(farm.net).toMatchObject({ status: 'in_repair', locationId: TEST_IDS.cage });
  });
});

describe('a test that arrives late', () => {
  it.each([
    ['failure', 80, 45.5, { testPassed: true, status: 'clean' }],
    ['pass', 45.5, 80, { testPassed: false, status: 'in_repair' }],
  ])(
    'changes neither the last result nor the status as an older %s',
    (_, newerKg, olderKg, expected) => {
      const lastTestAt = getJuneTimestamp(20);
      farm.logTest(newerKg, lastTestAt);

      farm.logTest(olderKg, getJuneTimestamp(10));

      expect(farm.net).toMatchObject({ ...expected, testResultKg: newerKg, lastTestAt });
    },
  );

  it('becomes the last result when it has the same time', () => {
    farm.logTest(80);

    farm.logTest(45.5);

    expect(farm.net?.testResultKg).toBe(45.5);
  });

  it('flags a net that was deployed after the failure, and leaves it deployed', () => {
    farm.logEvent({ ...DEPLOY, at: getJuneTimestamp(20) });

    farm.logTest(45.5, getJuneTimestamp(10));

    expect(farm.net).toMatchObject({ status: 'deployed', testPassed: false });
  });
});

describe('Deploy after a failed test and a wash', () => {
  beforeEach(() => {
    farm.logTest(45.5);
    farm.logEvent({ type: 'wash' });
  });

  it('is still refused', () => {
    expectRuleError(() => farm.logEvent(DEPLOY, 'diver'), 'failed_test');
  });

  it('is still refused after a finished repair', () => {
    farm.logEvent({ type: 'repair', repairFinished: true });

    expectRuleError(() => farm.logEvent(DEPLOY, 'diver'), 'failed_test');
  });

  it('is still refused after the minimum is lowered', () => {
    farm.applyInput({ op: 'net.update', payload: { id: TEST_IDS.net, minimumStrengthKg: 40 } });

    expectRuleError(() => farm.logEvent(DEPLOY, 'diver'), 'failed_test');
  });

  it('is refused for a diver who gives a reason', () => {
    expectRuleError(() => farm.logEvent({ ...DEPLOY, note: 'No spare' }, 'diver'), 'failed_test');
  });

  it.each([undefined, null, '  '])('is refused for a manager whose reason is %j', (note) => {
    expectRuleError(() => farm.logEvent({ ...DEPLOY, note }, 'manager'), 'failed_test', 'note');
  });

  it('is recorded as an override for a manager who gives a reason', () => {
    const actual = farm.logEvent({ ...DEPLOY, note: 'No spare' }, 'manager');

    expect(actual).toMatchObject({ toStatus: 'deployed', isFailedTestOverride: true });
  });

  it('leaves the net flagged after an override', () => {
    farm.logEvent({ ...DEPLOY, note: 'No spare' }, 'manager');

    expect(farm.net?.testPassed).toBe(false);
  });

  it('is accepted after a passed test', () => {
    farm.logTest(60);

    expect(farm.logEvent(DEPLOY, 'diver').toStatus).toBe('deployed');
  });
});
