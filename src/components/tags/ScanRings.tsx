import { StyleSheet, View } from 'react-native';

import { theme, type ToneName } from '../../theme/theme';
import { Icon, type IconName } from '../ui';

/** How much smaller each circle is than the one around it, as a share of `diameter`. */
const RING_STEP = 0.18;

interface ScanRingsProps {
  icon: IconName;
  tone: ToneName;
  diameter: number;
  ringCount: number;
  /** Tints the rings, which are otherwise outlines. */
  isFilled: boolean;
}

/** An icon on a disc inside concentric rings. Decorative. */
export function ScanRings({ icon, tone, diameter, ringCount, isFilled }: ScanRingsProps) {
  const color = theme.tone[tone].foreground;
  const getDiameter = (ringIndex: number) => diameter * (1 - ringIndex * RING_STEP);
  const discDiameter = getDiameter(ringCount);
  const ringStyle = isFilled
    ? [styles.filledRing, { backgroundColor: color }]
    : [styles.outlinedRing, { borderColor: color }];
  return (
    <View aria-hidden style={[styles.circle, { width: diameter }]}>
      {Array.from({ length: ringCount }, (_, ringIndex) => (
        <View
          key={ringIndex}
          style={[styles.circle, ringStyle, { width: getDiameter(ringIndex) }]}
        />
      ))}
      <View style={[styles.circle, { width: discDiameter, backgroundColor: color }]}>
        <Icon name={icon} color={theme.color.onAccent} size={discDiameter / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
  },
  filledRing: { position: 'absolute', opacity: 0.1 },
  outlinedRing: { position: 'absolute', borderWidth: 1.5, opacity: 0.2 },
});
