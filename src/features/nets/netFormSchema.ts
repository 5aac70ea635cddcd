import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { toCalendarDate } from '../../domain/calendarDates';
import {
  createNumberField,
  createOptionalNumberField,
  createOptionalTextField,
  createTextField,
} from '../../domain/fieldSchemas';
import { NET_DEFAULTS } from '../../domain/operations/netRules';
import {
  zNetCreatePayload,
  zNetStatus,
  zOptionalCalendarDate,
  type Net,
} from '../../generated/zod.gen';

const limits = zNetCreatePayload.shape;
const EMPTY_INTERVAL_MESSAGE = 'Enter the number of days, or tick Not required.';

export const netFormSchema = z.object({
  code: createTextField(limits.code, "Enter the net's code."),
  name: createOptionalTextField(limits.name),
  status: zNetStatus,
  locationId: z.string().min(1, 'Choose where the net is.'),
  material: createOptionalTextField(limits.material),
  meshMm: createOptionalNumberField(limits.meshMm),
  circumferenceM: createOptionalNumberField(limits.circumferenceM),
  depthM: createOptionalNumberField(limits.depthM),
  minimumStrengthKg: createOptionalNumberField(limits.minimumStrengthKg).transform(
    (strengthKg) => strengthKg ?? NET_DEFAULTS.minimumStrengthKg,
  ),
  // A null interval is "Not required".
  testIntervalDays: createNumberField(limits.testIntervalDays, EMPTY_INTERVAL_MESSAGE).nullable(),
  treatmentIntervalDays: createNumberField(
    limits.treatmentIntervalDays,
    EMPTY_INTERVAL_MESSAGE,
  ).nullable(),
  initialTestAt: zOptionalCalendarDate,
  initialTestResultKg: createOptionalNumberField(limits.initialTestResultKg),
  initialTreatmentAt: zOptionalCalendarDate,
  manufacturer: createOptionalTextField(limits.manufacturer),
  supplier: createOptionalTextField(limits.supplier),
  serialNumber: createOptionalTextField(limits.serialNumber),
  purchaseDate: zOptionalCalendarDate,
  note: createOptionalTextField(limits.note),
});

export type NetFormValues = z.input<typeof netFormSchema>;
export type NetFormOutput = z.output<typeof netFormSchema>;
export type NetFormHandle = UseFormReturn<NetFormValues, unknown, NetFormOutput>;

/** The values that the form opens with: those of `net`, or the defaults for a new net. */
export function getInitialFormValues(net: Net | undefined): NetFormValues {
  const { status, minimumStrengthKg, testIntervalDays, treatmentIntervalDays } =
    net ?? NET_DEFAULTS;
  return {
    code: net?.code ?? '',
    name: net?.name ?? '',
    status,
    locationId: net?.locationId ?? '',
    material: net?.material ?? '',
    meshMm: net?.meshMm?.toString() ?? '',
    circumferenceM: net?.circumferenceM?.toString() ?? '',
    depthM: net?.depthM?.toString() ?? '',
    minimumStrengthKg: minimumStrengthKg === 0 ? '' : minimumStrengthKg.toString(),
    testIntervalDays: testIntervalDays?.toString() ?? null,
    treatmentIntervalDays: treatmentIntervalDays?.toString() ?? null,
    initialTestAt: net?.initialTestAt ? toCalendarDate(net.initialTestAt) : null,
    initialTestResultKg: net?.initialTestResultKg?.toString() ?? '',
    initialTreatmentAt: net?.initialTreatmentAt ? toCalendarDate(net.initialTreatmentAt) : null,
    manufacturer: net?.manufacturer ?? '',
    supplier: net?.supplier ?? '',
    serialNumber: net?.serialNumber ?? '',
    purchaseDate: net?.purchaseDate ?? null,
    note: net?.note ?? '',
  };
}
