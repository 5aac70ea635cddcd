import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FinishTimeSheet } from './FinishTimeSheet';
import { useRecordClockAction } from './useRecordClockAction';
import { formatDuration, getShiftDurationMs, isOverlongShift } from '../../domain/shifts';
import type { Shift } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectMyOpenShift } from '../../store/shifts/shiftSelectors';
import { theme } from '../../theme/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useGetNow, useNow } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';
import { Banner, Icon, ThemedText, TouchTarget } from '../ui';

const COOLDOWN_MS = 800;

/**
 * True for a moment after `isClockedIn` changes. With a fast position, the second half of a double
 * tap would otherwise land on the opposite action.
 */
function useCooldown(isClockedIn: boolean): boolean {
  const [delayedValue, setDelayedValue] = useState(isClockedIn);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedValue(isClockedIn), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [isClockedIn]);
  return delayedValue !== isClockedIn;
}

function describeClockState(openShift: Shift | undefined, now: Date): string {
  if (!openShift) return 'Off shift';
  return `In for ${formatDuration(getShiftDurationMs(openShift, now.getTime()))}`;
}

export function ClockButton() {
  const { createId } = useServices();
  const now = useNow();
  const getNow = useGetNow();
  const recordClockAction = useRecordClockAction();
  const openShift = useAppSelector(selectMyOpenShift);
  const isInCooldown = useCooldown(openShift !== undefined);
  const [overlongShiftId, setOverlongShiftId] = useState<string>();

  const { run, isBusy, errorMessage } = useAsyncAction(async () => {
    const at = getNow();
    if (!openShift) await recordClockAction({ op: 'shift.clock_in', shiftId: createId(), at });
    else if (isOverlongShift(openShift, at.getTime())) setOverlongShiftId(openShift.id);
    else await recordClockAction({ op: 'shift.clock_out', shiftId: openShift.id, at });
  });

  const actionLabel = openShift ? 'Clock out' : 'Clock in';
  const stateText = isBusy ? 'Locating…' : describeClockState(openShift, now);
  return (
    <View style={styles.container}>
      <TouchTarget
        label={`${actionLabel}, ${stateText}`}
        aria-busy={isBusy}
        disabled={isInCooldown}
        onPress={() => run()}
        style={styles.button}
      >
        {isBusy ? (
          <ActivityIndicator color={theme.color.accent} />
        ) : (
          <Icon
            name={openShift ? 'stop-circle-outline' : 'time-outline'}
            color={theme.color.accent}
          />
        )}
        <View style={styles.text}>
          <ThemedText font="bodyBold" color="accent">
            {actionLabel}
          </ThemedText>
          <ThemedText font="caption" color="textSecondary">
            {stateText}
          </ThemedText>
        </View>
      </TouchTarget>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      {openShift && openShift.id === overlongShiftId && (
        <FinishTimeSheet shift={openShift} onClose={() => setOverlongShiftId(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: theme.space.sm },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.largeControl,
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.sm,
    borderWidth: 1.5,
    borderColor: theme.color.accent,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.card,
  },
  text: { flexShrink: 1 },
});
