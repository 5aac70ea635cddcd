import { lightFormat } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import { formatCsv, type CsvCell } from './formatCsv';
import type { Shift } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { describeShiftFlag, listShiftFlags } from '../shiftFlags';
import { getShiftDurationMs } from '../shifts';

/** The phone's local time, in a form that spreadsheets read as a date and time. */
function formatTimeCell(timestamp: string | undefined): CsvCell {
  return timestamp && lightFormat(new Date(timestamp), 'yyyy-MM-dd HH:mm');
}

/** Empty for an open shift, so that a sum of the column counts only finished work. */
function getHoursCell(shift: Shift, nowMs: number): CsvCell {
  if (shift.outAt === undefined) return undefined;
  return Number((getShiftDurationMs(shift, nowMs) / millisecondsInHour).toFixed(2));
}

export function formatShiftsCsv(
  shifts: readonly Shift[],
  members: FarmRecords['members'],
  nowMs: number,
): string {
  const columns: Record<string, (shift: Shift) => CsvCell> = {
    Person: ({ memberId }) => members.get(memberId)?.name,
    Email: ({ memberId }) => members.get(memberId)?.email,
    Start: ({ inAt }) => formatTimeCell(inAt),
    Finish: ({ outAt }) => formatTimeCell(outAt),
    Hours: (shift) => getHoursCell(shift, nowMs),
    Flags: (shift) =>
      listShiftFlags(shift, nowMs)
        .map((flag) => describeShiftFlag(shift, flag))
        .join(', '),
    'Clock-in latitude': ({ inLat }) => inLat,
    'Clock-in longitude': ({ inLon }) => inLon,
    'Clock-out latitude': ({ outLat }) => outLat,
    'Clock-out longitude': ({ outLon }) => outLon,
    'Original start': ({ originalInAt }) => formatTimeCell(originalInAt),
    'Original finish': ({ originalOutAt }) => formatTimeCell(originalOutAt),
    'Corrected by': ({ correctedBy }) => correctedBy && members.get(correctedBy)?.name,
    'Corrected on': ({ correctedAt }) => formatTimeCell(correctedAt),
    'Correction reason': ({ correctionReason }) => correctionReason,
  };
  const cellGetters = Object.values(columns);
  return formatCsv(
    Object.keys(columns),
    shifts.map((shift) => cellGetters.map((getCell) => getCell(shift))),
  );
}
