import { expectRuleError, NOW, UNUSED_ID } from './RuleFixture';
import { validateOperation } from '../validateOperation';

const id = UNUSED_ID;
const EVENT = { id, netId: id, at: NOW };
const CLOCK = { id, at: NOW, locationDenied: false };

function createRawOperation(op: string, payload: unknown) {
  return { id, op, payload, createdAt: NOW };
}

it.each([
  ['event.create', { ...EVENT, type: 'wash', at: '1970-01-01T00:00:00Z' }],
  ['event.create', { ...EVENT, type: 'status_change', statusAction: 'recover', toLocationId: id }],
  ['net.update', { id, purchaseDate: '2100-12-31', initialTestAt: null }],
  ['shift.clock_in', { ...CLOCK, lat: 0, lon: 0 }],
  ['shift.clock_out', { ...CLOCK, locationDenied: true }],
])('accepts %s with %j', (op, payload) => {
  const operation = createRawOperation(op, payload);

  expect(validateOperation(operation)).toEqual(operation);
});

it.each([
  ['op', 'net.delete', { id }],
  ['payload', 'net.update', null],
  ['payload', 'event.create', null],
  ['name', 'site.create', { id, name: '  ' }],
  ['meshMm', 'net.update', { id, meshMm: 0 }],
  ['status', 'net.update', { id, status: 'deployed' }],
  ['purchaseDate', 'net.update', { id, purchaseDate: '1969-12-31' }],
  ['dueDate', 'task.update', { id, dueDate: '2101-01-01' }],
  ['status', 'task.update', { id, status: 'done' }],
  ['type', 'event.create', { ...EVENT, type: 'paint' }],
  ['at', 'event.create', { ...EVENT, type: 'wash', at: '0000-01-01T00:00:00+01:00' }],
  ['chemical', 'event.create', { ...EVENT, type: 'treatment' }],
  ['note', 'event.create', { ...EVENT, type: 'scan', note: 'Seen' }],
  [
    'breakingStrengthKg',
    'event.create',
    { ...EVENT, type: 'strength_test', breakingStrengthKg: -1 },
  ],
  [
    'toLocationId',
    'event.create',
    { ...EVENT, type: 'status_change', statusAction: 'mark_dirty', toLocationId: id },
  ],
  ['lat', 'shift.clock_in', { ...CLOCK, lon: 8.5 }],
  ['lon', 'shift.clock_in', { ...CLOCK, lat: 63.7 }],
  ['locationDenied', 'shift.clock_out', { ...CLOCK, locationDenied: true, lat: 63.7, lon: 8.5 }],
])('names an invalid %s of %s', (fieldName, op, payload) => {
  const operation = createRawOperation(op, payload);

  expectRuleError(() => validateOperation(operation), 'validation_failed', fieldName);
});

it('names a createdAt outside the supported years', () => {
  const operation = {
    ...createRawOperation('net.update', { id }),
    createdAt: '2101-01-01T00:00:00Z',
  };

  expectRuleError(() => validateOperation(operation), 'validation_failed', 'createdAt');
});
