import { createSelector } from '@reduxjs/toolkit';

import { findVersionedNet } from '../../domain/operations/versions';
import { getNetEvents } from '../../domain/records/queries';
import { isEarlier } from '../../domain/timestamps';
import type { Net, NetEvent } from '../../generated/zod.gen';
import { selectRejectedEntries } from '../../store/outbox/outboxSlice';
import type { RootState } from '../../store/rootReducer';
import { selectConflictedNets } from '../../store/sync/syncSlice';

export interface Conflict {
  /** The newest state that the server has reported. */
  net: Net;
  /** The member's events that the server has since stored as history only. */
  notAppliedEvents: NetEvent[];
  hasRejectedEdit: boolean;
}

// From the cache and not from selectRecords, whose replay can still show the effect that was lost.
export const selectConflicts = createSelector(
  selectConflictedNets,
  (state: RootState) => state.cache.records,
  (state: RootState) => state.session.memberId,
  selectRejectedEntries,
  (conflictedNets, records, memberId, rejectedEntries): Conflict[] => {
    const editedNetIds = new Set(
      rejectedEntries
        .filter(({ errorCode }) => errorCode === 'version_conflict')
        .map(({ operation }) => findVersionedNet(records, operation)?.id),
    );
    return conflictedNets.map((net) => {
      const cachedNet = records.nets.get(net.id);
      return {
        net: cachedNet && cachedNet.version > net.version ? cachedNet : net,
        notAppliedEvents: getNetEvents(records, net.id).filter(
          ({ isHistoryOnly, byMemberId, receivedAt }) =>
            isHistoryOnly && byMemberId === memberId && !isEarlier(receivedAt, net.updatedAt),
        ),
        hasRejectedEdit: editedNetIds.has(net.id),
      };
    });
  },
);
