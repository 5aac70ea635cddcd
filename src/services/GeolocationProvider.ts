export type PositionResult =
  | { status: 'available'; lat: number; lon: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface GeolocationProvider {
  /** Asks for permission where needed, then waits at most `timeoutMs` for a fix. Never rejects. */
  getPosition(timeoutMs: number): Promise<PositionResult>;
}
