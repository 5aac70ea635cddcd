import { PENDING_BADGE } from '../../components/pendingBadge';
import type { BadgeProps } from '../../components/ui';
import { describeShiftFlag, listShiftFlags, type ShiftFlag } from '../../domain/shiftFlags';
import type { Shift } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectPendingRecordIds } from '../../store/outbox/outboxSlice';

const FLAG_STYLES: Record<ShiftFlag, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'success', icon: 'time-outline' },
  overlong: { tone: 'danger', icon: 'alert-circle-outline' },
  no_location: { tone: 'warning', icon: 'location-outline' },
  corrected: { tone: 'info', icon: 'create-outline' },
};

export function useShiftBadges(shift: Shift, nowMs: number): BadgeProps[] {
  const isPending = useAppSelector((state) => selectPendingRecordIds(state).has(shift.id));
  const flagBadges = listShiftFlags(shift, nowMs).map((flag) => ({
    label: describeShiftFlag(shift, flag),
    ...FLAG_STYLES[flag],
  }));
  return isPending ? [...flagBadges, PENDING_BADGE] : flagBadges;
}
