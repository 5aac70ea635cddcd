import { QUICK_ACTION_RULES, REQUIRED_LOCATION_KINDS, type QuickAction } from './transitions';
import type { Net, SiteLocation } from '../generated/zod.gen';

/**
 * The location that a quick action preselects. Recover takes the site's washing station. Deploy and
 * Store take the net's own location when its kind fits, or else the only one at the site that does.
 */
export function findDefaultDestination(
  net: Net,
  action: QuickAction,
  locations: readonly SiteLocation[],
): SiteLocation | undefined {
  const siteLocations = locations.filter(({ siteId }) => siteId === net.siteId);
  if (action === 'recover') return siteLocations.find(({ kind }) => kind === 'washing_station');

  const requiredKind = REQUIRED_LOCATION_KINDS[QUICK_ACTION_RULES[action].toStatus];
  const candidates = siteLocations.filter(({ kind }) => kind === requiredKind);
  if (candidates.length === 1) return candidates[0];
  return candidates.find(({ id }) => id === net.locationId);
}
