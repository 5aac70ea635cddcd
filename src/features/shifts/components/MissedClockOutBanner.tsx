import { Banner } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { isClockOutMissed, MAX_SHIFT_HOURS } from '../../../domain/shifts';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectOpenShifts } from '../../../store/shifts/shiftSelectors';

/** For a manager, in whose list newer shifts push a missed clock-out off the screen. */
export function MissedClockOutBanner({ nowMs }: { nowMs: number }) {
  const navigation = useAppNavigation();
  const shifts = useAppSelector(selectOpenShifts).filter((shift) => isClockOutMissed(shift, nowMs));
  const oldestShift = shifts.at(-1);
  if (!oldestShift) return null;
  return (
    <Banner
      tone="warning"
      title={`${formatCount(shifts.length, 'shift')} open for over ${MAX_SHIFT_HOURS} hours`}
      message="Left out of the totals until a finish time is set."
      action={{
        label: shifts.length === 1 ? 'Review shift' : 'Review the oldest',
        onPress: () => navigation.navigate('ShiftDetail', { shiftId: oldestShift.id }),
      }}
    />
  );
}
