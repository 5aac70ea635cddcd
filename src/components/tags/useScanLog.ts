import { useState } from 'react';

import { createEventDraft } from '../../domain/operations/drafts';
import { toTimestamp } from '../../domain/timestamps';
import { useAppDispatch } from '../../store/hooks';
import { enqueueOperations } from '../../store/outbox/outboxThunks';
import { getErrorMessage } from '../errorMessages';
import { useGetNow } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';

interface Scan {
  netId: string;
  at: string;
}

export interface ScanLog {
  /** Returns at once: a slow or failed write never holds up the screen. */
  logScan: (netId: string) => void;
  /** The scans that could not be stored, and the latest cause. */
  failure: { scans: Scan[]; message: string } | undefined;
  retryFailedScans: () => void;
}

export function useScanLog(): ScanLog {
  const dispatch = useAppDispatch();
  const getNow = useGetNow();
  const { haptics } = useServices();
  const [failure, setFailure] = useState<ScanLog['failure']>();

  function saveScans(scans: Scan[]) {
    const drafts = scans.map((scan) => createEventDraft({ ...scan, type: 'scan' }));
    dispatch(enqueueOperations(drafts)).catch((error: unknown) => {
      haptics.playFeedback('error');
      setFailure((previous) => ({
        scans: [...(previous?.scans ?? []), ...scans],
        message: getErrorMessage(error),
      }));
    });
  }

  return {
    logScan: (netId) => saveScans([{ netId, at: toTimestamp(getNow().getTime()) }]),
    failure,
    retryFailedScans: () => {
      setFailure(undefined);
      if (failure) saveScans(failure.scans);
    },
  };
}
