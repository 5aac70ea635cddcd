import { buildTestReport } from './reportFixture';
import {
  createStatusChange,
  getJuneTimestamp,
  RuleFixture,
} from '../../operations/__tests__/RuleFixture';

function getExceptions({ records }: RuleFixture) {
  return buildTestReport(records).exceptions;
}

function createFailedNetFixture(): RuleFixture {
  const fixture = new RuleFixture({ minimumStrengthKg: 60 });
  fixture.logTest(45, new Date(2026, 5, 1, 12).toISOString());
  return fixture;
}

it('lists a failed net with its result and minimum', () => {
  expect(getExceptions(createFailedNetFixture())).toMatchObject([
    { kind: 'failed', details: '1 Jun 2026 · 45 kg, minimum 60 kg · Failed' },
  ]);
});

it('drops a failure once the net has passed a new test', () => {
  const fixture = createFailedNetFixture();
  fixture.logTest(70);

  expect(getExceptions(fixture)).toEqual([]);
});

it('counts overdue days to the day of the report, not to the end of the range', () => {
  const fixture = new RuleFixture({ lastTestAt: getJuneTimestamp(15), testIntervalDays: 10 });

  expect(getExceptions(fixture)).toMatchObject([
    { kind: 'overdue', details: 'Test 5 days overdue' },
  ]);
});

it('lists a net that was never tested', () => {
  expect(getExceptions(new RuleFixture())).toMatchObject([{ kind: 'never_tested' }]);
});

it.each([{ archived: true }, { testIntervalDays: null }])(
  'expects no test of a net with %j',
  (netFields) => {
    expect(getExceptions(new RuleFixture(netFields))).toEqual([]);
  },
);

describe('a deployment by override', () => {
  function listOverrides(deploymentDay: number, recoveryDay?: number) {
    const fixture = createFailedNetFixture();
    fixture.logEvent({ type: 'repair', repairFinished: true, at: getJuneTimestamp(2) });
    const at = getJuneTimestamp(deploymentDay);
    fixture.logEvent({ ...createStatusChange('deploy'), at, note: 'Bird net only' });
    if (recoveryDay !== undefined) {
      fixture.logEvent({ ...createStatusChange('recover'), at: getJuneTimestamp(recoveryDay) });
    }
    return getExceptions(fixture).filter(({ kind }) => kind === 'override');
  }

  it('names the manager and the reason', () => {
    expect(listOverrides(15)[0]?.details).toMatch(/by Maren Holm on .* Reason: Bird net only$/);
  });

  it('is listed when it lasted into the range', () => {
    expect(listOverrides(3, 15)).toHaveLength(1);
  });

  it('is listed while it lasts, even when it began after the range', () => {
    expect(listOverrides(25)).toHaveLength(1);
  });

  it('is left out when it ended before the range', () => {
    expect(listOverrides(3, 5)).toEqual([]);
  });
});
