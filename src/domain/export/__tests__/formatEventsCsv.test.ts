import Papa from 'papaparse';

import {
  createTestEvent,
  createTestNet,
  createTestRecords,
  TEST_IDS,
} from '../../../../tests/support/records';
import type { NetEvent } from '../../../generated/zod.gen';
import { formatEventsCsv } from '../formatEventsCsv';

const LOCAL_AFTERNOON = new Date(2027, 2, 15, 14, 5).toISOString();

function exportRow(fields: Partial<NetEvent>) {
  const csv = formatEventsCsv(
    [createTestEvent(fields)],
    createTestRecords({ nets: [createTestNet()] }),
  );
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

it('writes the local time, the net and the person', () => {
  expect(exportRow({ at: LOCAL_AFTERNOON })).toMatchObject({
    'Date and time': '2027-03-15 14:05:00',
    Net: 'N-001',
    Type: 'Wash',
    Person: 'Wenche Berg',
  });
});

it('writes a test result beside its minimum', () => {
  const actual = exportRow({
    type: 'strength_test',
    breakingStrengthKg: 45.5,
    minimumStrengthKg: 60,
    passed: false,
  });

  expect(actual).toMatchObject({
    'Breaking strength (kg)': '45.5',
    'Minimum strength (kg)': '60',
    Result: 'Failed',
  });
});

it('never writes "Passed" for a test with no minimum', () => {
  const actual = exportRow({ type: 'strength_test', minimumStrengthKg: 0, passed: true });

  expect(actual).toMatchObject({ Result: 'No minimum set' });
});

it('names a location with its site', () => {
  expect(exportRow({ type: 'move', toLocationId: TEST_IDS.warehouse })).toMatchObject({
    To: 'Store A · Frøya',
  });
});

it('writes who voided an event, when and why', () => {
  const actual = exportRow({
    voidedAt: LOCAL_AFTERNOON,
    voidedBy: TEST_IDS.manager,
    voidReason: 'Wrong net',
  });

  expect(actual).toMatchObject({
    'Voided on': '2027-03-15 14:05:00',
    'Voided by': 'Maren Holm',
    'Void reason': 'Wrong net',
  });
});

it('marks an event that was not applied', () => {
  expect(exportRow({ isHistoryOnly: true })).toMatchObject({ 'Not applied': 'Yes' });
});

it('keeps a note that looks like a formula as text', () => {
  expect(exportRow({ note: '=1+1' })).toMatchObject({ Note: "'=1+1" });
});
