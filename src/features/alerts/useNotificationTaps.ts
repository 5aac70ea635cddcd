import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useGetNow } from '../../components/hooks/useNow';
import { useServices } from '../../components/hooks/useServices';
import { getDayNumber, hasFlag } from '../../domain/dueDates';
import type { AlertKind } from '../../generated/zod.gen';
import type { SignedInParamList } from '../../navigation/routes';
import type { RootState } from '../../store/rootReducer';
import { selectNets } from '../../store/selectors';

function createTabAction(params: SignedInParamList['Tabs']): NavigationAction {
  return StackActions.popTo('Tabs', params);
}

function getNavigationAction(kind: AlertKind, state: RootState, now: Date): NavigationAction {
  switch (kind) {
    case 'due_summary': {
      const todayNumber = getDayNumber(now);
      const hasOverdueNet = selectNets(state).some((net) => hasFlag(net, 'overdue', todayNumber));
      const flag = hasOverdueNet ? 'overdue' : 'due_soon';
      return createTabAction({ screen: 'NetList', params: { filter: { flag } } });
    }
    case 'test_failed':
      return createTabAction({ screen: 'NetList', params: { filter: { flag: 'failed' } } });
    case 'task_assigned':
      return createTabAction({ screen: 'TaskList' });
    case 'event_not_applied':
      // A new screen, because a log that is already open keeps its own filters.
      return StackActions.push('ActivityLog', { isNotAppliedOnly: true });
  }
}

/** Opens the list that a tapped notification is about. */
export function useNotificationTaps(): void {
  const { pushGateway } = useServices();
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const getNow = useGetNow();

  useEffect(
    () =>
      pushGateway.onReceive(({ isOpened, kind, memberId }) => {
        const state = store.getState();
        if (isOpened && kind && memberId === state.session.memberId) {
          navigation.dispatch(getNavigationAction(kind, state, getNow()));
        }
      }),
    [pushGateway, navigation, store, getNow],
  );
}
