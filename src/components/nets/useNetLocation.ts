import type { Net, SiteLocation } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectLocationsById, selectSitesById } from '../../store/selectors';

/** The net's location, and its text with the site, such as "Cage 4 · Frøya". */
export function useNetLocation(net: Net): {
  location: SiteLocation | undefined;
  locationText: string;
} {
  const location = useAppSelector((state) => selectLocationsById(state).get(net.locationId));
  const site = useAppSelector((state) => selectSitesById(state).get(net.siteId));
  return { location, locationText: [location?.name, site?.name].filter(Boolean).join(' · ') };
}
