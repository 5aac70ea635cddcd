import type { OperationInput } from './types';
import type { EventPayload, Net } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { findEvent } from '../records/queries';

export function isVersionedEvent(payload: EventPayload): boolean {
  return payload.type !== 'scan' && payload.type !== 'inspection' && payload.isHistoryOnly !== true;
}

/** The existing net whose version the operation checks and raises, if there is one. */
export function findVersionedNet(
  records: FarmRecords,
  { op, payload }: OperationInput,
): Net | undefined {
  switch (op) {
    case 'net.update':
    case 'net.link_tag':
    case 'net.unlink_tag':
    case 'net.archive':
    case 'net.restore':
      return records.nets.get(payload.id);
    case 'event.create':
      return isVersionedEvent(payload) ? records.nets.get(payload.netId) : undefined;
    case 'event.void': {
      const event = findEvent(records, payload.id);
      return event && records.nets.get(event.netId);
    }
    default:
      return undefined;
  }
}

export function incrementVersion(net: Net, now: string): Net {
  return { ...net, version: net.version + 1, updatedAt: now };
}
