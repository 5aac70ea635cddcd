import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useServices } from '../../../components/hooks/useServices';
import { MemberSummary } from '../../../components/members/MemberSummary';
import { NotificationToggle } from '../../../components/NotificationToggle';
import { SignOutButton } from '../../../components/SignOutButton';
import { KeyValueRow, LinkRow, RowGroup, SectionHeading } from '../../../components/ui';
import { ROLE_LABELS } from '../../../domain/labels';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectOrganisation } from '../../../store/selectors';
import { EditNameSheet } from '../components/EditNameSheet';
import { SyncSection } from '../components/SyncSection';

export function SettingsScreen() {
  const { appVersion } = useServices();
  const { member } = useSession();
  const organisation = useAppSelector(selectOrganisation);
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <DetailScreenLayout title="Settings">
      <RowGroup>
        <MemberSummary member={member} />
        <KeyValueRow label="Role" value={ROLE_LABELS[member.role]} />
        <KeyValueRow label="Organisation" value={organisation?.name} />
        <LinkRow title="Edit name" onPress={() => setIsEditingName(true)} />
      </RowGroup>
      <SyncSection />
      <SectionHeading title="This phone" />
      <RowGroup>
        <NotificationToggle />
        <KeyValueRow label="Netloft version" value={appVersion} />
      </RowGroup>
      <SignOutButton variant="dangerSecondary" />
      {isEditingName && <EditNameSheet onClose={() => setIsEditingName(false)} />}
    </DetailScreenLayout>
  );
}
