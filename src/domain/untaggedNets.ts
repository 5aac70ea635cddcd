import type { Net } from '../generated/zod.gen';

/** Makes the nets of each location adjacent, and otherwise keeps the order of `nets`. */
function orderByLocation(nets: readonly Net[]): Net[] {
  const netsByLocationId = new Map<string, Net[]>();
  for (const net of nets) {
    const locationNets = netsByLocationId.get(net.locationId) ?? [];
    locationNets.push(net);
    netsByLocationId.set(net.locationId, locationNets);
  }
  return [...netsByLocationId.values()].flat();
}

/**
 * The nets that need a tag, one location after another. The list starts at `firstNetId` and wraps
 * round to the nets before it.
 */
export function listUntaggedNets(nets: readonly Net[], firstNetId?: string): Net[] {
  const orderedNets = orderByLocation(nets);
  const foundIndex = orderedNets.findIndex(({ id }) => id === firstNetId);
  const startIndex = Math.max(foundIndex, 0);
  return [...orderedNets.slice(startIndex), ...orderedNets.slice(0, startIndex)].filter(
    ({ tagUid }) => tagUid === undefined,
  );
}
