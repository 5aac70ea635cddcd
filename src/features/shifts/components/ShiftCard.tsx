import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeList, cardStyles, ThemedText, TouchTarget } from '../../../components/ui';
import {
  formatCoordinates,
  formatDuration,
  formatShiftDay,
  formatShiftTimes,
  getShiftDurationMs,
} from '../../../domain/shifts';
import type { Shift } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/selectors';
import { theme } from '../../../theme/theme';
import { useShiftBadges } from '../useShiftBadges';

interface ShiftCardProps {
  shift: Shift;
  nowMs: number;
  /** Omits the name and the coordinates, in a list of the signed-in member's own shifts. */
  isOwnList: boolean;
}

function listPositionTexts({ inLat, inLon, outLat, outLon }: Shift): string[] {
  const inText = formatCoordinates(inLat, inLon);
  const outText = formatCoordinates(outLat, outLon);
  return [inText && `In ${inText}`, outText && `Out ${outText}`].filter(
    (text) => text !== undefined,
  );
}

export const ShiftCard = memo(function ShiftCard({ shift, nowMs, isOwnList }: ShiftCardProps) {
  const navigation = useAppNavigation();
  const memberName = useAppSelector((state) => selectMembersById(state).get(shift.memberId)?.name);
  const badges = useShiftBadges(shift, nowMs);

  const dayText = formatShiftDay(shift.inAt);
  const title = isOwnList ? dayText : memberName;
  const subtitle = isOwnList ? formatShiftTimes(shift) : `${dayText} · ${formatShiftTimes(shift)}`;
  const durationText = formatDuration(getShiftDurationMs(shift, nowMs));
  const positionTexts = isOwnList ? [] : listPositionTexts(shift);

  return (
    <TouchTarget
      label={[title, subtitle, durationText, ...badges.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      style={[cardStyles.surface, styles.card]}
    >
      <View style={[styles.row, styles.titleRow]}>
        <ThemedText font="bodyBold">{title}</ThemedText>
        <ThemedText font="bodyBold">{durationText}</ThemedText>
      </View>
      <ThemedText font="small" color="textSecondary">
        {subtitle}
      </ThemedText>
      {positionTexts.length > 0 && (
        <View style={styles.row}>
          {positionTexts.map((text) => (
            <ThemedText key={text} font="caption" color="textSecondary">
              {text}
            </ThemedText>
          ))}
        </View>
      )}
      <BadgeList badges={badges} />
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  card: { gap: theme.space.xs, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.md },
  titleRow: { justifyContent: 'space-between' },
});
