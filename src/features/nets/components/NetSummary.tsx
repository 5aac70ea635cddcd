import { StyleSheet, View } from 'react-native';

import { STATUS_STYLES } from '../../../components/icons';
import { useNetLocation } from '../../../components/nets/useNetLocation';
import { Card, IconCircle, ThemedText } from '../../../components/ui';
import { STATUS_LABELS } from '../../../domain/labels';
import type { Net } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';

/** The status and location, large enough to read at arm's length. */
export function NetSummary({ net }: { net: Net }) {
  const { locationText } = useNetLocation(net);
  const { icon, tone } = STATUS_STYLES[net.status];
  return (
    <Card accessible style={styles.card}>
      <IconCircle icon={icon} tone={tone} diameter={theme.size.largeControl} />
      <View style={styles.text}>
        <ThemedText font="heading2" style={{ color: theme.tone[tone].foreground }}>
          {STATUS_LABELS[net.status]}
        </ThemedText>
        <ThemedText>{locationText}</ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
