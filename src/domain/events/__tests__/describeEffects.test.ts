import {
  createTestEvent,
  createTestMember,
  createTestNet,
  createTestRecords,
  createTestTask,
} from '../../../../tests/support/records';
import type { Net, NetEvent } from '../../../generated/zod.gen';
import type { RecordChanges } from '../../records/farmRecords';
import { mergeRecords } from '../../records/RecordsBuilder';
import type { LoggedEventType } from '../../transitions';
import { describeEventEffect, listFailedTestEffects, listVoidEffects } from '../describeEffects';

const EARLIER = '2026-06-01T10:00:00Z';
const LATER = '2026-06-02T10:00:00Z';

describe('describeEventEffect', () => {
  it.each<[LoggedEventType, Partial<Net>, string]>([
    ['wash', {}, 'The status changes to Clean.'],
    ['wash', { statusChangedAt: LATER }, 'The status stays Dirty'],
    ['wash', { testPassed: false }, 'The failed test stands'],
    ['repair', {}, 'The status changes to In repair.'],
    ['treatment', {}, "becomes the net's last treatment"],
    ['treatment', { lastTreatmentAt: LATER }, 'the due date does not change'],
    ['strength_test', { lastTestAt: LATER }, 'A later test is on record'],
    ['strength_test', { statusChangedAt: LATER }, 'last test. The status stays Dirty'],
    ['move', {}, "becomes the net's location"],
    ['move', { locationChangedAt: LATER }, 'Not applied'],
    ['move', { statusChangedAt: LATER }, 'Not applied'],
  ])('describes a backdated %s of a dirty net with %j', (type, fields, expected) => {
    const net = createTestNet({ status: 'dirty', ...fields });

    expect(describeEventEffect(net, { type, at: EARLIER })).toContain(expected);
  });
});

describe('listFailedTestEffects', () => {
  it('says that a deployed net stays at its cage', () => {
    const actual = listFailedTestEffects(createTestNet({ status: 'deployed' }), undefined);

    expect(actual).toContainEqual(expect.stringContaining('still at its cage'));
  });

  it('names no consequence of a failure that a later test replaces', () => {
    const actual = listFailedTestEffects(createTestNet({ lastTestAt: LATER }), EARLIER);

    expect(actual).toEqual([expect.stringContaining('A later test is on record')]);
  });
});

describe('listVoidEffects', () => {
  function listEffects(net: Net, event: NetEvent, otherRows: RecordChanges = {}) {
    const records = mergeRecords(createTestRecords({ nets: [net], events: [event] }), otherRows);
    return listVoidEffects(records, createTestMember(), net, event);
  }
  const failedTest = createTestEvent({ type: 'strength_test', at: EARLIER, passed: false });

  it('says that the failed flag is removed', () => {
    const actual = listEffects(
      createTestNet({ lastTestAt: EARLIER, testPassed: false }),
      failedTest,
    );

    expect(actual).toContain('The “Failed test” flag is removed.');
  });

  it('warns that an earlier failure counts again', () => {
    const passedTest = createTestEvent({ type: 'strength_test', at: LATER, passed: true });
    const net = createTestNet({ lastTestAt: LATER, testPassed: true });

    const actual = listEffects(net, passedTest, { events: [failedTest] });

    expect(actual).toContainEqual(expect.stringContaining('the net is flagged'));
  });

  it('says that a completed task is reopened', () => {
    const inspection = createTestEvent({ type: 'inspection' });
    const task = createTestTask({ status: 'done', doneEventId: inspection.id });

    const actual = listEffects(createTestNet(), inspection, { tasks: [task] });

    expect(actual).toEqual(['The task that it completed is reopened.']);
  });
});
