import type { NetEvent } from '../../generated/zod.gen';
import { describeTestOutcome, STATUS_LABELS } from '../labels';
import type { FarmRecords } from '../records/farmRecords';

interface EventField {
  label: string;
  unit?: string;
  /** Free text, which can run to several lines. */
  isLongText?: boolean;
  getValue: (event: NetEvent, records: FarmRecords) => string | number | undefined;
}

/** With the site, because several sites can each have a "Cage 1". */
function describeLocation(records: FarmRecords, locationId: string | undefined) {
  const location = locationId === undefined ? undefined : records.locations.get(locationId);
  return location && [location.name, records.sites.get(location.siteId)?.name].join(' · ');
}

/** The fields that only some events have, for the detail screen and the CSV export. */
export const EVENT_FIELDS: readonly EventField[] = [
  { label: 'Breaking strength', unit: 'kg', getValue: (event) => event.breakingStrengthKg },
  {
    label: 'Minimum strength',
    unit: 'kg',
    getValue: ({ minimumStrengthKg }) => (minimumStrengthKg === 0 ? undefined : minimumStrengthKg),
  },
  {
    label: 'Result',
    getValue: ({ type, passed, minimumStrengthKg }) =>
      type === 'strength_test' ? describeTestOutcome(passed, minimumStrengthKg) : undefined,
  },
  { label: 'Chemical', getValue: (event) => event.chemical },
  { label: 'Dosage', getValue: (event) => event.dosage },
  { label: 'Holes found', getValue: (event) => event.holesFound },
  { label: 'Status before', getValue: ({ fromStatus }) => fromStatus && STATUS_LABELS[fromStatus] },
  { label: 'Status after', getValue: ({ toStatus }) => toStatus && STATUS_LABELS[toStatus] },
  { label: 'From', getValue: (event, records) => describeLocation(records, event.fromLocationId) },
  { label: 'To', getValue: (event, records) => describeLocation(records, event.toLocationId) },
  { label: 'Repair details', isLongText: true, getValue: (event) => event.repairNote },
  { label: 'Note', isLongText: true, getValue: (event) => event.note },
];
