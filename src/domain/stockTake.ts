import type { Net } from '../generated/zod.gen';

export type StockTakeGroup = 'found' | 'missing' | 'elsewhere';
export type StockTakeResult = Record<StockTakeGroup, Net[]>;

/** Compares the nets scanned at a location with those recorded there. An archived net is never missing. */
export function compareStock(
  nets: readonly Net[],
  locationId: string,
  scannedNetIds: readonly string[],
): StockTakeResult {
  const scannedIds = new Set(scannedNetIds);
  const result: StockTakeResult = { found: [], missing: [], elsewhere: [] };
  for (const net of nets) {
    const isRecordedHere = net.locationId === locationId;
    if (scannedIds.has(net.id)) result[isRecordedHere ? 'found' : 'elsewhere'].push(net);
    else if (isRecordedHere && !net.archived) result.missing.push(net);
  }
  return result;
}
