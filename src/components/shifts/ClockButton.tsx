import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FinishTimeSheet } from './FinishTimeSheet';
import { useCooldown } from './useCooldown';
import { useRecordClockAction } from './useRecordClockAction';
import { formatDuration, getShiftDurationMs, isClockOutMissed } from '../../domain/shifts';
import type { Shift } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectMyOpenShift } from '../../store/shifts/shiftSelectors';
import { theme } from '../../theme/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useGetNow, useNow } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';
import { Banner, Icon, ThemedText, TouchTarget } from '../ui';

function describeClockState(openShift: Shift | undefined, now: Date): string {
  if (!openShift) return 'Off shift';
  return `In for ${formatDuration(getShiftDurationMs(openShift, now.getTime()))}`;
}

export function ClockButton() {
  const openShift = useAppSelector(selectMyOpenShift);
  // With a fast position, the second half of a double tap would land on the opposite action.
  const isInCooldown = useCooldown(openShift !== undefined);
  // The key discards an error or a sheet once the shift has opened or closed, on any screen.
  return <ClockControl key={openShift?.id} openShift={openShift} isDisabled={isInCooldown} />;
}

function ClockControl({ openShift, isDisabled }: { openShift?: Shift; isDisabled: boolean }) {
  const { createId } = useServices();
  const now = useNow();
  const getNow = useGetNow();
  const recordClockAction = useRecordClockAction();
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);

  const { run, isBusy, errorMessage } = useAsyncAction(async () => {
    const at = getNow();
    if (!openShift) await recordClockAction({ op: 'shift.clock_in', shiftId: createId(), at });
    else if (isClockOutMissed(openShift, at.getTime())) setIsFinishSheetOpen(true);
    else await recordClockAction({ op: 'shift.clock_out', shiftId: openShift.id, at });
  });

  const actionLabel = openShift ? 'Clock out' : 'Clock in';
  const icon = openShift ? 'stop-circle-outline' : 'time-outline';
  const stateText = isBusy ? 'Finding location…' : describeClockState(openShift, now);
  return (
    <View style={styles.container}>
      <TouchTarget
        label={`${actionLabel}, ${stateText}`}
        aria-busy={isBusy}
        disabled={isDisabled}
        onPress={() => run()}
        style={[styles.button, openShift && styles.clockedIn]}
      >
        <View style={styles.action}>
          {isBusy ? (
            <ActivityIndicator color={theme.color.accent} />
          ) : (
            <Icon name={icon} color={theme.color.accent} />
          )}
          <ThemedText font="bodyBold" color="accent">
            {actionLabel}
          </ThemedText>
        </View>
        <ThemedText font="small" color="textSecondary" isCentered>
          {stateText}
        </ThemedText>
      </TouchTarget>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      {openShift && isFinishSheetOpen && (
        <FinishTimeSheet shift={openShift} onClose={() => setIsFinishSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: theme.space.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.size.largeControl,
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.sm,
    borderWidth: 1.5,
    borderColor: theme.color.accent,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.card,
  },
  clockedIn: { backgroundColor: theme.tone.success.background },
  action: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
});
