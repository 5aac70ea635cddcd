import { useState } from 'react';

import { PendingSheet } from './PendingSheet';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { SYNC_FAILURE_TITLES } from '../../../components/syncFailureTitles';
import {
  Banner,
  Button,
  KeyValueRow,
  LinkRow,
  RowGroup,
  SectionHeading,
  useToast,
} from '../../../components/ui';
import { formatCount, formatDateTime } from '../../../domain/format';
import { useAppNavigation } from '../../../navigation/routes';
import { selectSyncTime } from '../../../store/cache/cacheSlice';
import type { AppThunk } from '../../../store/createStore';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNotSentCount } from '../../../store/outbox/notSentSelectors';
import { selectPendingCount } from '../../../store/outbox/outboxSlice';
import { selectSyncFailure, type SyncFailure } from '../../../store/sync/syncSlice';
import { requestSync } from '../../../store/sync/syncThunks';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  connection: 'Your work is saved on this phone, and is sent when you have signal.',
  server: 'Your work is saved on this phone, and is sent when the server is back.',
  storage: 'Free up some space on this phone, then tap Sync now.',
};

/** Resolves to the cycle's failure, if it had one. */
function runSync(): AppThunk<Promise<SyncFailure | undefined>> {
  return async (dispatch, getState) => {
    await dispatch(requestSync());
    return selectSyncFailure(getState());
  };
}

export function SyncSection() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const syncTime = useAppSelector(selectSyncTime);
  const failure = useAppSelector(selectSyncFailure);
  const pendingCount = useAppSelector(selectPendingCount);
  const notSentCount = useAppSelector(selectNotSentCount);
  const [isPendingSheetOpen, setIsPendingSheetOpen] = useState(false);
  const sync = useAsyncAction(async () => {
    if ((await dispatch(runSync())) === undefined) showToast('Synced');
  });

  return (
    <>
      <SectionHeading title="Sync" />
      {failure && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={SYNC_FAILURE_TITLES[failure]}
          message={FAILURE_MESSAGES[failure]}
        />
      )}
      <RowGroup>
        <KeyValueRow
          label="Last sync"
          value={syncTime ? formatDateTime(syncTime.serverTimeMs) : 'Not yet'}
        />
        <LinkRow
          title="Pending"
          subtitle={
            pendingCount === 0
              ? 'Nothing waiting'
              : `${formatCount(pendingCount, 'change')} waiting`
          }
          icon="cloud-upload-outline"
          tone={pendingCount === 0 ? 'neutral' : 'warning'}
          onPress={() => setIsPendingSheetOpen(true)}
        />
        <LinkRow
          title="Not sent"
          subtitle={
            notSentCount === 0
              ? 'Nothing to review'
              : `${formatCount(notSentCount, 'change')} to review`
          }
          icon="alert-circle-outline"
          tone={notSentCount === 0 ? 'neutral' : 'danger'}
          onPress={() => navigation.navigate('NotSent')}
        />
      </RowGroup>
      <Button
        label="Sync now"
        icon="sync-outline"
        variant="secondary"
        isBusy={sync.isBusy}
        onPress={sync.run}
      />
      {isPendingSheetOpen && <PendingSheet onClose={() => setIsPendingSheetOpen(false)} />}
    </>
  );
}
