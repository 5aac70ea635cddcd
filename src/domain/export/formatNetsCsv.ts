import type { Net } from '../../generated/zod.gen';
import { toCalendarDate } from '../calendarDates';
import { formatCsv, type CsvCell } from './formatCsv';
import { escapeReservedText } from '../import/cellText';
import { REGISTER_FIELDS, REGISTER_HEADINGS, type RegisterField } from '../import/registerFields';
import { LOCATION_KIND_LABELS, STATUS_LABELS } from '../labels';
import type { FarmRecords } from '../records/farmRecords';

const NOT_REQUIRED = 'Not required';

function getFieldValues(net: Net, records: FarmRecords): Record<RegisterField, CsvCell> {
  const location = records.locations.get(net.locationId);
  return {
    code: net.code,
    name: net.name,
    status: STATUS_LABELS[net.status],
    siteName: records.sites.get(net.siteId)?.name,
    locationName: location?.name,
    locationKind: location && LOCATION_KIND_LABELS[location.kind],
    material: net.material,
    meshMm: net.meshMm,
    circumferenceM: net.circumferenceM,
    depthM: net.depthM,
    minimumStrengthKg: net.minimumStrengthKg,
    initialTestAt: net.lastTestAt && toCalendarDate(net.lastTestAt),
    initialTestResultKg: net.testResultKg,
    testIntervalDays: net.testIntervalDays ?? NOT_REQUIRED,
    initialTreatmentAt: net.lastTreatmentAt && toCalendarDate(net.lastTreatmentAt),
    treatmentIntervalDays: net.treatmentIntervalDays ?? NOT_REQUIRED,
    manufacturer: net.manufacturer,
    supplier: net.supplier,
    serialNumber: net.serialNumber,
    purchaseDate: net.purchaseDate,
    // Without the colons, a spreadsheet would turn a UID such as 04123E56 into a number.
    tagUid: net.tagUid?.match(/../g)?.join(':'),
    archived: net.archived ? 'Yes' : 'No',
    note: net.note,
  };
}

function formatCell(value: CsvCell): CsvCell {
  if (typeof value === 'string') return escapeReservedText(value);
  // 1.234 is 1234 in much of Europe. With a fourth decimal, it has one reading.
  return /\.\d{3}$/.test(String(value)) ? value?.toFixed(4) : value;
}

/** A net register that `parseNetRegister` reads back unchanged. */
export function formatNetsCsv(nets: readonly Net[], records: FarmRecords): string {
  const rows = nets.map((net) => {
    const values = getFieldValues(net, records);
    return REGISTER_FIELDS.map((field) => formatCell(values[field]));
  });
  return formatCsv(Object.values(REGISTER_HEADINGS), rows);
}
