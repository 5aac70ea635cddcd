import { findRecordName, type NameSources } from './recordNames';
import type { Operation } from '../../generated/zod.gen';
import { formatCount, formatDate, formatDateTime, formatShortCalendarDate } from '../format';
import { LOCATION_KIND_LABELS, ROLE_LABELS, STATUS_LABELS } from '../labels';
import { formatDegrees } from '../shifts';
import { TASK_STATUS_LABELS } from '../tasks';

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;

/** `describeOperation` and `getOperationTime` cover the excluded fields. */
type FieldName = Exclude<
  KeysOfUnion<Operation['payload']>,
  'id' | 'netId' | 'type' | 'statusAction' | 'at' | 'isHistoryOnly'
>;

type FieldValues = Partial<Record<string, string | number | boolean | null>>;

interface FieldFormat {
  label: string;
  /** By default the value is shown as it was entered. */
  formatValue?: (text: string, sources: NameSources) => string;
  /** For a field whose null means something other than "no value". */
  nullText?: string;
}

const createUnitFormatter = (unit: string) => (text: string) => `${text} ${unit}`;
const createLabelFormatter = (labels: Record<string, string>) => (text: string) =>
  labels[text] ?? text;

const formatKilograms = createUnitFormatter('kg');
const formatMetres = createUnitFormatter('m');
const formatDayCount = (text: string) => formatCount(Number(text), 'day');
const formatCoordinate = (text: string) => formatDegrees(Number(text));
const formatRecordName = (id: string, sources: NameSources) =>
  findRecordName(sources, id) ?? 'Unknown';

// In display order. A new payload field does not compile until it has an entry here.
const FIELD_FORMATS: Record<FieldName, FieldFormat> = {
  code: { label: 'Code' },
  name: { label: 'Name' },
  status: {
    label: 'Status',
    formatValue: createLabelFormatter({ ...STATUS_LABELS, ...TASK_STATUS_LABELS }),
  },
  kind: { label: 'Type', formatValue: createLabelFormatter(LOCATION_KIND_LABELS) },
  siteId: { label: 'Site', formatValue: formatRecordName },
  locationId: { label: 'Location', formatValue: formatRecordName },
  toLocationId: { label: 'To', formatValue: formatRecordName },
  licenceNumber: { label: 'Licence number' },
  tagUid: { label: 'Tag number' },

  material: { label: 'Material' },
  meshMm: { label: 'Mesh size', formatValue: createUnitFormatter('mm') },
  circumferenceM: { label: 'Circumference', formatValue: formatMetres },
  depthM: { label: 'Depth', formatValue: formatMetres },
  minimumStrengthKg: { label: 'Minimum strength', formatValue: formatKilograms },
  testIntervalDays: {
    label: 'Test interval',
    formatValue: formatDayCount,
    nullText: 'Not required',
  },
  treatmentIntervalDays: {
    label: 'Treatment interval',
    formatValue: formatDayCount,
    nullText: 'Not required',
  },
  initialTestAt: { label: 'Last test', formatValue: formatDate },
  initialTestResultKg: { label: 'Last test result', formatValue: formatKilograms },
  initialTreatmentAt: { label: 'Last treatment', formatValue: formatDate },
  manufacturer: { label: 'Manufacturer' },
  supplier: { label: 'Supplier' },
  serialNumber: { label: 'Serial number' },
  purchaseDate: { label: 'Purchase date', formatValue: formatShortCalendarDate },

  chemical: { label: 'Chemical' },
  dosage: { label: 'Dosage' },
  breakingStrengthKg: { label: 'Breaking strength', formatValue: formatKilograms },
  holesFound: { label: 'Holes found' },
  repairNote: { label: 'Repair' },
  repairFinished: {
    label: 'Finished',
    formatValue: createLabelFormatter({ true: 'Yes', false: 'No' }),
  },

  assigneeId: { label: 'Assigned to', formatValue: formatRecordName },
  dueDate: { label: 'Due', formatValue: formatShortCalendarDate },

  inAt: { label: 'Start', formatValue: formatDateTime },
  outAt: { label: 'Finish', formatValue: formatDateTime },
  lat: { label: 'Latitude', formatValue: formatCoordinate },
  lon: { label: 'Longitude', formatValue: formatCoordinate },
  locationDenied: {
    label: 'Location permission',
    formatValue: createLabelFormatter({ true: 'Denied', false: 'Allowed' }),
  },

  role: { label: 'Role', formatValue: createLabelFormatter(ROLE_LABELS) },
  active: {
    label: 'Account',
    formatValue: createLabelFormatter({ true: 'Active', false: 'Deactivated' }),
  },

  voidReason: { label: 'Reason' },
  correctionReason: { label: 'Reason' },
  note: { label: 'Note' },
};

/** Everything that the user entered for the operation, in the users' words. */
export function listEnteredValues(
  operation: Operation,
  sources: NameSources,
): { label: string; text: string }[] {
  const values: FieldValues = operation.payload;
  // Null clears a field in an update. Anywhere else it is a field that was left blank.
  const defaultNullText = operation.op.endsWith('.update') ? 'Cleared' : undefined;

  return Object.entries(FIELD_FORMATS).flatMap(([fieldName, format]) => {
    const { label, formatValue = String, nullText = defaultNullText } = format;
    const value = values[fieldName];
    if (value === undefined) return [];
    const text = value === null ? nullText : formatValue(String(value), sources);
    return text === undefined ? [] : [{ label, text }];
  });
}
