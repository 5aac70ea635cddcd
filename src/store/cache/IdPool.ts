import type { NetEvent } from '../../generated/zod.gen';

/**
 * JSON.parse gives every event its own copy of the ids that it refers to. Sharing one string per id
 * frees more than a third of the history's memory.
 */
export class IdPool {
  private readonly ids = new Map<string, string>();

  /** Modifies `events`, but only by replacing strings with equal ones. */
  internEventIds(events: readonly NetEvent[]): void {
    for (const event of events) {
      event.orgId = this.internId(event.orgId);
      event.netId = this.internId(event.netId);
      event.byMemberId = this.internId(event.byMemberId);
      event.fromLocationId &&= this.internId(event.fromLocationId);
      event.toLocationId &&= this.internId(event.toLocationId);
    }
  }

  private internId(id: string): string {
    const pooledId = this.ids.get(id);
    if (pooledId === undefined) this.ids.set(id, id);
    return pooledId ?? id;
  }
}
