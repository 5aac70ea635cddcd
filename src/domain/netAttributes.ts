import { formatShortCalendarDate } from './format';
import type { Net } from '../generated/zod.gen';

/** Text for the profile and the reports. A value that was not recorded is undefined. */
export type ValuesByLabel = Record<string, string | undefined>;

function appendUnit(value: number | undefined, unit: string): string | undefined {
  return value === undefined ? undefined : `${value} ${unit}`;
}

export function getIdentityAttributes(net: Net): ValuesByLabel {
  return {
    Code: net.code,
    Name: net.name,
    Tag: net.tagUid === undefined ? 'No tag' : 'Linked',
    Material: net.material,
    'Mesh size': appendUnit(net.meshMm, 'mm'),
    Circumference: appendUnit(net.circumferenceM, 'm'),
    Depth: appendUnit(net.depthM, 'm'),
  };
}

export function getOriginAttributes(net: Net): ValuesByLabel {
  return {
    Manufacturer: net.manufacturer,
    Supplier: net.supplier,
    'Serial number': net.serialNumber,
    Purchased: net.purchaseDate && formatShortCalendarDate(net.purchaseDate),
  };
}
