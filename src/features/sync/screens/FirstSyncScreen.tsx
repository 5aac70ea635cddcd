import { BrandedScreenLayout } from '../../../components/BrandedScreenLayout';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { SignOutButton } from '../../../components/SignOutButton';
import { SYNC_FAILURE_TITLES } from '../../../components/syncFailureTitles';
import { Banner, Button, LoadingView, ThemedText } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectIsSyncing,
  selectPulledRecordCount,
  selectSyncFailure,
  type SyncFailure,
} from '../../../store/sync/syncSlice';
import { requestSync } from '../../../store/sync/syncThunks';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  connection: 'This first download needs signal or Wi-Fi. It continues when you are connected.',
  server: 'Try again in a few minutes. If it keeps failing, tell your site manager.',
  storage: 'Free up some space on this phone, then try again.',
};

function describeProgress(recordCount: number): string {
  return recordCount === 0 ? 'Downloading…' : `${formatCount(recordCount, 'record')} downloaded`;
}

export function FirstSyncScreen() {
  const dispatch = useAppDispatch();
  const recordCount = useAppSelector(selectPulledRecordCount);
  const failure = useAppSelector(selectSyncFailure);
  const isSyncing = useAppSelector(selectIsSyncing);
  const retry = useAsyncAction(() => dispatch(requestSync()));

  return (
    <BrandedScreenLayout>
      <ThemedText role="heading" font="heading2" isCentered>
        Getting your farm ready
      </ThemedText>
      {failure && !isSyncing ? (
        <>
          <Banner
            tone="danger"
            title={SYNC_FAILURE_TITLES[failure]}
            message={FAILURE_MESSAGES[failure]}
          />
          <Button label="Try again" isLarge onPress={retry.run} />
        </>
      ) : (
        <>
          <ThemedText color="textSecondary" isCentered>
            Netloft keeps a copy of your nets on this phone, so you can work without signal.
          </ThemedText>
          <LoadingView message={describeProgress(recordCount)} />
        </>
      )}
      <SignOutButton variant="text" />
    </BrandedScreenLayout>
  );
}
