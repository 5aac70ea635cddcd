import { createLocationIndex, getNameKey } from './locationIndex';
import type { PlannedNet } from './planImport';
import type { PlannedLocation } from './planLocations';
import type { OperationDraft } from '../operations/drafts';
import type { FarmRecords } from '../records/farmRecords';
import { findNetByCode } from '../records/queries';

/**
 * The drafts that create `plannedNets`, each after its site and location. Whatever `records` already
 * has is not created again, so a plan can be saved in slices, and repeated after an interruption.
 */
export function createImportDrafts(
  plannedNets: readonly PlannedNet[],
  records: FarmRecords,
  createId: () => string,
): OperationDraft[] {
  const { sitesByKey, locationsByKey } = createLocationIndex(records);
  const drafts: OperationDraft[] = [];

  function addSite(name: string) {
    const payload = { id: createId(), name };
    drafts.push({ op: 'site.create', payload });
    sitesByKey.set(getNameKey(name), payload);
    return payload;
  }

  function addLocation({ key, name, kind, siteName }: PlannedLocation) {
    const site = sitesByKey.get(getNameKey(siteName)) ?? addSite(siteName);
    const payload = { id: createId(), siteId: site.id, name, kind };
    drafts.push({ op: 'location.create', payload });
    locationsByKey.set(key, payload);
    return payload;
  }

  for (const { net, status, location } of plannedNets) {
    if (findNetByCode(records, net.code)) continue;
    const locationId = (locationsByKey.get(location.key) ?? addLocation(location)).id;
    const id = createId();
    const { tagUid, archived, ...fields } = net;
    // `locationId` stands for these three, and the API refuses fields that it does not know.
    delete fields.siteName;
    delete fields.locationName;
    delete fields.locationKind;
    drafts.push({ op: 'net.create', payload: { ...fields, id, status, locationId } });
    if (tagUid !== undefined) drafts.push({ op: 'net.link_tag', payload: { id, tagUid } });
    if (archived) drafts.push({ op: 'net.archive', payload: { id } });
  }
  return drafts;
}
