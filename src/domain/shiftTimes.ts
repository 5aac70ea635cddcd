import { formatDuration } from './shifts';

// Checks of the times that a user enters for a shift. Each returns the message to show, or
// undefined. The operations clamp an impossible time instead, which would hide a typing mistake.

export function validateStartTime(inAt: Date, now: Date): string | undefined {
  return inAt > now ? 'The start cannot be in the future.' : undefined;
}

export function validateFinishTime(inAt: Date, outAt: Date, now: Date): string | undefined {
  if (outAt < inAt) return 'The finish cannot be before the start.';
  return outAt > now ? 'The finish cannot be in the future.' : undefined;
}

export function describeShiftLength(inAt: Date, outAt: Date): string {
  return `That makes a shift of ${formatDuration(Math.max(0, outAt.getTime() - inAt.getTime()))}.`;
}
