import { useCallback } from 'react';

import { NetCard } from '../../../components/nets/NetCard';
import { SectionHeading } from '../../../components/ui';
import type { NetFlag } from '../../../domain/dueDates';
import type { FlaggedNets } from '../../../domain/farmOverview';
import { NET_FLAG_LABELS } from '../../../domain/labels';
import type { Net } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';

interface FlaggedNetsSectionProps extends FlaggedNets {
  flag: NetFlag;
  todayNumber: number;
}

export function FlaggedNetsSection({
  flag,
  count,
  urgentNets,
  todayNumber,
}: FlaggedNetsSectionProps) {
  const navigation = useAppNavigation();
  const openProfile = useCallback(
    (net: Net) => navigation.navigate('NetProfile', { netId: net.id }),
    [navigation],
  );
  if (count === 0) return null;

  const openList = () =>
    navigation.popTo('Tabs', { screen: 'NetList', params: { filter: { flag } } });
  return (
    <>
      <SectionHeading
        title={`${NET_FLAG_LABELS[flag]} (${count})`}
        action={{ label: 'See all', onPress: openList }}
      />
      {urgentNets.map((net) => (
        <NetCard key={net.id} net={net} todayNumber={todayNumber} onPress={openProfile} />
      ))}
    </>
  );
}
