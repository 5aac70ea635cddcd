import { describeTestOutcome } from './labels';
import type { FarmRecords } from './records/farmRecords';
import type { NetEvent, StatusAction } from '../generated/zod.gen';

function describeStatusAction(action: StatusAction, locationName: string | undefined): string {
  switch (action) {
    case 'deploy':
      return locationName ? `Deployed to ${locationName}` : 'Deployed';
    case 'recover':
      return locationName ? `Recovered to ${locationName}` : 'Recovered';
    case 'move_to_storage':
      return locationName ? `Stored in ${locationName}` : 'Stored';
    case 'mark_dirty':
      return 'Marked dirty';
    case 'retrieve_clean':
      return 'Taken out of storage, clean';
    case 'retrieve_dirty':
      return 'Taken out of storage, dirty';
  }
}

/** One sentence for timelines and reports, such as "Deployed to Cage 4". */
export function describeEvent(event: NetEvent, locations: FarmRecords['locations']): string {
  const locationName = event.toLocationId && locations.get(event.toLocationId)?.name;
  switch (event.type) {
    case 'status_change':
      return event.statusAction
        ? describeStatusAction(event.statusAction, locationName)
        : 'Status changed';
    case 'move':
      return locationName ? `Moved to ${locationName}` : 'Moved';
    case 'wash':
      return 'Washed';
    case 'treatment':
      return event.chemical ? `Treated with ${event.chemical}` : 'Treated';
    case 'repair':
      return event.repairFinished ? 'Repair finished' : 'Repair started';
    case 'inspection':
      return 'Inspected';
    case 'strength_test': {
      const outcome = describeTestOutcome(event.passed, event.minimumStrengthKg);
      return `Tested at ${event.breakingStrengthKg ?? 0} kg · ${outcome}`;
    }
    case 'scan':
      return 'Scanned';
  }
}
