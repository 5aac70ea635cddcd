import { randomUUID } from 'node:crypto';

import { createOperation } from '../../../../dev/seed/ApiCaller';
import { createTestRecords, TEST_IDS } from '../../../../tests/support/records';
import type { OperationInput } from '../../operations/types';
import { listEnteredValues } from '../listEnteredValues';

const id = randomUUID();

function listLines(input: OperationInput): string[] {
  const sources = { records: createTestRecords(), rejectedNamesById: new Map<string, string>() };
  const values = listEnteredValues(createOperation(input), sources);
  return values.map(({ label, text }) => `${label}: ${text}`);
}

it('shows a number with its unit, also when it is zero', () => {
  const actual = listLines({
    op: 'net.update',
    payload: { id, meshMm: 22.5, minimumStrengthKg: 0 },
  });

  expect(actual).toEqual(['Mesh size: 22.5 mm', 'Minimum strength: 0 kg']);
});

it('shows ids, enum values and dates in the words of the screens', () => {
  const actual = listLines({
    op: 'task.update',
    payload: { id, status: 'in_progress', assigneeId: TEST_IDS.diver, dueDate: '2027-03-15' },
  });

  expect(actual).toEqual(['Status: In progress', 'Assigned to: Dag Eriksen', 'Due: 15 Mar 2027']);
});

it('never shows the id of a record that the phone does not have', () => {
  const actual = listLines({ op: 'net.update', payload: { id, locationId: randomUUID() } });

  expect(actual).toEqual(['Location: Unknown']);
});

it('rounds coordinates to five decimals', () => {
  const position = { locationDenied: false, lat: 63.72641234567, lon: 8.8342 };

  const actual = listLines({
    op: 'shift.clock_in',
    payload: { id, at: '2026-06-01T06:00:00Z', ...position },
  });

  expect(actual.slice(0, 2)).toEqual(['Latitude: 63.72641', 'Longitude: 8.83420']);
});

it('shows a false value', () => {
  const actual = listLines({ op: 'member.update', payload: { id, active: false } });

  expect(actual).toEqual(['Account: Deactivated']);
});

it('shows a field that an edit cleared', () => {
  expect(listLines({ op: 'net.update', payload: { id, note: null } })).toEqual(['Note: Cleared']);
});

it('shows a null interval as not required', () => {
  const actual = listLines({ op: 'net.update', payload: { id, treatmentIntervalDays: null } });

  expect(actual).toEqual(['Treatment interval: Not required']);
});

it('omits a field that was left blank on a new record', () => {
  const actual = listLines({
    op: 'site.create',
    payload: { id, name: 'Hitra', licenceNumber: null },
  });

  expect(actual).toEqual(['Name: Hitra']);
});
