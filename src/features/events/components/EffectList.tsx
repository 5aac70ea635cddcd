import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ui';
import { theme } from '../../../theme/theme';

/** The consequences of a confirmation, as bullet points. */
export function EffectList({ effects }: { effects: readonly string[] }) {
  return effects.map((effect) => (
    <View key={effect} style={styles.row}>
      <ThemedText aria-hidden>•</ThemedText>
      <ThemedText style={styles.text}>{effect}</ThemedText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.sm },
  text: { flex: 1 },
});
