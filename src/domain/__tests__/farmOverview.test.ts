import { subDays } from 'date-fns';

import { createTestNet, createTestRecords } from '../../../tests/support/records';
import type { Net } from '../../generated/zod.gen';
import { getDayNumber } from '../dueDates';
import { getFarmOverview } from '../farmOverview';

const NOW = new Date(2027, 2, 10, 12);

function createNetTested(
  code: string,
  ageDays: number | undefined,
  fields: Partial<Net> = {},
): Net {
  const lastTestAt = ageDays === undefined ? undefined : subDays(NOW, ageDays).toISOString();
  return createTestNet({
    id: code,
    code,
    lastTestAt,
    testIntervalDays: 365,
    treatmentIntervalDays: null,
    ...fields,
  });
}

function getOverview(nets: Net[]) {
  const records = createTestRecords({ nets });
  return getFarmOverview(records.nets, records.locations, getDayNumber(NOW));
}

const listCodes = (nets: Net[]) => nets.map(({ code }) => code);

it('leaves archived nets out of the counts', () => {
  const actual = getOverview([
    createNetTested('A', 1),
    createNetTested('B', 1, { archived: true }),
  ]);

  expect(actual).toMatchObject({ netCount: 1, statusCounts: { clean: 1 } });
});

it('keeps the three most urgent overdue nets, deployed first', () => {
  const actual = getOverview([
    createNetTested('A', 380),
    createNetTested('B', 500),
    createNetTested('C', 400),
    createNetTested('D', 370, { status: 'deployed' }),
  ]);

  expect(listCodes(actual.flaggedNets.overdue.urgentNets)).toEqual(['D', 'B', 'C']);
});

it('puts a never-tested net at the head of the due-soon list', () => {
  const actual = getOverview([
    createNetTested('A', 364, { status: 'deployed' }),
    createNetTested('B', undefined),
  ]);

  expect(listCodes(actual.flaggedNets.due_soon.urgentNets)).toEqual(['B', 'A']);
});
