import { addDays } from 'date-fns';

import type { EventInput } from './ApiCaller';
import type { DemoSite } from './demoSites';
import { OperationSequence } from './OperationSequence';
import { toCalendarDate } from '../../src/domain/calendarDates';
import type { NetCreatePayload, Role, TaskType } from '../../src/generated/zod.gen';

const MANUFACTURERS = [
  { manufacturer: 'Nordvev Nets', supplier: 'Kystutstyr AS', serialPrefix: 'NV' },
  { manufacturer: 'Havtråd', supplier: 'Midt-Norsk Notservice', serialPrefix: 'HT' },
  { manufacturer: 'Skerry Netting', supplier: 'Kystutstyr AS', serialPrefix: 'SN' },
];
const UNTAGGED_NET_CODES = ['N-014', 'N-022', 'N-030', 'N-036', 'N-038', 'N-039'];

export interface TaskPlan {
  type: TaskType;
  /** Negative for a past day. */
  dueInDays: number;
  note?: string;
  isStarted?: boolean;
}

/** The operations on one net, by the crew of its site. */
export class NetHistory extends OperationSequence {
  readonly netId = this.random.createId();

  constructor(
    readonly code: string,
    readonly site: DemoSite,
  ) {
    super(code);
  }

  addRegistration(purchaseDaysAgo: number, fields: Partial<NetCreatePayload>): void {
    const { netId: id, code, site, random } = this;
    const { serialPrefix, ...origin } = random.pickItem(MANUFACTURERS);
    const at = this.getTimestamp(purchaseDaysAgo);
    const payload = {
      id,
      code,
      locationId: site.warehouseId,
      ...origin,
      serialNumber: `${serialPrefix}-${random.getInteger(100_000, 999_999)}`,
      purchaseDate: toCalendarDate(at),
      ...fields,
    };
    this.addOperation(site.crew.manager, at, { op: 'net.create', payload });
    if (UNTAGGED_NET_CODES.includes(code)) return;
    const tagUid = `04${random.getBytes(6).toString('hex')}`;
    this.addOperation(site.crew.manager, at, { op: 'net.link_tag', payload: { id, tagUid } });
  }

  /** Returns the event's id. */
  addEvent(role: Role, at: string, input: EventInput): string {
    const payload = { ...input, id: this.random.createId(), netId: this.netId, at };
    this.addOperation(this.site.crew[role], at, { op: 'event.create', payload });
    return payload.id;
  }

  addTask({ type, dueInDays, note, isStarted }: TaskPlan): void {
    const { crew } = this.site;
    const id = this.random.createId();
    const assigneeId = type === 'wash' ? crew.workshop : crew.diver;
    const dueDate = toCalendarDate(addDays(new Date(), dueInDays));
    const createdAt = this.getTimestamp(Math.max(1, 4 - dueInDays));
    const payload = { id, netId: this.netId, type, assigneeId, dueDate, note };
    this.addOperation(crew.manager, createdAt, { op: 'task.create', payload });
    if (!isStarted) return;
    const update = { id, status: 'in_progress' } as const;
    this.addOperation(assigneeId, createdAt, { op: 'task.update', payload: update });
  }
}
