import { REGISTER_FIELDS, REGISTER_HEADINGS, type RegisterField } from './registerFields';
import { formatCsv, type CsvCell } from '../export/formatCsv';

// Tags are linked by scanning them, and nobody types in a net in order to archive it.
const TEMPLATE_FIELDS = REGISTER_FIELDS.filter(
  (field) => field !== 'tagUid' && field !== 'archived',
);

const EXAMPLE_ROW: Partial<Record<RegisterField, CsvCell>> = {
  code: 'EXAMPLE-1',
  name: 'Grower net',
  status: 'Deployed',
  siteName: 'North Bay',
  locationName: 'Cage 1',
  locationKind: 'Cage',
  material: 'Nylon',
  meshMm: 25,
  circumferenceM: 120,
  depthM: 20,
  minimumStrengthKg: 60,
  initialTestAt: '2025-03-14',
  initialTestResultKg: 85,
  testIntervalDays: 365,
  initialTreatmentAt: '2025-03-21',
  treatmentIntervalDays: 180,
  note: 'Replace this row with your nets. Only the code is required.',
};

/** An empty register with one example row. */
export function formatTemplateCsv(): string {
  return formatCsv(
    TEMPLATE_FIELDS.map((field) => REGISTER_HEADINGS[field]),
    [TEMPLATE_FIELDS.map((field) => EXAMPLE_ROW[field])],
  );
}
