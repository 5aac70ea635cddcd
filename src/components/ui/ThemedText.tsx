import { Text, type TextProps } from 'react-native';

import { theme, type ColorName, type FontName } from '../../theme/theme';

interface ThemedTextProps extends TextProps {
  font?: FontName;
  color?: ColorName;
  isCentered?: boolean;
}

export const MAX_FONT_SCALE = 2;
/** A header never scrolls away, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export function ThemedText({
  font = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        theme.font[font],
        { color: theme.color[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
