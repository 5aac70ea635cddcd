import { formatISO9075 } from 'date-fns';

import { formatCsv, type CsvCell } from './formatCsv';
import type { NetEvent } from '../../generated/zod.gen';
import { describeEvent } from '../describeEvent';
import { EVENT_FIELDS } from '../events/eventFields';
import { EVENT_TYPE_LABELS } from '../labels';
import type { FarmRecords } from '../records/farmRecords';

interface Column {
  label: string;
  unit?: string;
  getValue: (event: NetEvent, records: FarmRecords) => CsvCell;
}

// ISO 9075 is "2027-03-15 14:05:00" in the phone's time zone, which spreadsheets read as a date.
const COLUMNS: readonly Column[] = [
  { label: 'Date and time', getValue: ({ at }) => formatISO9075(at) },
  { label: 'Net', getValue: ({ netId }, { nets }) => nets.get(netId)?.code },
  { label: 'Type', getValue: ({ type }) => EVENT_TYPE_LABELS[type] },
  { label: 'Description', getValue: (event, { locations }) => describeEvent(event, locations) },
  { label: 'Person', getValue: ({ byMemberId }, { members }) => members.get(byMemberId)?.name },
  ...EVENT_FIELDS,
  { label: 'Failed test overridden', getValue: (event) => formatFlag(event.isFailedTestOverride) },
  { label: 'Not applied', getValue: (event) => formatFlag(event.isHistoryOnly) },
  { label: 'Voided on', getValue: ({ voidedAt }) => voidedAt && formatISO9075(voidedAt) },
  {
    label: 'Voided by',
    getValue: ({ voidedBy }, { members }) => voidedBy && members.get(voidedBy)?.name,
  },
  { label: 'Void reason', getValue: (event) => event.voidReason },
];

function formatFlag(isSet: boolean | undefined): CsvCell {
  return isSet ? 'Yes' : undefined;
}

export function formatEventsCsv(events: readonly NetEvent[], records: FarmRecords): string {
  return formatCsv(
    COLUMNS.map(({ label, unit }) => (unit ? `${label} (${unit})` : label)),
    events.map((event) => COLUMNS.map(({ getValue }) => getValue(event, records))),
  );
}
