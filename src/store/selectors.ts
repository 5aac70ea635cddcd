import { createSelector } from '@reduxjs/toolkit';

import { sortKeysNaturally, sortNaturally } from '../domain/naturalSort';
import { replayOperations } from '../domain/operations/replayOperations';
import type { FarmRecords } from '../domain/records/farmRecords';
import type { Operation } from '../generated/zod.gen';
import { selectReplayedOperations } from './outbox/outboxSlice';
import type { RootState } from './rootReducer';

interface Replay {
  operations: readonly Operation[];
  records: FarmRecords;
}

const replaysByCachedRecords = new WeakMap<FarmRecords, Replay>();

/**
 * What the screens show: the cached records with the outbox replayed on top. A new operation
 * continues the previous replay, so its cost does not grow with the outbox.
 */
export function selectRecords(state: RootState): FarmRecords {
  const cachedRecords = state.cache.records;
  const { memberId } = state.session;
  const operations = selectReplayedOperations(state);
  if (memberId === undefined || operations.length === 0) return cachedRecords;

  const previous = replaysByCachedRecords.get(cachedRecords);
  if (previous?.operations === operations) return previous.records;

  const start = previous?.operations.every((operation, index) => operation === operations[index])
    ? previous
    : { operations: [], records: cachedRecords };
  const records = replayOperations(
    start.records,
    operations.slice(start.operations.length),
    memberId,
  );
  replaysByCachedRecords.set(cachedRecords, { operations, records });
  return records;
}

export const selectMembersById = (state: RootState) => selectRecords(state).members;
export const selectSitesById = (state: RootState) => selectRecords(state).sites;
export const selectLocationsById = (state: RootState) => selectRecords(state).locations;
export const selectNetsById = (state: RootState) => selectRecords(state).nets;

export function selectNet(state: RootState, netId: string) {
  return selectNetsById(state).get(netId);
}

export function selectCurrentMember(state: RootState) {
  const { memberId } = state.session;
  return memberId === undefined ? undefined : selectMembersById(state).get(memberId);
}

export function selectOrganisation(state: RootState) {
  const member = selectCurrentMember(state);
  return member && selectRecords(state).organisations.get(member.orgId);
}

/** Every member by name, deactivated ones included. */
export const selectMembers = createSelector(selectMembersById, (members) =>
  sortNaturally(members.values(), ({ name }) => name),
);

function listUndeletedByName<Row extends { name: string; deleted?: boolean }>(
  table: ReadonlyMap<string, Row>,
): Row[] {
  return sortNaturally(table.values(), ({ name }) => name).filter(({ deleted }) => !deleted);
}

export const selectSites = createSelector(selectSitesById, (sites) => listUndeletedByName(sites));

export const selectLocations = createSelector(selectLocationsById, (locations) =>
  listUndeletedByName(locations),
);

let sortedNetCodes: readonly string[] = [];

// The code index changes only when a code does, so a status change causes no sort.
const selectSortedNetIds = createSelector(
  (state: RootState) => selectRecords(state).netIdsByCode,
  (netIdsByCode) => {
    sortedNetCodes = sortKeysNaturally(netIdsByCode, sortedNetCodes);
    return sortedNetCodes.map((code) => netIdsByCode.get(code)).filter((id) => id !== undefined);
  },
);

/** Every net by code, archived ones included. */
export const selectAllNets = createSelector(selectSortedNetIds, selectNetsById, (netIds, nets) =>
  netIds.map((netId) => nets.get(netId)).filter((net) => net !== undefined),
);

/** The nets that are not archived, by code. */
export const selectNets = createSelector(selectAllNets, (nets) =>
  nets.filter((net) => !net.archived),
);
