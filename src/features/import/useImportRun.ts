import { useEffect, useRef, useState } from 'react';

import { saveImportedNets } from './saveImportedNets';
import { useAsyncAction, type AsyncAction } from '../../components/hooks/useAsyncAction';
import { useServices } from '../../components/hooks/useServices';
import type { PlannedNet } from '../../domain/import/planImport';
import { useAppDispatch } from '../../store/hooks';

export interface ImportRun extends AsyncAction<[nets: readonly PlannedNet[]]> {
  /** The nets that are in storage, including those of a run that failed part-way. */
  savedNetIds: readonly string[];
}

/** Saves nets while the calling component is mounted. */
export function useImportRun(): ImportRun {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [savedNetIds, setSavedNetIds] = useState<readonly string[]>([]);
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const action = useAsyncAction(async (nets: readonly PlannedNet[]) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onSliceSaved = (netIds: string[]) => setSavedNetIds((ids) => [...ids, ...netIds]);
    await dispatch(saveImportedNets(nets, { signal, onSliceSaved }));
    if (!signal.aborted) haptics.playFeedback('success');
  });
  return { ...action, savedNetIds };
}
