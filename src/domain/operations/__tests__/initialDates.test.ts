import { expectRuleError, getJuneTimestamp, NOW, RuleFixture, UNUSED_ID } from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';
import type { NetUpdatePayload } from '../../../generated/zod.gen';

const FUTURE_TIMESTAMP = '2099-01-01T00:00:00Z';

let farm: RuleFixture;
beforeEach(() => {
  farm = new RuleFixture({ minimumStrengthKg: 60 });
});

function updateNet(fields: Partial<NetUpdatePayload>, createdAt = NOW): void {
  const payload = { id: TEST_IDS.net, ...fields };
  farm.applyInput({ op: 'net.update', payload }, 'manager', createdAt);
}

describe.each(['initialTestAt', 'initialTreatmentAt'] as const)('%s in the future', (name) => {
  it('is clamped by net.create', () => {
    const payload = { id: UNUSED_ID, code: 'N-002', locationId: TEST_IDS.cage };

    farm.applyInput({ op: 'net.create', payload: { ...payload, [name]: FUTURE_TIMESTAMP } });

    expect(farm.records.nets.get(UNUSED_ID)?.[name]).toBe(NOW);
  });

  it('is clamped by net.update', () => {
    updateNet({ [name]: FUTURE_TIMESTAMP });

    expect(farm.net?.[name]).toBe(NOW);
  });
});

describe('initialTestAt', () => {
  it('in the future does not hide a failure that was logged before the edit arrived', () => {
    updateNet({ initialTestAt: FUTURE_TIMESTAMP }, getJuneTimestamp(10));

    farm.logTest(45.5, getJuneTimestamp(11));

    expect(farm.net?.testPassed).toBe(false);
  });

  it('is kept by an older edit of another field', () => {
    updateNet({ initialTestAt: NOW });

    updateNet({ minimumStrengthKg: 70 }, getJuneTimestamp(10));

    expect(farm.net?.initialTestAt).toBe(NOW);
  });

  it('cannot be moved past a logged failure', () => {
    farm.logTest(45.5, getJuneTimestamp(10));

    expectRuleError(() => updateNet({ initialTestAt: NOW }), 'failed_test', 'initialTestAt');
  });

  it('can be set before a logged failure', () => {
    farm.logTest(45.5, getJuneTimestamp(10));

    updateNet({ initialTestAt: getJuneTimestamp(9) });

    expect(farm.net).toMatchObject({ initialTestAt: getJuneTimestamp(9), testPassed: false });
  });

  it('can be corrected when it already followed the failure', () => {
    updateNet({ initialTestAt: getJuneTimestamp(20) });
    farm.logTest(45.5, getJuneTimestamp(10));

    updateNet({ initialTestAt: getJuneTimestamp(21) });

    expect(farm.net?.lastTestAt).toBe(getJuneTimestamp(21));
  });
});
