import Papa from 'papaparse';

import { createTestRecords, createTestShift, TEST_IDS } from '../../../../tests/support/records';
import type { Shift } from '../../../generated/zod.gen';
import { formatShiftsCsv } from '../formatShiftsCsv';

function getTimestamp(localTime: string): string {
  return new Date(`2026-06-01T${localTime}`).toISOString();
}

/** The exported row of a shift that started at 07:00, keyed by heading. */
function exportShift(fields: Partial<Shift>) {
  const shift = createTestShift({ inAt: getTimestamp('07:00'), ...fields });
  const nowMs = Date.parse(getTimestamp('20:00'));
  const csv = formatShiftsCsv([shift], createTestRecords().members, nowMs);
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

it('writes local times and decimal hours', () => {
  const actual = exportShift({ outAt: getTimestamp('14:20') });

  expect(actual).toMatchObject({
    Start: '2026-06-01 07:00',
    Finish: '2026-06-01 14:20',
    Hours: '7.33',
  });
});

it('leaves the finish and the hours of an open shift empty', () => {
  expect(exportShift({})).toMatchObject({ Finish: '', Hours: '' });
});

it('lists the flags, with the cause of a missing location', () => {
  expect(exportShift({ locationDenied: true })?.Flags).toBe(
    'On shift, No location · permission denied',
  );
});

it('keeps negative coordinates as numbers', () => {
  const actual = exportShift({ inLat: -41.4717, inLon: -72.9369 });

  expect(actual).toMatchObject({
    'Clock-in latitude': '-41.4717',
    'Clock-in longitude': '-72.9369',
  });
});

it('includes the original time of a corrected shift, and who corrected it', () => {
  const actual = exportShift({
    originalInAt: getTimestamp('07:45'),
    correctedBy: TEST_IDS.manager,
  });

  expect(actual).toMatchObject({
    'Original start': '2026-06-01 07:45',
    'Corrected by': 'Maren Holm',
  });
});

it('escapes a reason that a spreadsheet would run as a formula', () => {
  expect(exportShift({ correctionReason: '=1+1' })?.['Correction reason']).toBe("'=1+1");
});
