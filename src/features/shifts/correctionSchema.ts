import * as z from 'zod';

import { createTextField } from '../../domain/fieldSchemas';
import { validateFinishTime, validateStartTime } from '../../domain/shiftTimes';
import { zReason } from '../../generated/zod.gen';

/** `outAt` is null for a shift that stays open. */
export function createCorrectionSchema(getNow: () => Date) {
  return z
    .object({
      inAt: z.date(),
      outAt: z.date().nullable(),
      correctionReason: createTextField(zReason, 'Say why the times are being changed.'),
    })
    .superRefine(({ inAt, outAt }, context) => {
      const startMessage = validateStartTime(inAt, getNow());
      const finishMessage = outAt && validateFinishTime(inAt, outAt, getNow());
      if (startMessage) context.addIssue({ code: 'custom', path: ['inAt'], message: startMessage });
      if (finishMessage) {
        context.addIssue({ code: 'custom', path: ['outAt'], message: finishMessage });
      }
    });
}

export type Correction = z.output<ReturnType<typeof createCorrectionSchema>>;
