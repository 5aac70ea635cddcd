import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import type { TestFarm } from './testFarm';
import type { ClockPayload, Role, Shift } from '../../src/generated/zod.gen';

interface ShiftFields {
  inAt: Date;
  /** Omitted for an open shift. */
  outAt?: Date;
  position?: Omit<ClockPayload, 'id' | 'at'>;
}

/** Clocks the member in, and out again if `outAt` is given. Returns the shift's id. */
export async function createFarmShift(
  farm: TestFarm,
  role: Role,
  { inAt, outAt, position = { locationDenied: false, lat: 63.7, lon: 8.8 } }: ShiftFields,
): Promise<string> {
  const id = randomUUID();
  const sendClockOperation = (op: 'shift.clock_in' | 'shift.clock_out', at: Date) =>
    farm.sendOperations(role, [{ op, payload: { id, at: at.toISOString(), ...position } }]);
  await sendClockOperation('shift.clock_in', inAt);
  if (outAt) await sendClockOperation('shift.clock_out', outAt);
  return id;
}

/** The shifts that the server sends to `role`. */
export async function pullShifts(farm: TestFarm, role: Role = 'manager'): Promise<Shift[]> {
  return [...(await farm.pullRecords(role)).shifts.values()];
}

/** Waits until the server has exactly one shift, which matches `expected`. */
export async function expectServerShift(farm: TestFarm, expected: Partial<Shift>): Promise<void> {
  await waitFor(async () => expect(await pullShifts(farm)).toMatchObject([expected]));
}
