import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from './MemberAvatar';
import type { Member } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { ThemedText } from '../ui';

/** The first row of a RowGroup about a member. */
export function MemberSummary({ member }: { member: Member }) {
  return (
    <View style={styles.row}>
      <MemberAvatar member={member} isLarge />
      <View style={styles.text}>
        <ThemedText role="heading" font="heading3">
          {member.name}
        </ThemedText>
        <ThemedText font="small" color="textSecondary" selectable>
          {member.email}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Text that does not fit beside the avatar goes below it, at the full width.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.lg,
  },
  text: { maxWidth: '100%' },
});
