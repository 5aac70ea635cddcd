import { isWeekend, subDays } from 'date-fns';

import type { DemoSite } from './demoSites';
import { OperationSequence } from './OperationSequence';
import type { Role } from '../../src/generated/zod.gen';

const SHIFT_HISTORY_DAYS = 21;
const CLOCK_IN_HOUR = 6;
const CLOCK_OUT_HOUR = 15;
// Ends a shift more than 16 hours after any minute of CLOCK_IN_HOUR.
const LATE_CLOCK_OUT_HOUR = 23;

type Irregularity = 'location_denied' | 'late_clock_out';

/** A shift on each past weekday. `irregularity` applies to the latest but one. */
function createShifts(site: DemoSite, role: Role, irregularity?: Irregularity): OperationSequence {
  const sequence = new OperationSequence(`${site.name} ${role} shifts`);
  const { random } = sequence;
  const workdays = Array.from(
    { length: SHIFT_HISTORY_DAYS },
    (_, index) => SHIFT_HISTORY_DAYS - index,
  ).filter((daysAgo) => !isWeekend(subDays(new Date(), daysAgo)));
  const offsetCoordinate = (degrees: number) =>
    Number((degrees + random.getInteger(-40, 40) / 100_000).toFixed(5));

  for (const daysAgo of workdays) {
    const id = random.createId();
    const dayIrregularity = daysAgo === workdays.at(-2) ? irregularity : undefined;
    const addClockAction = (op: 'shift.clock_in' | 'shift.clock_out', hours: number) => {
      const at = sequence.getTimestamp(daysAgo, hours);
      const position =
        dayIrregularity === 'location_denied'
          ? { locationDenied: true }
          : {
              locationDenied: false,
              lat: offsetCoordinate(site.lat),
              lon: offsetCoordinate(site.lon),
            };
      sequence.addOperation(site.crew[role], at, { op, payload: { id, at, ...position } });
    };
    addClockAction('shift.clock_in', CLOCK_IN_HOUR);
    addClockAction(
      'shift.clock_out',
      dayIrregularity === 'late_clock_out' ? LATE_CLOCK_OUT_HOUR : CLOCK_OUT_HOUR,
    );
  }
  return sequence;
}

export function createShiftSequences(
  firstSite: DemoSite,
  secondSite: DemoSite,
): OperationSequence[] {
  return [
    createShifts(firstSite, 'manager'),
    createShifts(firstSite, 'diver'),
    createShifts(firstSite, 'workshop'),
    createShifts(firstSite, 'logistics', 'late_clock_out'),
    createShifts(secondSite, 'diver', 'location_denied'),
    createShifts(secondSite, 'workshop'),
  ];
}
