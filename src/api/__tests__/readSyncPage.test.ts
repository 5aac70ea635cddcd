import type { AxiosResponse } from 'axios';

import { createTestEvent } from '../../../tests/support/records';
import { EMPTY_RECORDS } from '../../domain/records/farmRecords';
import { listRows } from '../../domain/records/recordChanges';
import { ConnectionError } from '../errors';
import { readSyncPage } from '../readSyncPage';

async function readRecordSlices(tables: Record<string, unknown>) {
  const data = {
    cursor: '1',
    hasMore: false,
    isCacheReset: false,
    serverTime: '2026-06-01T10:00:00Z',
    records: { ...listRows(EMPTY_RECORDS), ...tables },
  };
  const page = await readSyncPage(Promise.resolve({ status: 200, data } as AxiosResponse));
  return [...page.readSlices()];
}

const events = Array.from({ length: 1201 }, () => createTestEvent());

it('returns every row of a large table, in order', async () => {
  const slices = await readRecordSlices({ events });

  expect(slices).toHaveLength(3);
  expect(slices.flatMap((slice) => slice.events)).toEqual(events);
});

it('refuses an invalid row in the last slice', async () => {
  const slices = readRecordSlices({ events: [...events, { ...createTestEvent(), at: 'noon' }] });

  await expect(slices).rejects.toThrow(ConnectionError);
});

it('refuses a page that lacks a table', async () => {
  await expect(readRecordSlices({ nets: undefined })).rejects.toThrow(ConnectionError);
});

it('ignores a table that a later server adds', async () => {
  expect(await readRecordSlices({ moorings: [{ id: 1 }] })).toEqual([]);
});
