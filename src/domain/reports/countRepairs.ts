import type { NetEvent } from '../../generated/zod.gen';
import { isEffectiveEvent } from '../records/queries';

/** A "Repair finished" entry belongs to the repair that was started before it, if there is one. */
export function countRepairs(events: readonly NetEvent[]): number {
  let repairCount = 0;
  let isRepairOpen = false;
  for (const event of events.filter(isEffectiveEvent)) {
    if (event.statusAction === 'deploy') isRepairOpen = false;
    if (event.type !== 'repair') continue;
    const isEndOfOpenRepair = isRepairOpen && event.repairFinished === true;
    if (!isEndOfOpenRepair) repairCount += 1;
    isRepairOpen = event.repairFinished !== true;
  }
  return repairCount;
}
