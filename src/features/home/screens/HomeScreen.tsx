import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../../components/hooks/useNow';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { NoNetsView } from '../../../components/nets/NoNetsView';
import { ClockButton } from '../../../components/shifts/ClockButton';
import { Button, Card, ScreenLayout, TwoColumnGrid } from '../../../components/ui';
import { getDayNumber, type NetFlag } from '../../../domain/dueDates';
import { getFarmOverview } from '../../../domain/farmOverview';
import { zNetStatus } from '../../../generated/zod.gen';
import type { TabScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectLocationsById, selectNetsById, selectOrganisation } from '../../../store/selectors';
import { theme } from '../../../theme/theme';
import { DeployedSummaryCard } from '../components/DeployedSummaryCard';
import { FlaggedNetsSection } from '../components/FlaggedNetsSection';
import { MyTasksSection } from '../components/MyTasksSection';
import { NotSentBanner } from '../components/NotSentBanner';
import { StatusCountBar } from '../components/StatusCountBar';
import { SyncIndicator } from '../components/SyncIndicator';

const FLAGS: NetFlag[] = ['failed', 'overdue', 'due_soon'];

function getGreeting(now: Date, fullName: string): string {
  const [firstName = fullName] = fullName.split(' ');
  const hour = now.getHours();
  if (hour >= 4 && hour < 12) return `Good morning, ${firstName}`;
  return hour >= 12 && hour < 18 ? `Good afternoon, ${firstName}` : `Good evening, ${firstName}`;
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { member } = useSession();
  const organisation = useAppSelector(selectOrganisation);
  const nets = useAppSelector(selectNetsById);
  const locations = useAppSelector(selectLocationsById);
  const refreshControl = useSyncRefreshControl();
  const now = useNow();
  const todayNumber = getDayNumber(now);
  const { netCount, statusCounts, flaggedNets } = useMemo(
    () => getFarmOverview(nets, locations, todayNumber),
    [nets, locations, todayNumber],
  );

  return (
    <ScreenLayout
      title={getGreeting(now, member.name)}
      subtitle={organisation?.name}
      refreshControl={refreshControl}
    >
      <SyncIndicator />
      <NotSentBanner />
      {netCount > 0 && (
        <DeployedSummaryCard deployedCount={statusCounts.deployed} netCount={netCount} />
      )}
      <TwoColumnGrid>
        <Button
          label="Scan"
          icon="radio-outline"
          isLarge
          onPress={() => navigation.navigate('Scan')}
          style={styles.scanButton}
        />
        <ClockButton />
      </TwoColumnGrid>
      {netCount === 0 ? (
        <NoNetsView
          onAdd={() => navigation.navigate('NetForm')}
          onImport={() => navigation.navigate('Import')}
        />
      ) : (
        <>
          <Card style={styles.statusCard}>
            {zNetStatus.options.map((status) => (
              <StatusCountBar
                key={status}
                status={status}
                count={statusCounts[status]}
                netCount={netCount}
              />
            ))}
          </Card>
          {FLAGS.map((flag) => (
            <FlaggedNetsSection
              key={flag}
              flag={flag}
              {...flaggedNets[flag]}
              todayNumber={todayNumber}
            />
          ))}
          <MyTasksSection />
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  scanButton: { flexGrow: 1 },
  statusCard: { gap: 0, paddingVertical: theme.space.sm },
});
