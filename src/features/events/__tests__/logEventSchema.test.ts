import { createTestNet } from '../../../../tests/support/records';
import {
  createLogEventSchema,
  EMPTY_LOG_EVENT_VALUES,
  type LogEventValues,
} from '../logEventSchema';

const NOW = '2026-06-01T10:00:00.000Z';
const schema = createLogEventSchema(createTestNet(), () => new Date(NOW));

function parseInspection(values: Partial<LogEventValues> = {}) {
  return schema.safeParse({ ...EMPTY_LOG_EVENT_VALUES, type: 'inspection', ...values });
}

it('outputs no time unless the user picked one', () => {
  expect(parseInspection().data).toEqual({ type: 'inspection', repairNote: null, note: null });
});

it('refuses a time in the future', () => {
  const actual = parseInspection({ at: '2026-06-01T10:01:00.000Z' });

  expect(actual.error?.issues).toMatchObject([
    { path: ['at'], message: 'Choose a time that is not in the future.' },
  ]);
});

it('keeps a count of 0 holes', () => {
  expect(parseInspection({ holesFound: '0' }).data).toMatchObject({ holesFound: 0 });
});

it('refuses a fractional count of holes', () => {
  const actual = parseInspection({ holesFound: '1,5' });

  expect(actual.error?.issues).toMatchObject([
    { path: ['holesFound'], message: 'Enter a whole number.' },
  ]);
});
