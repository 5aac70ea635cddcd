import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { Banner, Button, CardList, EmptyView, SectionHeading } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { Invitation } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectSyncFailure } from '../../../store/sync/syncSlice';
import { theme } from '../../../theme/theme';
import { InvitationCard } from '../components/InvitationCard';
import { InviteSheet } from '../components/InviteSheet';
import { MemberCard } from '../components/MemberCard';
import { PendingInvitationSheet } from '../components/PendingInvitationSheet';
import {
  selectActiveMemberCount,
  selectPeopleListItems,
  type PeopleListItem,
} from '../peopleSelectors';

function OfflineBanner() {
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="Invitations need a connection"
        message="Changes to members are saved, and sent when you have signal."
      />
    </View>
  );
}

function NoCrewView() {
  return (
    <EmptyView
      icon="people-outline"
      title="Only you so far"
      message="Invite your divers, workshop staff and drivers by email."
    />
  );
}

export function PeopleScreen() {
  const items = useAppSelector(selectPeopleListItems);
  const activeMemberCount = useAppSelector(selectActiveMemberCount);
  const isOffline = useAppSelector(selectSyncFailure) === 'connection';
  const refreshControl = useSyncRefreshControl();
  const [isInviting, setIsInviting] = useState(false);
  const [openInvitation, setOpenInvitation] = useState<Invitation>();
  const personCount = items.filter(({ kind }) => kind !== 'heading').length;

  const renderItem = ({ item }: { item: PeopleListItem }) => {
    if (item.kind === 'heading') return <SectionHeading title={item.title} />;
    if (item.kind === 'member') return <MemberCard member={item.member} />;
    const { invitation } = item;
    return <InvitationCard invitation={invitation} onPress={() => setOpenInvitation(invitation)} />;
  };

  return (
    <DetailScreenLayout
      title="People"
      subtitle={formatCount(activeMemberCount, 'active member')}
      isScrollable={false}
      footer={
        <Button
          label="Invite someone"
          icon="person-add-outline"
          isLarge
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <CardList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        refreshControl={refreshControl}
        ListHeaderComponent={isOffline ? OfflineBanner : undefined}
        ListFooterComponent={personCount === 1 ? NoCrewView : undefined}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {openInvitation && (
        <PendingInvitationSheet
          invitation={openInvitation}
          onClose={() => setOpenInvitation(undefined)}
        />
      )}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: theme.space.md },
});
