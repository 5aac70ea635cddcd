import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { Button, SegmentedTabs, type HeaderAction, type Option } from '../../../components/ui';
import type { QuickAction } from '../../../domain/transitions';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectNet } from '../../../store/selectors';
import { NetActionBar } from '../components/NetActionBar';
import { NetDetails } from '../components/NetDetails';
import { NetFlagBanners } from '../components/NetFlagBanners';
import { NetNotFoundView } from '../components/NetNotFoundView';
import { NetOperationSheet } from '../components/NetOperationSheet';
import { NetSummary } from '../components/NetSummary';
import { NetTimeline } from '../components/NetTimeline';
import { QuickActionSheet } from '../components/QuickActionSheet';

type Segment = 'details' | 'timeline';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'details', label: 'Details' },
  { value: 'timeline', label: 'Timeline' },
];

export function NetProfileScreen({ route, navigation }: ScreenProps<'NetProfile'>) {
  const { netId } = route.params;
  const { isManager } = useSession();
  const net = useAppSelector((state) => selectNet(state, netId));
  const refreshControl = useSyncRefreshControl();
  const [segment, setSegment] = useState<Segment>('details');
  const [quickAction, setQuickAction] = useState<QuickAction>();
  const [isRestoring, setIsRestoring] = useState(false);
  if (!net) return <NetNotFoundView />;

  const editAction: HeaderAction = {
    label: 'Edit',
    icon: 'create-outline',
    onPress: () => navigation.navigate('NetForm', { netId }),
  };
  const overview = (
    <>
      <NetSummary net={net} />
      <NetFlagBanners net={net} />
      <SegmentedTabs options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
    </>
  );
  const restoreButton = isManager && (
    <Button
      label="Restore net"
      icon="arrow-undo-outline"
      isLarge
      onPress={() => setIsRestoring(true)}
    />
  );

  return (
    <DetailScreenLayout
      title={net.code}
      subtitle={net.name}
      headerActions={isManager && !net.archived ? [editAction] : []}
      footer={
        net.archived ? restoreButton : <NetActionBar net={net} onQuickAction={setQuickAction} />
      }
      isScrollable={segment === 'details'}
      refreshControl={refreshControl}
    >
      {segment === 'details' ? (
        <>
          {overview}
          <NetDetails net={net} />
        </>
      ) : (
        <NetTimeline netId={netId} header={overview} refreshControl={refreshControl} />
      )}
      {quickAction && (
        <QuickActionSheet
          net={net}
          action={quickAction}
          onClose={() => setQuickAction(undefined)}
        />
      )}
      {isRestoring && (
        <NetOperationSheet net={net} op="net.restore" onClose={() => setIsRestoring(false)} />
      )}
    </DetailScreenLayout>
  );
}
