import * as z from 'zod';

import { operationSchema } from '../../domain/operations/validateOperation';
import { zErrorCode } from '../../generated/zod.gen';

export const outboxEntrySchema = z.object({
  /** The position in the member's outbox, which keeps the order of the taps. */
  sequence: z.int(),
  /** The position after a retry. `sequence` remains the key, so that a retry is one atomic write. */
  retrySequence: z.int().optional(),
  operation: operationSchema,
  /** How often the API answered 500 to this operation alone. */
  attempts: z.int(),
  /** Present while the entry is under "Not sent". */
  errorCode: zErrorCode.optional(),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema> & {
  /**
   * The server has the operation, and the next pull will bring its effect. Not stored: after a
   * restart the operation is sent again, and the server answers from its stored outcome.
   */
  isAccepted?: true;
};
