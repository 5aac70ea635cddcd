import type { Operation } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';

export interface NameSources {
  records: FarmRecords;
  /** From `indexCreatedNames`: a rejected creation is in no table, but later operations name it. */
  rejectedNamesById: ReadonlyMap<string, string>;
}

/** The code or name of each net, site and location that `operations` create. */
export function indexCreatedNames(operations: readonly Operation[]): ReadonlyMap<string, string> {
  const namesById = new Map<string, string>();
  for (const { op, payload } of operations) {
    if (op === 'net.create') namesById.set(payload.id, payload.code);
    if (op === 'site.create' || op === 'location.create') namesById.set(payload.id, payload.name);
  }
  return namesById;
}

/** What users call the net, location, site or member with `id`. */
export function findRecordName(sources: NameSources, id: string): string | undefined {
  const { nets, locations, sites, members } = sources.records;
  const namedRecord = locations.get(id) ?? sites.get(id) ?? members.get(id);
  return nets.get(id)?.code ?? namedRecord?.name ?? sources.rejectedNamesById.get(id);
}
