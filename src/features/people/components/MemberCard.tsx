import { PersonCard } from './PersonCard';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Member } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';

export function MemberCard({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const isOwnAccount = useSession().member.id === member.id;
  const roleLabel = ROLE_LABELS[member.role];
  return (
    <PersonCard
      avatar={<MemberAvatar member={member} />}
      title={isOwnAccount ? `${member.name} (you)` : member.name}
      details={member.active ? [roleLabel] : [roleLabel, 'Deactivated']}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );
}
