import type { FarmRecords } from '../records/farmRecords';
import { isEffectiveEvent } from '../records/queries';

const MAX_CHEMICAL_COUNT = 6;

/** The organisation's chemicals, last used first. Names that differ only in case count as one. */
export function listRecentChemicals(eventsByNetId: FarmRecords['eventsByNetId']): string[] {
  const lastUses = new Map<string, { chemical: string; timeMs: number }>();
  for (const events of eventsByNetId.values()) {
    for (const event of events) {
      const { chemical } = event;
      if (chemical === undefined || !isEffectiveEvent(event)) continue;
      const key = chemical.toLowerCase();
      const timeMs = Date.parse(event.at);
      if (timeMs >= (lastUses.get(key)?.timeMs ?? 0)) lastUses.set(key, { chemical, timeMs });
    }
  }
  return [...lastUses.values()]
    .sort((left, right) => right.timeMs - left.timeMs)
    .slice(0, MAX_CHEMICAL_COUNT)
    .map(({ chemical }) => chemical);
}
