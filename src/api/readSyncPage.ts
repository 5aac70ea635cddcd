import type { AxiosResponse } from 'axios';
import * as z from 'zod';

import { parseBody, readBody } from './httpClient';
import type { RecordChanges } from '../domain/records/farmRecords';
import { zRecords, zSyncPage, type SyncPage } from '../generated/zod.gen';

/** About as many events as fit in one cache chunk. */
const ROWS_PER_SLICE = 600;

const tableNameSchema = zRecords.keyof();
const envelopeSchema = zSyncPage.extend({
  records: z.looseRecord(tableNameSchema, z.array(z.unknown())),
});
const sliceSchema = zRecords.partial();

export interface SlicedSyncPage extends Omit<SyncPage, 'records'> {
  /** Validates each slice of rows as it is taken, and throws a ConnectionError at an invalid one. */
  readSlices: () => Iterable<RecordChanges>;
}

/** Validating a whole page at once would delay the request for the next one, and block the UI. */
export async function readSyncPage(request: Promise<AxiosResponse>): Promise<SlicedSyncPage> {
  const { records, ...envelope } = await readBody(envelopeSchema, request);

  function* readSlices(): Generator<RecordChanges> {
    for (const tableName of tableNameSchema.options) {
      const rows = records[tableName];
      for (let index = 0; index < rows.length; index += ROWS_PER_SLICE) {
        const data = { [tableName]: rows.slice(index, index + ROWS_PER_SLICE) };
        yield parseBody(sliceSchema, { status: 200, data });
      }
    }
  }

  return { ...envelope, readSlices };
}
