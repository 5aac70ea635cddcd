import { subDays } from 'date-fns';

import { createTestNet, createTestRecords } from '../../../tests/support/records';
import type { AlertKind, AlertRecord, Net, Role } from '../../generated/zod.gen';
import { getAlertIdentifier, listCurrentAlerts, planDueSummaries } from '../notificationPlans';

const NOON = new Date(2027, 2, 10, 12);
const BEFORE_SUMMARY_HOUR = new Date(2027, 2, 10, 5);

function createAlert(kind: AlertKind, at: Date): AlertRecord {
  return { id: 'alert', memberId: 'member', kind, at: at.toISOString(), text: 'Text' };
}

function createNetDueIn(dayCount: number, id = 'net'): Net {
  const lastTestAt = NOON.toISOString();
  return createTestNet({
    id,
    code: id,
    lastTestAt,
    testIntervalDays: dayCount,
    treatmentIntervalDays: null,
  });
}

interface PlanOptions {
  role?: Role;
  now?: Date;
  hasServerSummary?: boolean;
}

function planSummaries(nets: Net[], options: PlanOptions = {}) {
  const { role = 'manager', now = NOON, hasServerSummary = false } = options;
  return planDueSummaries(createTestRecords({ nets }).nets, role, now, hasServerSummary);
}

describe('listCurrentAlerts', () => {
  it.each([
    ['due_summary', 0, true],
    ['due_summary', 1, false],
    ['test_failed', 7, true],
    ['test_failed', 8, false],
  ] as const)('a %s from %i days ago is current: %s', (kind, ageDays, expected) => {
    const { alerts } = createTestRecords({ alerts: [createAlert(kind, subDays(NOON, ageDays))] });

    expect(listCurrentAlerts(alerts, NOON).length > 0).toBe(expected);
  });
});

describe('planDueSummaries', () => {
  it('follows a net from not due through due soon to overdue', () => {
    const actual = planSummaries([createNetDueIn(9)]).map(({ text }) => text);

    expect(actual.slice(0, 10)).toEqual([
      null,
      ...Array<string>(8).fill('1 net is due soon.'),
      '1 net is overdue.',
    ]);
  });

  it('counts overdue and due-soon nets in one sentence', () => {
    const nets = [createNetDueIn(1, 'a'), createNetDueIn(1, 'b'), createNetDueIn(5, 'c')];

    expect(planSummaries(nets)[1]?.text).toBe('2 nets are overdue and 1 is due soon.');
  });

  it('starts at 07:00 today while that is still ahead', () => {
    expect(planSummaries([], { now: BEFORE_SUMMARY_HOUR })[0]?.at).toEqual(
      new Date(2027, 2, 10, 7),
    );
  });

  it("starts tomorrow once the server's summary for today has arrived", () => {
    const [actual] = planSummaries([], { now: BEFORE_SUMMARY_HOUR, hasServerSummary: true });

    expect(actual?.at).toEqual(new Date(2027, 2, 11, 7));
  });

  it("uses the identifier of the server's summary for the same day", () => {
    const [actual] = planSummaries([], { now: BEFORE_SUMMARY_HOUR });

    expect(actual?.identifier).toBe(getAlertIdentifier(createAlert('due_summary', NOON)));
  });

  it('plans no summary for a diver', () => {
    const actual = planSummaries([createNetDueIn(1)], { role: 'diver' });

    expect(actual.filter(({ text }) => text !== null)).toEqual([]);
  });
});
