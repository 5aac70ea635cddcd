import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSyncing, selectSyncFailure } from '../../store/sync/syncSlice';
import { requestSync } from '../../store/sync/syncThunks';
import { SYNC_FAILURE_TITLES } from '../syncFailureTitles';
import { ErrorView, LoadingView } from '../ui';

/** Shown until the whole history is loaded. An unreadable history needs a sync. */
export function HistoryLoadingView() {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectSyncFailure);
  const isSyncing = useAppSelector(selectIsSyncing);
  if (!failure || isSyncing) return <LoadingView message="Loading history…" />;
  return (
    <ErrorView
      title={SYNC_FAILURE_TITLES[failure]}
      message="This phone has to download the history again. You can still record work."
      actions={[{ label: 'Try again', onPress: () => void dispatch(requestSync()) }]}
    />
  );
}
