import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_STYLES } from '../../../components/icons';
import { Icon, IconCircle, ProgressBar, ThemedText, TouchTarget } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { STATUS_LABELS } from '../../../domain/labels';
import type { NetStatus } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { theme } from '../../../theme/theme';

interface StatusCountBarProps {
  status: NetStatus;
  count: number;
  netCount: number;
}

export const StatusCountBar = memo(function StatusCountBar({
  status,
  count,
  netCount,
}: StatusCountBarProps) {
  const navigation = useAppNavigation();
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <TouchTarget
      label={`${STATUS_LABELS[status]}, ${formatCount(count, 'net')}`}
      onPress={() =>
        navigation.popTo('Tabs', { screen: 'NetList', params: { filter: { status } } })
      }
      style={styles.row}
    >
      <IconCircle icon={icon} tone={tone} diameter={36} />
      <View style={styles.bar}>
        <View style={styles.figures}>
          <ThemedText>{STATUS_LABELS[status]}</ThemedText>
          <ThemedText font="bodyBold">{count}</ThemedText>
        </View>
        <ProgressBar value={count} total={netCount} color={theme.tone[tone].foreground} />
      </View>
      <Icon name="chevron-forward" size={18} />
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  bar: { flex: 1, gap: 2, paddingVertical: theme.space.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
