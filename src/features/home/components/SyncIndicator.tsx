import { formatDistanceStrict } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../components/hooks/useNow';
import { SYNC_FAILURE_TITLES } from '../../../components/syncFailureTitles';
import { Badge, Icon, ThemedText, TouchTarget } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { selectSyncTime } from '../../../store/cache/cacheSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectPendingCount } from '../../../store/outbox/outboxSlice';
import { selectSyncFailure } from '../../../store/sync/syncSlice';
import { theme } from '../../../theme/theme';

function describeLastSync(serverTimeMs: number | undefined, now: Date): string {
  if (serverTimeMs === undefined) return 'Not synced yet';
  if (now.getTime() - serverTimeMs < millisecondsInMinute) return 'Synced just now';
  return `Synced ${formatDistanceStrict(serverTimeMs, now, { addSuffix: true })}`;
}

export function SyncIndicator() {
  const navigation = useAppNavigation();
  const failure = useAppSelector(selectSyncFailure);
  const pendingCount = useAppSelector(selectPendingCount);
  const lastSyncText = describeLastSync(useAppSelector(selectSyncTime)?.serverTimeMs, useNow());
  const failureText = failure && SYNC_FAILURE_TITLES[failure];
  const pendingText = pendingCount > 0 ? `Pending ${pendingCount}` : undefined;

  return (
    <TouchTarget
      label={[failureText, lastSyncText, pendingText].filter(Boolean).join(', ')}
      accessibilityHint="Opens Settings"
      onPress={() => navigation.navigate('Settings')}
      style={styles.row}
    >
      <Icon
        name={failure ? 'cloud-offline-outline' : 'cloud-done-outline'}
        color={failure ? theme.color.warning : theme.color.accent}
      />
      <View style={styles.text}>
        {failureText !== undefined && (
          <ThemedText font="smallBold" color="warning">
            {failureText}
          </ThemedText>
        )}
        <ThemedText font="small" color="textSecondary">
          {lastSyncText}
        </ThemedText>
      </View>
      {pendingText !== undefined && (
        <Badge label={pendingText} tone="warning" icon="cloud-upload-outline" />
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: theme.space.sm,
    marginTop: -theme.space.sm,
    marginBottom: -theme.space.xs,
  },
  text: { flexGrow: 1, maxWidth: '85%' },
});
