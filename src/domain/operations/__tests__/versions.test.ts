import { NOW, UNUSED_ID } from './RuleFixture';
import {
  createTestEvent,
  createTestNet,
  createTestRecords,
} from '../../../../tests/support/records';
import type { OperationInput } from '../types';
import { findVersionedNet } from '../versions';

const net = createTestNet();
const wash = createTestEvent();
const records = createTestRecords({ nets: [net], events: [wash] });
const { id } = net;
const EVENT = { id: UNUSED_ID, netId: id, at: NOW };

describe('findVersionedNet', () => {
  it.each<OperationInput>([
    { op: 'net.update', payload: { id } },
    { op: 'net.link_tag', payload: { id, tagUid: '04A1B2C3' } },
    { op: 'net.unlink_tag', payload: { id } },
    { op: 'net.archive', payload: { id } },
    { op: 'net.restore', payload: { id } },
    { op: 'event.create', payload: { ...EVENT, type: 'wash' } },
    { op: 'event.void', payload: { id: wash.id, voidReason: 'Wrong net' } },
  ])('finds the net of $op', (input) => {
    expect(findVersionedNet(records, input)).toBe(net);
  });

  it.each([
    { type: 'scan' },
    { type: 'inspection' },
    { type: 'wash', isHistoryOnly: true },
  ] as const)('finds none for the event %j', (fields) => {
    const payload = { ...EVENT, ...fields };

    expect(findVersionedNet(records, { op: 'event.create', payload })).toBeUndefined();
  });

  it('finds none for net.create, even with an existing id', () => {
    const payload = { id, code: net.code, locationId: net.locationId };

    expect(findVersionedNet(records, { op: 'net.create', payload })).toBeUndefined();
  });
});
