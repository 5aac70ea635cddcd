import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useNow } from '../../../components/hooks/useNow';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import {
  Banner,
  Button,
  CardList,
  EmptyView,
  IconCircle,
  SectionHeading,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { describeInvitationExpiry, isInvitationExpired } from '../../../domain/invitations';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Invitation, Member } from '../../../generated/zod.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectSyncFailure } from '../../../store/sync/syncSlice';
import { theme } from '../../../theme/theme';
import { InviteSheet } from '../components/InviteSheet';
import { PendingInvitationSheet } from '../components/PendingInvitationSheet';
import { PersonCard } from '../components/PersonCard';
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

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const session = useSession();
  const items = useAppSelector(selectPeopleListItems);
  const activeMemberCount = useAppSelector(selectActiveMemberCount);
  const isOffline = useAppSelector(selectSyncFailure) === 'connection';
  const now = useNow();
  const refreshControl = useSyncRefreshControl();
  const [isInviting, setIsInviting] = useState(false);
  const [openInvitation, setOpenInvitation] = useState<Invitation>();
  const personCount = items.filter(({ kind }) => kind !== 'heading').length;

  const renderInvitation = (invitation: Invitation) => (
    <PersonCard
      avatar={
        <IconCircle
          icon="mail-outline"
          tone={isInvitationExpired(invitation, now) ? 'danger' : 'warning'}
        />
      }
      title={invitation.email}
      details={[ROLE_LABELS[invitation.role], describeInvitationExpiry(invitation, now)]}
      onPress={() => setOpenInvitation(invitation)}
    />
  );

  const renderMember = (member: Member) => (
    <PersonCard
      avatar={<MemberAvatar member={member} />}
      title={member.id === session.member.id ? `${member.name} (you)` : member.name}
      details={[ROLE_LABELS[member.role], ...(member.active ? [] : ['Deactivated'])]}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );

  const renderItem = ({ item }: { item: PeopleListItem }) => {
    if (item.kind === 'heading') return <SectionHeading title={item.title} />;
    return item.kind === 'member' ? renderMember(item.member) : renderInvitation(item.invitation);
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
  banner: { paddingTop: theme.space.lg },
});
