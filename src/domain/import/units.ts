import { normalizeKeyword } from './cellText';
import type { RegisterField } from './registerFields';

export interface Unit {
  dimension: 'length' | 'strength' | 'duration';
  symbol: string;
  /** The unit's size in millimetres, kilograms or days. */
  factor: number;
}

const KILOGRAMS_PER_NEWTON = 1 / 9.80665;

const unitsByKeyword = new Map<string, Unit>();

function defineUnit(dimension: Unit['dimension'], symbol: string, factor: number, aliases: string) {
  const unit: Unit = { dimension, symbol, factor };
  for (const name of [symbol, ...aliases.split(' ')]) unitsByKeyword.set(name.toLowerCase(), unit);
  return unit;
}

const MILLIMETRE = defineUnit('length', 'mm', 1, 'millimetre millimeter');
const METRE = defineUnit('length', 'm', 1000, 'metre meter mtr');
export const INCH = defineUnit('length', 'in', 25.4, `inch inches " ” '' ′′`);
defineUnit('length', 'cm', 10, 'centimetre centimeter');
defineUnit('length', 'ft', 304.8, "foot feet ' ’ ′");
defineUnit('length', 'yd', 914.4, 'yard');
defineUnit('length', 'ftm', 1828.8, 'fathom');

const KILOGRAM = defineUnit('strength', 'kg', 1, 'kgf kp kilo kilogram');
defineUnit('strength', 'lb', 0.45359237, 'lbf pound');
defineUnit('strength', 'N', KILOGRAMS_PER_NEWTON, 'newton');
defineUnit('strength', 'daN', 10 * KILOGRAMS_PER_NEWTON, 'decanewton');
defineUnit('strength', 'kN', 1000 * KILOGRAMS_PER_NEWTON, 'kilonewton');

const DAY = defineUnit('duration', 'days', 1, 'day d');
defineUnit('duration', 'weeks', 7, 'week wk');
defineUnit('duration', 'months', 365 / 12, 'month mth mo');
defineUnit('duration', 'years', 365, 'year yr');

/** The unit in which each numeric field is stored. */
export const FIELD_UNITS: Partial<Record<RegisterField, Unit>> = {
  meshMm: MILLIMETRE,
  circumferenceM: METRE,
  depthM: METRE,
  minimumStrengthKg: KILOGRAM,
  initialTestResultKg: KILOGRAM,
  testIntervalDays: DAY,
  treatmentIntervalDays: DAY,
};

/** Accepts any case, and plurals such as "lbs". */
export function findUnit(text: string): Unit | undefined {
  const keyword = normalizeKeyword(text);
  return unitsByKeyword.get(keyword) ?? unitsByKeyword.get(keyword.replace(/(..)s$/, '$1'));
}

export function convertUnit(value: number, source: Unit, target: Unit): number {
  if (source === target) return value;
  const converted = Number(((value * source.factor) / target.factor).toFixed(3));
  // Rounding an interval down never lets work fall due late.
  return target === DAY ? Math.floor(converted) : converted;
}
