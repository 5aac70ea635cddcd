import {
  createStatusChange,
  expectRuleError,
  getJuneTimestamp,
  NOW,
  RuleFixture,
  UNUSED_ID,
} from './RuleFixture';
import { createTestTask, TEST_IDS } from '../../../../tests/support/records';
import { findEvent } from '../../records/queries';

const WASH = { type: 'wash' } as const;
const STORE = createStatusChange('move_to_storage', TEST_IDS.warehouse);

let farm: RuleFixture;
beforeEach(() => {
  farm = new RuleFixture({ status: 'dirty', minimumStrengthKg: 60 });
});

describe('a void', () => {
  it('keeps the event, with who voided it, when and why', () => {
    const wash = farm.logEvent(WASH, 'workshop');

    farm.voidEvent(wash);

    const voidFields = { voidedBy: TEST_IDS.manager, voidedAt: NOW, voidReason: 'Wrong net' };
    expect(findEvent(farm.records, wash.id)).toEqual({ ...wash, ...voidFields });
  });

  it('reopens the task that the event completed', () => {
    const task = createTestTask();
    farm = new RuleFixture({}, { tasks: [task] });

    farm.voidEvent(farm.logEvent({ type: 'inspection' }, 'diver'));

    expect(farm.records.tasks.get(task.id)).toEqual(task);
  });

  it('refuses a scan', () => {
    const scan = farm.logEvent({ type: 'scan' });

    expectRuleError(() => farm.voidEvent(scan), 'event_not_voidable');
  });

  it('refuses a voided event', () => {
    const wash = farm.logEvent(WASH);
    farm.voidEvent(wash);

    expectRuleError(() => farm.voidEvent(wash), 'event_not_voidable');
  });

  it('refuses an unknown event', () => {
    expectRuleError(() => farm.voidEvent({ id: UNUSED_ID }), 'event_not_found', 'id');
  });

  it('refuses an event of an archived net', () => {
    const wash = farm.logEvent(WASH);
    farm.applyInput({ op: 'net.archive', payload: { id: TEST_IDS.net } });

    expectRuleError(() => farm.voidEvent(wash), 'net_archived');
  });
});

describe('the status and location after a void', () => {
  it('are those from before the last change', () => {
    const expected = { ...farm.net, version: 3, updatedAt: NOW };

    farm.voidEvent(farm.logEvent(STORE));

    expect(farm.net).toEqual(expected);
  });

  it('take the times of the previous changes', () => {
    const wash = farm.logEvent({ ...WASH, at: getJuneTimestamp(10) });
    const toLocationId = TEST_IDS.secondCage;
    const move = farm.logEvent({ type: 'move', toLocationId, at: getJuneTimestamp(12) });

    farm.voidEvent(farm.logEvent(STORE));

    expect(farm.net).toMatchObject({ statusChangedAt: wash.at, locationChangedAt: move.at });
  });

  it('stay when the net has changed since, even back to the same status', () => {
    const wash = farm.logEvent(WASH);
    farm.logEvent({ type: 'repair' });
    farm.logEvent({ type: 'repair', repairFinished: true });

    farm.voidEvent(wash);

    expect(farm.net?.status).toBe('clean');
  });

  it('are restored when the later change was voided first', () => {
    const wash = farm.logEvent(WASH);
    farm.voidEvent(farm.logEvent(STORE));

    farm.voidEvent(wash);

    expect(farm.net?.status).toBe('dirty');
  });

  it('stay when the previous location is deleted', () => {
    const store = farm.logEvent(STORE);
    farm.applyInput({ op: 'location.delete', payload: { id: TEST_IDS.cage } });

    farm.voidEvent(store);

    expect(farm.net).toMatchObject({ status: 'storage', locationId: TEST_IDS.warehouse });
  });

  it('stay when the previous location no longer suits the previous status', () => {
    farm = new RuleFixture({ status: 'deployed' });
    const recovery = farm.logEvent(createStatusChange('recover', TEST_IDS.washingStation));
    farm.applyInput({ op: 'location.update', payload: { id: TEST_IDS.cage, kind: 'warehouse' } });

    farm.voidEvent(recovery);

    expect(farm.net).toMatchObject({ status: 'dirty', locationId: TEST_IDS.washingStation });
  });
});

describe('the last test and treatment after a void', () => {
  it('clear a mistaken failure, along with its status', () => {
    const expected = { ...farm.net, version: 3, updatedAt: NOW };

    farm.voidEvent(farm.logTest(8.5));

    expect(farm.net).toEqual(expected);
  });

  it('show the earlier failure again when the pass is voided', () => {
    const failure = farm.logTest(45.5, getJuneTimestamp(10));

    farm.voidEvent(farm.logTest(80));

    expect(farm.net).toMatchObject({
      lastTestAt: failure.at,
      testResultKg: 45.5,
      testPassed: false,
    });
  });

  it('fall back to the initial test', () => {
    const initialTestAt = getJuneTimestamp(1);
    farm = new RuleFixture({ initialTestAt, initialTestResultKg: 90 });

    farm.voidEvent(farm.logTest(80));

    expect(farm.net).toMatchObject({ lastTestAt: initialTestAt, testResultKg: 90 });
  });

  it('fall back to the previous treatment', () => {
    const treatment = { type: 'treatment', chemical: 'Wax coating' } as const;
    const { at } = farm.logEvent({ ...treatment, at: getJuneTimestamp(10) });

    farm.voidEvent(farm.logEvent(treatment));

    expect(farm.net?.lastTreatmentAt).toBe(at);
  });
});
