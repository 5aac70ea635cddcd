import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { OutboxEntry } from './OutboxEntry';
import type { LoadedOutbox } from './OutboxStorage';
import { pullCompleted } from '../cache/cacheSlice';
import { sessionEnded } from '../session/sessionSlice';

const entryAdapter = createEntityAdapter({ selectId: (entry: OutboxEntry) => entry.sequence });

const initialState = entryAdapter.getInitialState({ unreadableCount: 0 });

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded: (_state, { payload }: PayloadAction<LoadedOutbox>) =>
      entryAdapter.getInitialState({ unreadableCount: payload.unreadableCount }, payload.entries),
    entriesChanged: (state, { payload }: PayloadAction<readonly OutboxEntry[]>) =>
      entryAdapter.setMany(state, payload),
    entriesRetried: (state, { payload }: PayloadAction<readonly OutboxEntry[]>) => {
      // Removed first, so that they are appended after the entries that are already pending.
      entryAdapter.removeMany(
        state,
        payload.map((entry) => entry.sequence),
      );
      entryAdapter.addMany(state, payload);
    },
    entryDiscarded: (state, { payload }: PayloadAction<OutboxEntry>) =>
      entryAdapter.removeOne(state, payload.sequence),
  },
  extraReducers: (builder) => {
    // In the same action as the pulled records, so that no render lacks or doubles an effect.
    builder.addCase(pullCompleted, (state, { payload }) =>
      entryAdapter.removeMany(state, payload.acceptedSequences),
    );
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { outboxLoaded, entriesChanged, entriesRetried, entryDiscarded } = outboxSlice.actions;

const { selectAll: selectEntries } = entryAdapter.getSelectors(
  (state: { outbox: typeof initialState }) => state.outbox,
);

/** The entries that the server has not yet accepted, in the order of the taps. */
export const selectPendingEntries = createSelector(selectEntries, (entries) =>
  entries.filter((entry) => !entry.isAccepted && entry.errorCode === undefined),
);

export const selectAcceptedEntries = createSelector(selectEntries, (entries) =>
  entries.filter((entry) => entry.isAccepted),
);

/** The entries under "Not sent". */
export const selectRejectedEntries = createSelector(selectEntries, (entries) =>
  entries.filter((entry) => entry.errorCode !== undefined),
);

export const selectReplayedOperations = createSelector(selectEntries, (entries) =>
  entries.filter((entry) => entry.errorCode === undefined).map((entry) => entry.operation),
);

export const selectPendingCount = createSelector(selectPendingEntries, ({ length }) => length);

/** The ids of the records that a pending operation creates or changes. */
export const selectPendingRecordIds = createSelector(selectPendingEntries, (entries) => {
  const recordIds = new Set<string>();
  // The move that a net.update records takes the operation's own id.
  for (const { operation } of entries) recordIds.add(operation.payload.id).add(operation.id);
  return recordIds as ReadonlySet<string>;
});
