import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAndroidBack } from '../../components/hooks/useAndroidBack';
import type { Net } from '../../generated/zod.gen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  netsDeselected,
  netsSelected,
  selectionCleared,
  selectSelectedNetIds,
} from '../../store/selection/selectionSlice';

/** The Net list's multi-select mode, over the selection that it shares with Scan many. */
export function useNetSelection() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isActive, setIsActive] = useState(false);
  const netIds = useAppSelector(selectSelectedNetIds);
  const selectedIds = useMemo(() => new Set(netIds), [netIds]);

  // A finished bulk action empties the selection, which ends the mode on the way back.
  useEffect(() => {
    if (selectedIds.size > 0) return undefined;
    return navigation.addListener('focus', () => setIsActive(false));
  }, [navigation, selectedIds]);

  const startSelection = useCallback(
    (firstNet?: Net) => {
      setIsActive(true);
      if (firstNet) dispatch(netsSelected([firstNet.id]));
    },
    [dispatch],
  );

  const toggleNet = useCallback(
    ({ id }: Net) => dispatch(selectedIds.has(id) ? netsDeselected([id]) : netsSelected([id])),
    [dispatch, selectedIds],
  );

  const cancelSelection = useCallback(() => {
    setIsActive(false);
    dispatch(selectionCleared());
  }, [dispatch]);

  const isFocused = useIsFocused();
  useAndroidBack(isActive && isFocused ? cancelSelection : undefined);

  return {
    isActive,
    selectedIds,
    startSelection,
    toggleNet,
    selectNets: (nets: readonly Net[]) => dispatch(netsSelected(nets.map(({ id }) => id))),
    deselectNets: (nets: readonly Net[]) => dispatch(netsDeselected(nets.map(({ id }) => id))),
    cancelSelection,
  };
}
