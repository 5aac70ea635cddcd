import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import { theme, type ColorName } from '../../theme/theme';

interface IconButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}

export function IconButton({ label, icon, color = 'textSecondary', onPress }: IconButtonProps) {
  return (
    <TouchTarget label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={theme.color[color]} size={24} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
