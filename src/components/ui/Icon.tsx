import Ionicons from '@expo/vector-icons/Ionicons';

import { theme } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

export const ICON_FONT = Ionicons.font;

/** Decorative: the text or the control around an icon carries its meaning. */
export function Icon({
  name,
  color = theme.color.textSecondary,
  size = theme.size.icon,
}: IconProps) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
