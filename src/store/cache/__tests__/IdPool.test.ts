import { createTestEvent, TEST_IDS } from '../../../../tests/support/records';
import { IdPool } from '../IdPool';

it('changes no value of an event, and adds no field', () => {
  const { cage, warehouse } = TEST_IDS;
  const expected = [
    createTestEvent(),
    createTestEvent({ type: 'move', fromLocationId: cage, toLocationId: warehouse }),
    createTestEvent({ type: 'move', fromLocationId: warehouse, toLocationId: cage }),
  ];
  const actual = expected.map((event) => ({ ...event }));

  new IdPool().internEventIds(actual);

  expect(actual).toStrictEqual(expected);
});
