import { StyleSheet } from 'react-native';

import { STATUS_STYLES } from '../../../components/icons';
import { Badge, TouchTarget } from '../../../components/ui';
import { STATUS_LABELS } from '../../../domain/labels';
import type { NetStatus } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';

interface StatusCountButtonProps {
  status: NetStatus;
  count: number;
  /** The site or location whose nets are counted. */
  scopeName: string;
  /** Tints the whole touch target, where otherwise only the badge inside it shows. */
  isTile?: boolean;
  onPress: (status: NetStatus) => void;
}

export function StatusCountButton(props: StatusCountButtonProps) {
  const { status, count, scopeName, isTile = false, onPress } = props;
  const label = `${STATUS_LABELS[status]} ${count}`;
  const backgroundColor = theme.tone[STATUS_STYLES[status].tone].background;
  return (
    <TouchTarget
      label={`${label} at ${scopeName}`}
      onPress={() => onPress(status)}
      style={[styles.button, isTile && [styles.tile, { backgroundColor }]]}
    >
      <Badge label={label} {...STATUS_STYLES[status]} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%', paddingVertical: theme.space.xs },
  tile: { flexGrow: 1, alignItems: 'center', borderRadius: theme.radius.card },
});
