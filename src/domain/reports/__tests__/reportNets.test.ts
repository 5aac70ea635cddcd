import { buildTestReport, createTwoSiteFixture, OTHER_LOCATION_ID } from './reportFixture';
import { TEST_IDS } from '../../../../tests/support/records';
import { getJuneTimestamp, RuleFixture } from '../../operations/__tests__/RuleFixture';

const IN_RANGE_AT = getJuneTimestamp(15);

function getReportNet({ records }: RuleFixture) {
  return buildTestReport(records).nets[0];
}

function getCountsByLabel({ records }: RuleFixture) {
  const counts = buildTestReport(records).summary.flatMap((group) => group.counts);
  return Object.fromEntries(counts.map(({ label, count }) => [label, count]));
}

describe('the last test', () => {
  function createRaisedMinimumFixture() {
    const fixture = new RuleFixture({ minimumStrengthKg: 60, treatmentIntervalDays: null });
    fixture.logTest(70);
    fixture.applyInput({ op: 'net.update', payload: { id: TEST_IDS.net, minimumStrengthKg: 75 } });
    return fixture;
  }

  it('is not called "Passed" without a minimum', () => {
    const fixture = new RuleFixture();
    fixture.logTest(80);

    expect(getReportNet(fixture)?.testResultText).toBe('80 kg · No minimum set');
  });

  it('stands beside the minimum that applied to it', () => {
    const actual = getReportNet(createRaisedMinimumFixture());

    expect(actual?.testResultText).toBe('70 kg, minimum 60 kg · Passed');
  });

  it('is flagged when the minimum has since been raised above it', () => {
    const actual = getReportNet(createRaisedMinimumFixture());

    expect(actual?.flags).toMatchObject([{ label: 'Below current minimum of 75 kg' }]);
  });

  it('has no outcome when only its date is known', () => {
    const fixture = new RuleFixture({ lastTestAt: IN_RANGE_AT, minimumStrengthKg: 60 });

    expect(getReportNet(fixture)?.testResultText).toBe('Result not recorded');
  });
});

it('names the chemical of the latest treatment', () => {
  const fixture = new RuleFixture();
  fixture.logEvent({ type: 'treatment', chemical: 'Wax', at: getJuneTimestamp(25) });
  fixture.logEvent({ type: 'treatment', chemical: 'Copper', at: IN_RANGE_AT });

  expect(getReportNet(fixture)?.lastChemical).toBe('Wax');
});

describe('the repair count', () => {
  it.each([
    { finishedValues: [false, true], expected: 1 },
    { finishedValues: [true, true], expected: 2 },
    { finishedValues: [false, true, false], expected: 2 },
  ])('is $expected for repairFinished values $finishedValues', ({ finishedValues, expected }) => {
    const fixture = new RuleFixture();
    for (const repairFinished of finishedValues) {
      fixture.logEvent({ type: 'repair', repairFinished, at: IN_RANGE_AT });
    }

    expect(getReportNet(fixture)?.repairCount).toBe(expected);
  });

  it('leaves out a repair before the range', () => {
    const fixture = new RuleFixture();
    fixture.logEvent({ type: 'repair', at: getJuneTimestamp(2) });

    expect(getReportNet(fixture)?.repairCount).toBe(0);
  });
});

describe('the summary', () => {
  it('counts a net that has left apart from the statuses at the site', () => {
    const fixture = createTwoSiteFixture();
    fixture.logEvent({ type: 'move', toLocationId: OTHER_LOCATION_ID, at: IN_RANGE_AT });

    expect(getCountsByLabel(fixture)).toMatchObject({
      'All nets': 1,
      Clean: 0,
      'Left the site': 1,
    });
  });

  it('counts an archived net apart from the statuses', () => {
    const fixture = new RuleFixture({ archived: true });

    expect(getCountsByLabel(fixture)).toMatchObject({ 'All nets': 1, Clean: 0, Archived: 1 });
  });

  it.each([
    { type: 'inspection', label: 'Inspections' },
    { type: 'repair', label: 'Repairs' },
  ] as const)('counts no $type that was voided or not applied', ({ type, label }) => {
    const fixture = new RuleFixture();
    fixture.logEvent({ type, at: IN_RANGE_AT });
    fixture.logEvent({ type, at: IN_RANGE_AT, isHistoryOnly: true });
    fixture.voidEvent(fixture.logEvent({ type, at: IN_RANGE_AT }));

    expect(getCountsByLabel(fixture)[label]).toBe(1);
  });
});
