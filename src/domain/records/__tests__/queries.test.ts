import {
  createTestEvent,
  createTestNet,
  createTestRecords,
} from '../../../../tests/support/records';
import type { NetEvent } from '../../../generated/zod.gen';
import { findEvent, findLatestEvent, findNetByCode } from '../queries';

const EARLIER = '2026-06-01T10:00:00Z';
const LATER = '2026-06-01T10:00:00.5Z';

describe('findNetByCode', () => {
  const net = createTestNet({ code: 'Ø-007' });
  const records = createTestRecords({ nets: [net] });

  it('ignores case and surrounding spaces', () => {
    expect(findNetByCode(records, ' ø-007 ')).toBe(net);
  });

  it('does not ignore leading zeros', () => {
    expect(findNetByCode(records, 'Ø-7')).toBeUndefined();
  });
});

describe('findEvent', () => {
  const event = createTestEvent();

  beforeEach(() => {
    findEvent(createTestRecords({ events: [event] }), event.id);
  });

  it('returns the current version of an event that it found before', () => {
    const expected = { ...event, voidedAt: LATER };

    expect(findEvent(createTestRecords({ events: [expected] }), event.id)).toBe(expected);
  });

  it('finds the same id on another net in other records', () => {
    const expected = { ...event, netId: '00000000-0000-4000-8000-0000000000ff' };

    expect(findEvent(createTestRecords({ events: [expected] }), event.id)).toBe(expected);
  });

  it('returns undefined for records that lack the event', () => {
    expect(findEvent(createTestRecords(), event.id)).toBeUndefined();
  });
});

describe('findLatestEvent', () => {
  const isWash = (event: NetEvent) => event.type === 'wash';

  it('orders by time before arrival', () => {
    const expected = createTestEvent({ at: LATER, netVersion: 2 });
    const lateArrival = createTestEvent({ at: EARLIER, netVersion: 3 });

    expect(findLatestEvent([expected, lateArrival], isWash)).toBe(expected);
  });

  it('gives a tie to the later arrival', () => {
    const expected = createTestEvent({ netVersion: 3 });

    expect(findLatestEvent([expected, createTestEvent({ netVersion: 2 })], isWash)).toBe(expected);
  });

  it.each([{ voidedAt: LATER }, { isHistoryOnly: true }, { type: 'repair' } as const])(
    'skips an event with %j',
    (fields) => {
      const expected = createTestEvent({ at: EARLIER });
      const skippedEvent = createTestEvent({ at: LATER, ...fields });

      expect(findLatestEvent([expected, skippedEvent], isWash)).toBe(expected);
    },
  );
});
