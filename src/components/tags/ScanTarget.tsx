import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScanRings } from './ScanRings';
import { useSessionDisplay } from './useSessionDisplay';
import type { TagSession } from './useTagSession';
import { theme } from '../../theme/theme';
import { cardStyles, ThemedText, TouchTarget } from '../ui';

const COMPACT_DIAMETER = 56;
const MAX_DIAMETER = 264;
const MIN_DIAMETER = 128;
/** The height of everything else on a screen with a large target. */
const RESERVED_HEIGHT = 580;

interface ScanTargetProps {
  session: TagSession;
  /** A single row, which leaves room for a list or the keyboard. */
  isCompact?: boolean;
}

/** Shows what the reader is doing, and starts a read when tapped. */
export function ScanTarget({ session, isCompact = false }: ScanTargetProps) {
  const { height } = useWindowDimensions();
  const { title, instruction, icon, tone } = useSessionDisplay(session.status);
  const largeDiameter = Math.min(Math.max(height - RESERVED_HEIGHT, MIN_DIAMETER), MAX_DIAMETER);
  const style = [cardStyles.surface, isCompact ? styles.compact : styles.large];

  const content = (
    <>
      <ScanRings
        icon={icon}
        tone={tone}
        diameter={isCompact ? COMPACT_DIAMETER : largeDiameter}
        ringCount={isCompact ? 1 : 3}
        isFilled={session.status === 'reading'}
      />
      <View aria-live="polite" style={isCompact ? styles.compactText : styles.largeText}>
        <ThemedText font={isCompact ? 'bodyBold' : 'heading2'} isCentered={!isCompact}>
          {title}
        </ThemedText>
        <ThemedText font="small" color="textSecondary" isCentered={!isCompact}>
          {instruction}
        </ThemedText>
      </View>
    </>
  );

  if (session.status === 'unsupported') return <View style={style}>{content}</View>;
  return (
    <TouchTarget label={`${title}. ${instruction}`} onPress={session.startReading} style={style}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  large: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.lg,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.lg,
  },
  largeText: { alignSelf: 'stretch', gap: theme.space.xs },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    padding: theme.space.md,
  },
  compactText: { flex: 1 },
});
