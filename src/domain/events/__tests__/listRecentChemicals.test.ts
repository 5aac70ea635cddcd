import { createTestEvent, createTestRecords } from '../../../../tests/support/records';
import type { NetEvent } from '../../../generated/zod.gen';
import { listRecentChemicals } from '../listRecentChemicals';

function createTreatment(chemical: string, dayOfMonth: number): NetEvent {
  return createTestEvent({
    type: 'treatment',
    chemical,
    at: new Date(2026, 5, dayOfMonth).toISOString(),
  });
}

const listChemicals = (events: NetEvent[]) =>
  listRecentChemicals(createTestRecords({ events }).eventsByNetId);

it('lists the six last used chemicals, latest first', () => {
  const events = ['A', 'B', 'C', 'D', 'E', 'F', 'G'].map(createTreatment);

  expect(listChemicals(events)).toEqual(['G', 'F', 'E', 'D', 'C', 'B']);
});

it('lists a chemical once, in its latest spelling', () => {
  expect(listChemicals([createTreatment('netwax', 1), createTreatment('Netwax', 2)])).toEqual([
    'Netwax',
  ]);
});

it('leaves out the chemical of a voided treatment', () => {
  const treatment = createTreatment('Netwxa', 1);

  expect(listChemicals([{ ...treatment, voidedAt: treatment.at }])).toEqual([]);
});
