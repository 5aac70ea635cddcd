import { PersonCard } from './PersonCard';
import { useNow } from '../../../components/hooks/useNow';
import { IconCircle } from '../../../components/ui';
import { describeInvitationExpiry, isInvitationExpired } from '../../../domain/invitations';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Invitation } from '../../../generated/zod.gen';

interface InvitationCardProps {
  invitation: Invitation;
  onPress: () => void;
}

export function InvitationCard({ invitation, onPress }: InvitationCardProps) {
  const now = useNow();
  const tone = isInvitationExpired(invitation, now) ? 'danger' : 'warning';
  return (
    <PersonCard
      avatar={<IconCircle icon="mail-outline" tone={tone} />}
      title={invitation.email}
      details={[ROLE_LABELS[invitation.role], describeInvitationExpiry(invitation, now)]}
      onPress={onPress}
    />
  );
}
