import { useState } from 'react';

import { useAsyncAction } from './hooks/useAsyncAction';
import { Banner, Button, ConfirmationSheet, ThemedText } from './ui';
import { formatCount } from '../domain/format';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectNotSentCount } from '../store/outbox/notSentSelectors';
import { selectPendingCount } from '../store/outbox/outboxSlice';
import { signOut } from '../store/session/sessionThunks';
import { selectMyOpenShift } from '../store/shifts/shiftSelectors';
import { selectSyncFailure } from '../store/sync/syncSlice';

/** Warns first of unsent work, of an open shift, and when signing in again would not be possible. */
export function SignOutButton({ variant }: { variant: 'text' | 'dangerSecondary' }) {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(
    (state) => selectPendingCount(state) + selectNotSentCount(state),
  );
  const isClockedIn = useAppSelector(selectMyOpenShift) !== undefined;
  const isOffline = useAppSelector(selectSyncFailure) === 'connection';
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isBusy, errorMessage } = useAsyncAction(() => dispatch(signOut()));
  const needsWarning = unsentCount > 0 || isClockedIn || isOffline;

  return (
    <>
      {errorMessage !== undefined && !isConfirming && (
        <Banner tone="danger" message={errorMessage} />
      )}
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant={variant}
        isBusy={isBusy}
        onPress={needsWarning ? () => setIsConfirming(true) : run}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out?"
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isDestructive
          isBusy={isBusy}
          errorMessage={errorMessage}
          onConfirm={run}
          onClose={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Banner
              tone="warning"
              title={`${formatCount(unsentCount, 'change has', 'changes have')} not been sent`}
              message="Your team cannot see this work yet. It stays on this phone for your next sign-in."
            />
          )}
          {isClockedIn && (
            <Banner
              tone="warning"
              title="You are still clocked in"
              message="Signing out does not end your shift."
            />
          )}
          <ThemedText color="textSecondary">
            You will need a connection to sign in again.
          </ThemedText>
        </ConfirmationSheet>
      )}
    </>
  );
}
