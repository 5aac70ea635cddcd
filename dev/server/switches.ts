import * as z from 'zod';

export const zSwitches = z.strictObject({
  /** Added before every API request is handled. */
  delayMs: z.int().min(0).max(600_000),
  /** Drops every API connection without a response. */
  isOffline: z.boolean(),
  /** Answers the next operation that carries a net's version with 409, then resets to false. */
  isConflictForced: z.boolean(),
});

export type Switches = z.infer<typeof zSwitches>;
