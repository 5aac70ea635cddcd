import { useMemo } from 'react';

import {
  filterShifts,
  groupShiftsByWeek,
  type ShiftFilter,
  type ShiftWeek,
} from '../../domain/shiftList';
import type { Shift } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectShifts } from '../../store/shifts/shiftSelectors';

interface ShiftList {
  shifts: Shift[];
  /** Each week, followed by its shifts. */
  rows: (ShiftWeek | Shift)[];
  totalDurationMs: number;
}

export function isWeekRow(row: ShiftWeek | Shift): row is ShiftWeek {
  return 'shifts' in row;
}

export function useShiftList({ memberId, range, flag }: ShiftFilter, nowMs: number): ShiftList {
  const allShifts = useAppSelector(selectShifts);
  return useMemo(() => {
    const shifts = filterShifts(allShifts, { memberId, range, flag }, nowMs);
    const weeks = groupShiftsByWeek(shifts, nowMs);
    return {
      shifts,
      rows: weeks.flatMap((week) => [week, ...week.shifts]),
      totalDurationMs: weeks.reduce((sum, week) => sum + week.durationMs, 0),
    };
  }, [allShifts, memberId, range, flag, nowMs]);
}
