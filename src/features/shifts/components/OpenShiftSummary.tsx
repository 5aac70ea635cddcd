import { StyleSheet } from 'react-native';

import { Card, ThemedText } from '../../../components/ui';
import { formatTime } from '../../../domain/format';
import {
  formatDuration,
  formatShiftDay,
  getShiftDurationMs,
  isClockOutMissed,
} from '../../../domain/shifts';
import type { Shift } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';

// Keeps "16 h 30 min" on one line at 320 dp.
const MAX_DURATION_FONT_SCALE = 1.3;

export function OpenShiftSummary({ shift, nowMs }: { shift: Shift; nowMs: number }) {
  return (
    <Card accessible style={styles.card}>
      <ThemedText font="smallBold" color="accentDark" isCentered>
        You are clocked in
      </ThemedText>
      <ThemedText
        font="display"
        color="accentDark"
        maxFontSizeMultiplier={MAX_DURATION_FONT_SCALE}
        isCentered
      >
        {formatDuration(getShiftDurationMs(shift, nowMs))}
      </ThemedText>
      <ThemedText font="small" color="textSecondary" isCentered>
        Since {formatTime(shift.inAt)} on {formatShiftDay(shift.inAt)}
      </ThemedText>
      {isClockOutMissed(shift, nowMs) && (
        <ThemedText font="smallBold" color="warning" isCentered>
          Forgot to clock out? Do it now and set the time you finished.
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.xs,
    borderColor: theme.color.accentBorder,
    backgroundColor: theme.tone.success.background,
  },
});
