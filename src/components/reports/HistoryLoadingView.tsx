import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSyncing, selectSyncFailure } from '../../store/sync/syncSlice';
import { requestSync } from '../../store/sync/syncThunks';
import { SYNC_FAILURE_TITLES } from '../syncFailureTitles';
import { ErrorView, LoadingView } from '../ui';

/** Replaces a report until the whole history is loaded. An unreadable history needs a sync. */
export function HistoryLoadingView() {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectSyncFailure);
  const isSyncing = useAppSelector(selectIsSyncing);
  if (!failure || isSyncing) return <LoadingView message="Loading history…" />;
  return (
    <ErrorView
      title={SYNC_FAILURE_TITLES[failure]}
      message="A report needs the whole history, and this phone has to download it again."
      actions={[{ label: 'Try again', onPress: () => void dispatch(requestSync()) }]}
    />
  );
}
