import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles, Icon, ThemedText, TouchTarget } from '../../../components/ui';
import { theme } from '../../../theme/theme';

interface PersonCardProps {
  avatar: ReactNode;
  title: string;
  details: readonly string[];
  onPress: () => void;
}

export function PersonCard({ avatar, title, details, onPress }: PersonCardProps) {
  return (
    <TouchTarget
      label={[title, ...details].join(', ')}
      onPress={onPress}
      style={[cardStyles.surface, cardStyles.content, styles.card]}
    >
      {avatar}
      <View style={styles.text}>
        <ThemedText font="bodyBold">{title}</ThemedText>
        <ThemedText font="small" color="textSecondary">
          {details.join('\n')}
        </ThemedText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.space.md },
  text: { flex: 1 },
});
