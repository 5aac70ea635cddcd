import { StyleSheet, View } from 'react-native';

import { LOCATION_KIND_ICONS } from '../../../components/icons';
import { StatusBadge } from '../../../components/nets/StatusBadge';
import {
  Badge,
  BadgeRow,
  cardStyles,
  IconCircle,
  LinkRow,
  RowGroup,
  ThemedText,
  type IconName,
} from '../../../components/ui';
import { formatCount, formatDate } from '../../../domain/format';
import type { NewLocation, PlannedNet } from '../../../domain/import/planImport';
import type { RegisterNet } from '../../../domain/import/types';
import { LOCATION_KIND_LABELS, NET_FLAG_LABELS } from '../../../domain/labels';
import { theme, type ToneName } from '../../../theme/theme';
import { hasFailedInitialTest } from '../describePlan';
import type { MessageItem } from '../previewItems';

const MESSAGE_STYLES: Record<MessageItem['type'], { icon: IconName; tone: ToneName }> = {
  error: { icon: 'warning-outline', tone: 'warning' },
  skipped: { icon: 'remove-circle-outline', tone: 'neutral' },
  site: { icon: 'map-outline', tone: 'success' },
};

export function MessageCard({ item }: { item: MessageItem }) {
  return (
    <View accessible style={[cardStyles.surface, styles.card, styles.messageCard]}>
      <IconCircle {...MESSAGE_STYLES[item.type]} />
      <View style={styles.messageText}>
        <ThemedText font="bodyBold">{item.title}</ThemedText>
        {item.message !== undefined && (
          <ThemedText font="small" color="textSecondary">
            {item.message}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

export function NewLocationCard(props: { location: NewLocation; onPress: () => void }) {
  const { name, kind, siteName, netCount } = props.location;
  const netsText = netCount === 0 ? 'No valid nets, so not created' : formatCount(netCount, 'net');
  return (
    <RowGroup>
      <LinkRow
        title={name}
        subtitle={`${LOCATION_KIND_LABELS[kind]} · ${siteName} · ${netsText}`}
        icon={LOCATION_KIND_ICONS[kind]}
        tone={netCount === 0 ? 'neutral' : 'success'}
        onPress={props.onPress}
      />
    </RowGroup>
  );
}

/** The values that were converted or interpreted, so that the manager can check them. */
function describeValues(net: RegisterNet): string {
  const { meshMm, circumferenceM, depthM, initialTestResultKg, minimumStrengthKg } = net;
  return [
    meshMm && `Mesh ${meshMm} mm`,
    circumferenceM && `Circumference ${circumferenceM} m`,
    depthM && `Depth ${depthM} m`,
    net.initialTestAt && `Tested ${formatDate(net.initialTestAt)}`,
    initialTestResultKg !== undefined && `Result ${initialTestResultKg} kg`,
    minimumStrengthKg && `Minimum ${minimumStrengthKg} kg`,
    net.initialTreatmentAt && `Treated ${formatDate(net.initialTreatmentAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PlannedNetCard({ plannedNet }: { plannedNet: PlannedNet }) {
  const { net, status, location } = plannedNet;
  const valuesText = describeValues(net);
  return (
    <View accessible style={[cardStyles.surface, styles.card]}>
      <BadgeRow>
        <ThemedText font="heading3" style={styles.code}>
          {net.code}
        </ThemedText>
        <StatusBadge status={status} />
        {net.archived && <Badge label="Archived" tone="neutral" icon="archive-outline" />}
        {hasFailedInitialTest(net) && (
          <Badge label={NET_FLAG_LABELS.failed} tone="danger" icon="alert-circle-outline" />
        )}
      </BadgeRow>
      <ThemedText font="small">
        {[net.name, location.name, location.siteName].filter(Boolean).join(' · ')}
      </ThemedText>
      {valuesText !== '' && (
        <ThemedText font="small" color="textSecondary">
          {valuesText}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  messageCard: { flexDirection: 'row', gap: theme.space.md },
  messageText: { flex: 1, justifyContent: 'center', gap: 2 },
  code: { flexGrow: 1, maxWidth: '100%' },
});
