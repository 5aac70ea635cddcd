import { createTestNet, TEST_IDS } from '../../../tests/support/records';
import { compareStock } from '../stockTake';

const EMPTY_RESULT = { found: [], missing: [], elsewhere: [] };
const netAtCage = createTestNet({ locationId: TEST_IDS.cage });

it('counts a scanned net that is recorded here as found', () => {
  const actual = compareStock([netAtCage], TEST_IDS.cage, [netAtCage.id]);

  expect(actual).toEqual({ ...EMPTY_RESULT, found: [netAtCage] });
});

it('counts an unscanned net that is recorded here as missing', () => {
  const actual = compareStock([netAtCage], TEST_IDS.cage, []);

  expect(actual).toEqual({ ...EMPTY_RESULT, missing: [netAtCage] });
});

it('counts a scanned net from another location as recorded elsewhere', () => {
  const actual = compareStock([netAtCage], TEST_IDS.warehouse, [netAtCage.id]);

  expect(actual).toEqual({ ...EMPTY_RESULT, elsewhere: [netAtCage] });
});

it('ignores an unscanned net from another location', () => {
  expect(compareStock([netAtCage], TEST_IDS.warehouse, [])).toEqual(EMPTY_RESULT);
});

it('never counts an archived net as missing', () => {
  expect(compareStock([{ ...netAtCage, archived: true }], TEST_IDS.cage, [])).toEqual(EMPTY_RESULT);
});
