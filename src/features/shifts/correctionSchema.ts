import * as z from 'zod';

import { createTextField } from '../../domain/fieldSchemas';
import { validateFinishTime, validateNoOverlap, validateStartTime } from '../../domain/shiftTimes';
import { zReason, type Shift } from '../../generated/zod.gen';

/** `outAt` is null for a shift that stays open. `otherShifts` belong to the same member. */
export function createCorrectionSchema(otherShifts: readonly Shift[], getNow: () => Date) {
  return z
    .object({
      inAt: z.date(),
      outAt: z.date().nullable(),
      correctionReason: createTextField(zReason, 'Say why the times are being changed.'),
    })
    .superRefine(({ inAt, outAt }, context) => {
      function addError(fieldName: 'inAt' | 'outAt', message: string | undefined) {
        if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
      }
      const now = getNow();
      addError('inAt', validateStartTime(inAt, now));
      if (outAt) addError('outAt', validateFinishTime(inAt, outAt, now));
      addError(outAt ? 'outAt' : 'inAt', validateNoOverlap({ inAt, outAt }, otherShifts, now));
    });
}

export type Correction = z.output<ReturnType<typeof createCorrectionSchema>>;
