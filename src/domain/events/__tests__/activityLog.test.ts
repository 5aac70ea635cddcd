import fc from 'fast-check';

import { createTestEvent, createTestRecords, TEST_IDS } from '../../../../tests/support/records';
import type { NetEvent } from '../../../generated/zod.gen';
import { filterActivity, listLatestEvents, type ActivityFilter } from '../activityLog';

const OTHER_NET_ID = '00000000-0000-4000-8000-0000000000ff';
const SEED = 1;

function listMatches(events: NetEvent[], filter: ActivityFilter = {}, limit = Infinity) {
  return listLatestEvents(
    filterActivity(createTestRecords({ events }).eventsByNetId, filter),
    limit,
  );
}

const listTimes = (events: NetEvent[]) => events.map(({ at }) => Date.parse(at));

// Few distinct times and nets, so that ties and out-of-order arrivals are common.
const randomEvents = fc.array(
  fc.record({ netNumber: fc.nat(4), minute: fc.nat(30) }).map(({ netNumber, minute }) =>
    createTestEvent({
      netId: `net-${netNumber}`,
      at: new Date(2026, 5, 1, 10, minute).toISOString(),
    }),
  ),
  { maxLength: 60, size: 'max' },
);

it('lists the same latest events as a full sort, whatever their order of arrival', () => {
  const property = fc.property(randomEvents, fc.integer({ min: 1, max: 70 }), (events, limit) => {
    const expected = listTimes(events)
      .sort((left, right) => left - right)
      .slice(-limit);

    expect(listTimes(listMatches(events, {}, limit))).toEqual(expected);
  });

  fc.assert(property, { seed: SEED });
});

it('keeps the order of the listed events when the limit grows', () => {
  const property = fc.property(randomEvents, (events) => {
    expect(listMatches(events, {}, 20).slice(-10)).toEqual(listMatches(events, {}, 10));
  });

  fc.assert(property, { seed: SEED });
});

it('orders timestamps as instants, not as text', () => {
  const earlier = createTestEvent({ at: '2026-06-01T10:00:00Z' });
  const later = createTestEvent({ at: '2026-06-01T10:00:00.5Z' });

  expect(listMatches([later, earlier])).toEqual([earlier, later]);
});

it("orders a net's events with equal times by arrival at the server", () => {
  const first = createTestEvent({ netVersion: 2 });
  const second = createTestEvent({ netVersion: 3 });

  expect(listMatches([second, first])).toEqual([first, second]);
});

it.each<[string, ActivityFilter, Partial<NetEvent>]>([
  ['member', { memberId: TEST_IDS.diver }, { byMemberId: TEST_IDS.diver }],
  ['net', { netId: OTHER_NET_ID }, { netId: OTHER_NET_ID }],
  ['type', { type: 'scan' }, { type: 'scan' }],
  ['isHistoryOnly', { isNotAppliedOnly: true }, { isHistoryOnly: true }],
])('filters by %s', (_name, filter, fields) => {
  const expected = createTestEvent(fields);

  expect(listMatches([createTestEvent(), expected], filter)).toEqual([expected]);
});

it('requires every filter to match', () => {
  const expected = createTestEvent({ type: 'scan', byMemberId: TEST_IDS.diver });
  const events = [
    createTestEvent({ type: 'scan' }),
    createTestEvent({ byMemberId: TEST_IDS.diver }),
    expected,
  ];

  expect(listMatches(events, { type: 'scan', memberId: TEST_IDS.diver })).toEqual([expected]);
});

it('includes the whole of the first and last local days of a date range', () => {
  const events = [
    new Date(2026, 5, 1, 23, 59, 59, 999),
    new Date(2026, 5, 2),
    new Date(2026, 5, 3, 23, 59, 59, 999),
    new Date(2026, 5, 4),
  ].map((date) => createTestEvent({ at: date.toISOString() }));

  const actual = listMatches(events, {
    dateRange: { startDate: '2026-06-02', endDate: '2026-06-03' },
  });

  expect(actual).toEqual(events.slice(1, 3));
});
