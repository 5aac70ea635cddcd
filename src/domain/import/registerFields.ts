/** The fields of a net register, in the order of the export, with the heading that it writes. */
export const REGISTER_HEADINGS = {
  code: 'Code',
  name: 'Name',
  status: 'Status',
  siteName: 'Site',
  locationName: 'Location',
  locationKind: 'Location type',
  material: 'Material',
  meshMm: 'Mesh (mm)',
  circumferenceM: 'Circumference (m)',
  depthM: 'Depth (m)',
  minimumStrengthKg: 'Minimum strength (kg)',
  initialTestAt: 'Last test',
  initialTestResultKg: 'Test result (kg)',
  testIntervalDays: 'Test interval (days)',
  initialTreatmentAt: 'Last treatment',
  treatmentIntervalDays: 'Treatment interval (days)',
  manufacturer: 'Manufacturer',
  supplier: 'Supplier',
  serialNumber: 'Serial number',
  purchaseDate: 'Purchase date',
  tagUid: 'Tag UID',
  archived: 'Archived',
  note: 'Note',
} as const;

export type RegisterField = keyof typeof REGISTER_HEADINGS;

export const REGISTER_FIELDS = Object.keys(REGISTER_HEADINGS) as RegisterField[];

export const DATE_FIELDS: readonly RegisterField[] = [
  'initialTestAt',
  'initialTreatmentAt',
  'purchaseDate',
];

/** The field's heading without its unit, which a file can give differently. */
export function getFieldLabel(field: RegisterField): string {
  return REGISTER_HEADINGS[field].replace(/ \(.+\)$/, '');
}
