import { createTestEvent } from '../../../../tests/support/records';
import type { RecordChanges } from '../../../domain/records/farmRecords';
import { encodeChunks } from '../encodeChunks';

it('splits a large table into chunks that hold every row in order', () => {
  const events = Array.from({ length: 300 }, () => createTestEvent({ note: 'ø'.repeat(2000) }));

  const chunks = [...encodeChunks({ events })].map((text) => JSON.parse(text) as RecordChanges);

  expect(chunks).toHaveLength(3);
  expect(chunks.flatMap((chunk) => chunk.events)).toEqual(events);
});

it('makes no chunk for an empty table', () => {
  expect([...encodeChunks({ events: [], nets: [] })]).toEqual([]);
});
