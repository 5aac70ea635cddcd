/**
 * @jest-environment ./tests/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { buildTestReport } from './reportFixture';
import { TEST_IDS } from '../../../../tests/support/records';
import {
  createStatusChange,
  getJuneTimestamp,
  RuleFixture,
} from '../../operations/__tests__/RuleFixture';

const IN_RANGE_AT = getJuneTimestamp(15);

it('lists a repair at 14:00 in a report from that day to that day', () => {
  const fixture = new RuleFixture();
  fixture.logEvent({ type: 'repair', at: '2026-06-29T14:00:00-04:00' });

  const actual = buildTestReport(fixture.records, {
    startDate: '2026-06-29',
    endDate: '2026-06-29',
  });

  expect(actual.workEntries).toMatchObject([{ type: 'repair', dateText: '29 Jun 2026, 14:00' }]);
});

it('starts and ends the range at local midnight', () => {
  const fixture = new RuleFixture();
  for (const localTime of ['09T23:59:59', '10T00:00:00', '20T23:59:59', '21T00:00:00']) {
    fixture.logEvent({ type: 'inspection', at: `2026-06-${localTime}-04:00` });
  }

  const actual = buildTestReport(fixture.records).workEntries.map(({ dateText }) => dateText);

  expect(actual).toEqual(['10 Jun 2026, 00:00', '20 Jun 2026, 23:59']);
});

it('gives a test its person, result and minimum', () => {
  const fixture = new RuleFixture({ minimumStrengthKg: 60 });
  fixture.logTest(45.5, IN_RANGE_AT);

  expect(buildTestReport(fixture.records).workEntries).toMatchObject([
    {
      netCode: 'N-001',
      personName: 'Wenche Berg',
      description: 'Tested at 45.5 kg · Failed',
      details: 'Minimum 60 kg',
    },
  ]);
});

it('leaves out washes, moves and scans', () => {
  const fixture = new RuleFixture();
  fixture.logEvent({ type: 'wash', at: IN_RANGE_AT });
  fixture.logEvent({ type: 'move', toLocationId: TEST_IDS.warehouse, at: IN_RANGE_AT });
  fixture.logEvent({ type: 'scan', at: IN_RANGE_AT });

  expect(buildTestReport(fixture.records).workEntries).toEqual([]);
});

it('lists work from before registration only when it is in the range', () => {
  const { records } = new RuleFixture({
    initialTestAt: IN_RANGE_AT,
    initialTestResultKg: 80,
    initialTreatmentAt: getJuneTimestamp(1),
  });

  expect(buildTestReport(records).workEntries).toMatchObject([
    { description: 'Tested at 80 kg · No minimum set', personName: 'Not recorded' },
  ]);
});

it('marks a deployment that was not applied', () => {
  const fixture = new RuleFixture();
  fixture.logEvent({ ...createStatusChange('deploy'), at: IN_RANGE_AT, isHistoryOnly: true });

  expect(buildTestReport(fixture.records).workEntries).toMatchObject([
    { description: 'Deployed', flags: [{ label: 'Not applied' }] },
  ]);
});

it('lists a voided entry apart from the work, with its reason', () => {
  const fixture = new RuleFixture();
  fixture.voidEvent(fixture.logTest(80, IN_RANGE_AT));

  expect(buildTestReport(fixture.records)).toMatchObject({
    workEntries: [],
    voidedEntries: [{ voidText: 'Voided by Maren Holm on 30 Jun 2026, 06:00. Reason: Wrong net' }],
  });
});

it("labels an inspection's repairNote as a patch", () => {
  const fixture = new RuleFixture();
  fixture.logEvent({
    type: 'inspection',
    at: IN_RANGE_AT,
    holesFound: 3,
    repairNote: 'North side',
  });

  const actual = buildTestReport(fixture.records);

  expect(actual.workEntries).toMatchObject([{ details: '3 holes · Patch: North side' }]);
});
