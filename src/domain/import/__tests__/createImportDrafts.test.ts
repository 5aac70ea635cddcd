import { randomUUID } from 'node:crypto';

import { createTestRecords } from '../../../../tests/support/records';
import { findNetByCode } from '../../records/queries';
import { createImportDrafts } from '../createImportDrafts';
import { parseNetRegister } from '../parseNetRegister';
import { planImport } from '../planImport';
import { applyPlannedNets, importRegister } from './importFixture';

const TEXT = `Code;Status;Site;Location;Minimum strength;Test result
K-1;Clean;Værøy;Shed;60;45,5
K-2;Dirty;Værøy;Shed;60;72`;

const RECORDS = createTestRecords();
const PLAN = planImport(parseNetRegister(TEXT), RECORDS);

it('creates a site and a location once, before their nets', () => {
  const actual = createImportDrafts(PLAN.nets, RECORDS, randomUUID).map(({ op }) => op);

  expect(actual).toEqual(['site.create', 'location.create', 'net.create', 'net.create']);
});

it('creates only the rest of a plan that was interrupted', () => {
  const records = applyPlannedNets(PLAN.nets.slice(0, 1), RECORDS);

  const actual = createImportDrafts(PLAN.nets, records, randomUUID);

  expect(actual).toMatchObject([{ op: 'net.create', payload: { code: 'K-2' } }]);
});

it('adds nothing when the same file is imported twice', () => {
  const expected = importRegister(TEXT, RECORDS);

  expect(importRegister(TEXT, expected)).toEqual(expected);
});

it('records a result below the minimum as a failed test', () => {
  expect(findNetByCode(importRegister(TEXT, RECORDS), 'K-1')?.testPassed).toBe(false);
});
