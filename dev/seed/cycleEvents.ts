import { subMinutes } from 'date-fns';

import type { EventInput } from './ApiCaller';
import type { CycleStep } from './cageNetPlans';
import type { NetHistory } from './NetHistory';
import type { Role } from '../../src/generated/zod.gen';

const RECENT_WORK_DAYS = 14;

const WASH_NOTES = [null, null, 'Mussels on the lower panels', 'Hydroids, two passes in the drum'];
const REPAIR_NOTES = [
  'Chafing along the waterline rope',
  'Torn meshes near the sinker tube',
  'Worn lifting loops',
  'Small holes in the bottom cone',
];
const TREATMENTS = [
  { chemical: 'Cuprous oxide coating', dosage: '1.0 l per kg of net' },
  { chemical: 'Tralopyril coating', dosage: '0.8 l per kg of net' },
  { chemical: 'Wax coating', dosage: '0.6 l per kg of net' },
];

export interface ScheduledStep {
  step: CycleStep;
  daysAgo: number;
  cageId: string;
  /** The net's breaking strength on that day. */
  strengthKg: number;
}

function createInspection({ random }: NetHistory): EventInput {
  return random.getBoolean(80)
    ? { type: 'inspection', holesFound: 0 }
    : {
        type: 'inspection',
        holesFound: random.getInteger(1, 3),
        repairNote: `At ${random.getInteger(3, 14)} m depth`,
      };
}

function createStepEvent(
  history: NetHistory,
  { step, cageId, strengthKg }: ScheduledStep,
): [Role, EventInput] {
  const { random, site } = history;
  const type = 'status_change';
  switch (step) {
    case 'recover':
      return ['diver', { type, statusAction: 'recover', toLocationId: site.washingStationId }];
    case 'wash':
      return ['workshop', { type: 'wash', note: random.pickItem(WASH_NOTES) }];
    case 'start_repair': {
      const repairNote = random.pickItem(REPAIR_NOTES);
      return ['workshop', { type: 'repair', repairNote, holesFound: random.getInteger(2, 14) }];
    }
    case 'finish_repair':
      return ['workshop', { type: 'repair', repairFinished: true }];
    case 'test':
      return ['workshop', { type: 'strength_test', breakingStrengthKg: strengthKg }];
    case 'treat':
      return ['workshop', { type: 'treatment', ...random.pickItem(TREATMENTS) }];
    case 'store':
      return [
        'logistics',
        { type, statusAction: 'move_to_storage', toLocationId: site.warehouseId },
      ];
    case 'retrieve':
      return ['logistics', { type, statusAction: 'retrieve_clean' }];
    case 'move':
      return ['logistics', { type: 'move', toLocationId: cageId }];
    case 'deploy':
      return ['diver', { type, statusAction: 'deploy', toLocationId: cageId }];
    case 'inspect':
      return ['diver', createInspection(history)];
  }
}

/** Adds the step's event. Recent work also gets the task and the scan that led to it. */
export function addCycleStep(history: NetHistory, scheduledStep: ScheduledStep): void {
  const { daysAgo } = scheduledStep;
  const [role, event] = createStepEvent(history, scheduledStep);
  const at = history.getTimestamp(daysAgo);
  const isRecent = daysAgo <= RECENT_WORK_DAYS;
  if (isRecent && (event.type === 'wash' || event.type === 'inspection')) {
    history.addTask({ type: event.type, dueInDays: -daysAgo });
  }
  if (isRecent || history.random.getBoolean(15)) {
    history.addEvent(role, subMinutes(at, 2).toISOString(), { type: 'scan' });
  }
  history.addEvent(role, at, event);
}

/** Adds a result with a misplaced decimal point before the day's work, and voids it. */
export function addVoidedTest(history: NetHistory, { daysAgo, strengthKg }: ScheduledStep): void {
  const test = { type: 'strength_test', breakingStrengthKg: strengthKg / 10 } as const;
  const id = history.addEvent('workshop', history.getTimestamp(daysAgo, 7), test);
  history.addOperation(history.site.crew.manager, history.getTimestamp(daysAgo, 8), {
    op: 'event.void',
    payload: { id, voidReason: 'Decimal point in the wrong place' },
  });
}
