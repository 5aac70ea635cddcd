import { describeMinimumStrength } from './strengthHistory';
import type { NetEvent } from '../../generated/zod.gen';
import { formatCount } from '../format';
import type { FarmRecords } from '../records/farmRecords';

function describeHoles(holeCount: number): string {
  return holeCount === 0 ? 'No holes' : formatCount(holeCount, 'hole');
}

function describeRepairNote({ type, repairNote }: NetEvent): string | undefined {
  return type === 'inspection' && repairNote ? `Patch: ${repairNote}` : repairNote;
}

/** What `describeEvent` leaves out, such as "3 holes · Patched the base". It can be empty. */
export function summariseEventDetails(
  event: NetEvent,
  locations: FarmRecords['locations'],
): string {
  const { fromLocationId, toLocationId, minimumStrengthKg = 0, holesFound } = event;
  const hasMoved = fromLocationId !== undefined && fromLocationId !== toLocationId;
  const origin = hasMoved ? locations.get(fromLocationId) : undefined;
  return [
    origin && `From ${origin.name}`,
    minimumStrengthKg > 0 && describeMinimumStrength(minimumStrengthKg),
    holesFound !== undefined && describeHoles(holesFound),
    event.dosage,
    describeRepairNote(event),
    event.note,
  ]
    .filter(Boolean)
    .join(' · ');
}
