import { StyleSheet, View } from 'react-native';

import type { Member } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { ThemedText } from '../ui';

/** The first letters of the first and the last word. */
function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Decorative: show the name beside it. */
export function MemberAvatar({ member, isLarge = false }: { member: Member; isLarge?: boolean }) {
  const { foreground, background } = theme.tone[member.active ? 'success' : 'neutral'];
  const diameter = isLarge ? 56 : 40;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: background }]}
    >
      <ThemedText
        font={isLarge ? 'heading2' : 'smallBold'}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {getInitials(member.name)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
});
