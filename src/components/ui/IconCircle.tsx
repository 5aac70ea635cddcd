import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { theme, type ToneName } from '../../theme/theme';

interface IconCircleProps {
  icon: IconName;
  tone?: ToneName;
  diameter?: number;
}

export function IconCircle({ icon, tone = 'success', diameter = 40 }: IconCircleProps) {
  const { foreground, background } = theme.tone[tone];
  return (
    <View
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: background }]}
    >
      <Icon name={icon} color={foreground} size={diameter / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
});
