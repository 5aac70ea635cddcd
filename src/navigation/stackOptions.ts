import type { StackNavigationOptions } from '@react-navigation/stack';

import { theme } from '../theme/theme';

/** Each screen draws its own header, through ScreenLayout. */
export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1, backgroundColor: theme.color.background },
};
