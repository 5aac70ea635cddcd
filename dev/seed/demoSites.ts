import { randomUUID } from 'node:crypto';

import type { OperationInput } from '../../src/domain/operations/types';
import type { LocationKind, Role } from '../../src/generated/zod.gen';

const CAGES_PER_SITE = 8;

export const FIRST_SITE = { name: 'Storholmen', licenceNumber: '31204', lat: 63.7712, lon: 8.5234 };
export const SECOND_SITE = { name: 'Kvernøya', licenceNumber: '28716', lat: 63.6485, lon: 8.9127 };

/** The id of the member who does each role's work at a site. */
export type DemoCrew = Record<Role, string>;

export interface DemoSite {
  id: string;
  name: string;
  licenceNumber: string;
  lat: number;
  lon: number;
  crew: DemoCrew;
  cageIds: string[];
  warehouseId: string;
  washingStationId: string;
}

export function createDemoSite(id: string, fields: typeof FIRST_SITE, crew: DemoCrew): DemoSite {
  return {
    ...fields,
    id,
    crew,
    cageIds: Array.from({ length: CAGES_PER_SITE }, () => randomUUID()),
    warehouseId: randomUUID(),
    washingStationId: randomUUID(),
  };
}

function listLocationOperations(site: DemoSite): OperationInput[] {
  const createLocation = (id: string, name: string, kind: LocationKind): OperationInput => ({
    op: 'location.create',
    payload: { id, siteId: site.id, name, kind },
  });
  return [
    ...site.cageIds.map((id, index) => createLocation(id, `Cage ${index + 1}`, 'cage')),
    createLocation(site.warehouseId, 'Net store', 'warehouse'),
    createLocation(site.washingStationId, 'Wash bay', 'washing_station'),
  ];
}

/** Organisation setup has already created `firstSite`. */
export function listSiteOperations(firstSite: DemoSite, secondSite: DemoSite): OperationInput[] {
  const toPayload = ({ id, name, licenceNumber }: DemoSite) => ({ id, name, licenceNumber });
  return [
    { op: 'site.update', payload: toPayload(firstSite) },
    { op: 'site.create', payload: toPayload(secondSite) },
    ...[firstSite, secondSite].flatMap(listLocationOperations),
  ];
}
