import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { isEarlierDateRequired } from '../../domain/events/backdating';
import {
  createNumberField,
  createOptionalNumberField,
  createOptionalTextField,
  createTextField,
} from '../../domain/fieldSchemas';
import type { LoggedEventType } from '../../domain/transitions';
import {
  zHoleCount,
  zName,
  zOptionalNote,
  zOptionalText,
  zStrengthKg,
  type Net,
} from '../../generated/zod.gen';

/** The fields of every type, so that typed text survives a change of type. */
export interface LogEventValues {
  type: LoggedEventType | null;
  /** A timestamp that the user picked, or null for the moment of saving. */
  at: string | null;
  chemical: string;
  dosage: string;
  holesFound: string;
  repairNote: string;
  repairFinished: boolean;
  breakingStrengthKg: string;
  toLocationId: string;
  note: string;
}

export const EMPTY_LOG_EVENT_VALUES: LogEventValues = {
  type: null,
  at: null,
  chemical: '',
  dosage: '',
  holesFound: '',
  repairNote: '',
  repairFinished: false,
  breakingStrengthKg: '',
  toLocationId: '',
  note: '',
};

const damageFields = {
  holesFound: createOptionalNumberField(zHoleCount).transform((count) => count ?? undefined),
  repairNote: createOptionalTextField(zOptionalNote),
};

/** Outputs only the fields of the chosen type. */
export function createLogEventSchema(net: Net, getNow: () => Date) {
  const createCommonFields = <Type extends LoggedEventType>(type: Type) => ({
    type: z.literal(type),
    at: z
      .string()
      .optional()
      .refine(
        (at) => at === undefined || new Date(at) <= getNow(),
        'Choose a time that is not in the future.',
      )
      .refine(
        (at) => !isEarlierDateRequired(net, type, at),
        'Choose a time before the net was deployed.',
      ),
    note: createOptionalTextField(zOptionalNote),
  });

  return z.preprocess(
    (values: LogEventValues) => ({ ...values, at: values.at ?? undefined }),
    z.discriminatedUnion(
      'type',
      [
        z.object(createCommonFields('wash')),
        z.object({
          ...createCommonFields('treatment'),
          chemical: createTextField(zName, 'Enter the chemical.'),
          dosage: createOptionalTextField(zOptionalText),
        }),
        z.object({ ...createCommonFields('repair'), ...damageFields, repairFinished: z.boolean() }),
        z.object({ ...createCommonFields('inspection'), ...damageFields }),
        z.object({
          ...createCommonFields('strength_test'),
          breakingStrengthKg: createNumberField(zStrengthKg, 'Enter the breaking strength.'),
        }),
        z.object({
          ...createCommonFields('move'),
          toLocationId: z
            .string()
            .min(1, 'Choose a location.')
            .refine((locationId) => locationId !== net.locationId, 'The net is already there.'),
        }),
      ],
      { error: 'Choose what was done.' },
    ),
  );
}

export type LogEventOutput = z.output<ReturnType<typeof createLogEventSchema>>;
export type LogEventFormHandle = UseFormReturn<LogEventValues, unknown, LogEventOutput>;
