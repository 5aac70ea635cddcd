import { NavigationContainer } from '@react-navigation/native';

import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { useAsyncAction } from '../components/hooks/useAsyncAction';
import { ErrorView, ScreenLayout } from '../components/ui';
import { AlertHandler } from '../features/alerts/components/AlertHandler';
import { ConflictNotice } from '../features/sync/components/ConflictNotice';
import { FirstSyncScreen } from '../features/sync/screens/FirstSyncScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCurrentMember } from '../store/selectors';
import { restoreSession } from '../store/session/sessionThunks';

function RestoreFailedScreen() {
  const dispatch = useAppDispatch();
  const restore = useAsyncAction(() => dispatch(restoreSession()));
  return (
    <ScreenLayout title="Netloft">
      <ErrorView
        title="Cannot open your data"
        message="This phone's storage could not be read. Nothing has been deleted. Check that the phone has free space."
        actions={[{ label: 'Try again', onPress: restore.run }]}
      />
    </ScreenLayout>
  );
}

/** The session's state selects what is shown. */
export function RootNavigator() {
  const status = useAppSelector((state) => state.session.status);
  const hasMemberRecord = useAppSelector((state) => selectCurrentMember(state) !== undefined);

  if (status === 'restoring') return null;
  if (status === 'restore_failed') return <RestoreFailedScreen />;
  if (status !== 'signed_in') {
    return (
      <NavigationContainer key="signedOut">
        <SignedOutStack needsOrganisation={status === 'needs_organisation'} />
      </NavigationContainer>
    );
  }
  if (!hasMemberRecord) return <FirstSyncScreen />;
  return (
    <NavigationContainer key="signedIn">
      <SignedInStack />
      <ConflictNotice />
      <AlertHandler />
    </NavigationContainer>
  );
}
