import { RefreshControl } from 'react-native';

import { useAsyncAction } from './useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { requestSync } from '../../store/sync/syncThunks';
import { theme } from '../../theme/theme';

/** Pull-to-refresh, for the `refreshControl` of a ScreenLayout or a CardList. */
export function useSyncRefreshControl() {
  const dispatch = useAppDispatch();
  const { run, isBusy } = useAsyncAction(() => dispatch(requestSync()));
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={run}
      colors={[theme.color.accent]}
      tintColor={theme.color.accent}
    />
  );
}
