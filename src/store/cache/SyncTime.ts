import * as z from 'zod';

export const syncTimeSchema = z.object({
  /** The server's time at the last completed pull, in epoch milliseconds. */
  serverTimeMs: z.number(),
  /** The server's time minus the device's, at that pull. */
  clockOffsetMs: z.number(),
});

export type SyncTime = z.infer<typeof syncTimeSchema>;

/** Converts the device's time to the server's. The result never precedes the last pull. */
export function correctDeviceTime(deviceTimeMs: number, syncTime: SyncTime | undefined): number {
  if (!syncTime) return deviceTimeMs;
  return Math.max(deviceTimeMs + syncTime.clockOffsetMs, syncTime.serverTimeMs);
}
