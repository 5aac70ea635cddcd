import {
  createTestEvent,
  createTestNet,
  createTestRecords,
  createTestTask,
} from '../../../../tests/support/records';
import { findNetByCode, findNetByTagUid, getNetEvents, listNetTasks } from '../queries';
import { mergeRecords, RecordsBuilder } from '../RecordsBuilder';

const TAG_UID = '04A1B2C3';
const net = createTestNet({ tagUid: TAG_UID });
const otherNet = createTestNet({ id: '00000000-0000-4000-8000-0000000000ff', code: 'N-002' });
const wash = createTestEvent();
const createBase = () => createTestRecords({ nets: [net, otherNet], events: [wash] });

it('never modifies the base records', () => {
  const base = createBase();

  mergeRecords(base, {
    nets: [{ ...net, code: 'N-003', tagUid: '04FFFFFF' }],
    events: [createTestEvent()],
  });

  expect(base).toEqual(createBase());
});

it('keeps the identity of tables that did not change', () => {
  const base = createBase();

  const actual = mergeRecords(base, { nets: [{ ...net, status: 'dirty' }], tasks: [], events: [] });

  expect(actual.nets).not.toBe(base.nets);
  expect(actual.tasks).toBe(base.tasks);
  expect(actual.eventsByNetId).toBe(base.eventsByNetId);
  expect(actual.netIdsByCode).toBe(base.netIdsByCode);
});

it('copies a table once for any number of changes', () => {
  const builder = new RecordsBuilder(createBase());
  builder.upsert({ nets: [net] });
  const expected = builder.records.nets;

  builder.upsert({ nets: [otherNet] });

  expect(builder.records.nets).toBe(expected);
});

it('replaces an event by id, and keeps the others', () => {
  const repair = createTestEvent({ type: 'repair' });
  const voidedRepair = { ...repair, voidReason: 'Wrong net' };
  const base = mergeRecords(createBase(), { events: [repair] });

  const actual = mergeRecords(base, { events: [voidedRepair] });

  expect(getNetEvents(actual, net.id)).toEqual([wash, voidedRepair]);
});

it("removes a net's previous code and tag from the indexes", () => {
  const actual = mergeRecords(createBase(), { nets: [{ ...net, code: 'N-3', tagUid: undefined }] });

  expect(findNetByCode(actual, net.code)).toBeUndefined();
  expect(findNetByTagUid(actual, TAG_UID)).toBeUndefined();
});

it('follows a code and a tag that two nets swapped within one page', () => {
  const nets = [
    { ...otherNet, code: net.code, tagUid: TAG_UID },
    { ...net, code: otherNet.code, tagUid: undefined },
  ];

  const actual = mergeRecords(createBase(), { nets });

  expect(findNetByCode(actual, net.code)?.id).toBe(otherNet.id);
  expect(findNetByCode(actual, otherNet.code)?.id).toBe(net.id);
  expect(findNetByTagUid(actual, TAG_UID)?.id).toBe(otherNet.id);
});

it('inserts a backdated event before the later ones', () => {
  const backdatedEvent = createTestEvent({ at: '2000-01-01T10:00:00Z' });

  const actual = mergeRecords(createBase(), { events: [backdatedEvent] });

  expect(getNetEvents(actual, net.id)).toEqual([backdatedEvent, wash]);
});

it('replaces an event that is not the latest', () => {
  const laterEvent = createTestEvent({ at: '2099-01-01T10:00:00Z' });
  const voidedWash = { ...wash, voidReason: 'Wrong net' };

  const actual = mergeRecords(createBase(), { events: [laterEvent, voidedWash] });

  expect(getNetEvents(actual, net.id)).toEqual([voidedWash, laterEvent]);
});

describe('task indexes', () => {
  const openTask = createTestTask();
  const doneTask = { ...openTask, status: 'done' } as const;
  const secondTask = createTestTask();

  it('removes a finished task from the open ones', () => {
    const actual = mergeRecords(createTestRecords({ tasks: [openTask] }), { tasks: [doneTask] });

    expect(actual.openTasks.size).toBe(0);
  });

  it('returns a reopened task to the open ones', () => {
    const actual = mergeRecords(createTestRecords({ tasks: [doneTask] }), { tasks: [openTask] });

    expect([...actual.openTasks.values()]).toEqual([openTask]);
  });

  it('lists a changed task once under its net', () => {
    const actual = createTestRecords({ tasks: [openTask, secondTask, doneTask] });

    expect(listNetTasks(actual, net.id)).toEqual([doneTask, secondTask]);
  });

  it("leaves out another net's task", () => {
    const actual = createTestRecords({ tasks: [openTask, { ...secondTask, netId: otherNet.id }] });

    expect(listNetTasks(actual, net.id)).toEqual([openTask]);
  });

  it('never modifies those of the base records', () => {
    const base = createTestRecords({ tasks: [openTask] });

    mergeRecords(base, { tasks: [doneTask, secondTask] });

    expect(base).toEqual(createTestRecords({ tasks: [openTask] }));
  });
});
