import { formatCount } from '../../domain/format';
import type { ImportPlan } from '../../domain/import/planImport';
import type { RegisterNet } from '../../domain/import/types';
import { isPassingResult } from '../../domain/operations/lastMaintenance';

export function countErrorRows({ errors }: ImportPlan): number {
  return new Set(errors.map(({ rowNumber }) => rowNumber)).size;
}

export function hasFailedInitialTest(net: RegisterNet): boolean {
  const { initialTestResultKg, minimumStrengthKg = 0 } = net;
  return (
    initialTestResultKg !== undefined && !isPassingResult(initialTestResultKg, minimumStrengthKg)
  );
}

/** Such as "With 1 new site and 3 new locations". */
export function describeNewLocations({ newSiteNames, newLocations }: ImportPlan): string {
  const locationCount = newLocations.filter(({ netCount }) => netCount > 0).length;
  if (locationCount === 0) return 'At your existing locations';
  const locationsText = formatCount(locationCount, 'new location');
  return newSiteNames.length === 0
    ? `With ${locationsText}`
    : `With ${formatCount(newSiteNames.length, 'new site')} and ${locationsText}`;
}
