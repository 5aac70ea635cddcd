import { StyleSheet, View } from 'react-native';

import { theme } from '../../theme/theme';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: string;
}

/** Decorative: state the figures in text beside it. */
export function ProgressBar({ value, total, color = theme.color.accent }: ProgressBarProps) {
  const percentage = total === 0 ? 0 : (100 * value) / total;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: theme.radius.pill, backgroundColor: theme.color.track },
  fill: { height: '100%', borderRadius: theme.radius.pill },
});
