import type { Net } from '../generated/zod.gen';

/** The nets that need a tag, starting at `firstNetId` and wrapping round to those before it. */
export function listUntaggedNets(nets: readonly Net[], firstNetId?: string): Net[] {
  const foundIndex = nets.findIndex(({ id }) => id === firstNetId);
  const startIndex = Math.max(foundIndex, 0);
  return [...nets.slice(startIndex), ...nets.slice(0, startIndex)].filter(
    ({ tagUid }) => tagUid === undefined,
  );
}
