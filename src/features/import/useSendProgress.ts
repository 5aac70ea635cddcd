import { useMemo } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectPendingRecordIds, selectRejectedEntries } from '../../store/outbox/outboxSlice';

/** How many of the saved nets are waiting in the outbox, under "Not sent", and on the server. */
export function useSendProgress(savedNetIds: readonly string[]) {
  const pendingIds = useAppSelector(selectPendingRecordIds);
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  return useMemo(() => {
    const rejectedIds = new Set(rejectedEntries.map(({ operation }) => operation.payload.id));
    const settledIds = savedNetIds.filter((netId) => !pendingIds.has(netId));
    const rejectedCount = settledIds.filter((netId) => rejectedIds.has(netId)).length;
    return {
      pendingCount: savedNetIds.length - settledIds.length,
      rejectedCount,
      sentCount: settledIds.length - rejectedCount,
    };
  }, [savedNetIds, pendingIds, rejectedEntries]);
}
