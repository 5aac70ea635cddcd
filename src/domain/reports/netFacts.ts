import { NOT_RECORDED } from './reportText';
import type { NetCondition, ReportFact } from './types';
import type { Net } from '../../generated/zod.gen';
import { parseCalendarDate } from '../calendarDates';
import { formatCount, formatDate } from '../format';
import { STATUS_LABELS } from '../labels';

function listFacts(valuesByLabel: Record<string, string | undefined>): ReportFact[] {
  return Object.entries(valuesByLabel).map(([label, value = NOT_RECORDED]) => ({ label, value }));
}

function appendUnit(value: number | undefined, unit: string): string {
  return value === undefined ? NOT_RECORDED : `${value} ${unit}`;
}

function describeInterval(intervalDays: number | null): string {
  return intervalDays === null ? 'Not required' : formatCount(intervalDays, 'day');
}

export function listIdentityFacts(net: Net): ReportFact[] {
  return listFacts({
    Code: net.code,
    Name: net.name,
    Tag: net.tagUid === undefined ? 'No tag' : 'Linked',
    Material: net.material,
    'Mesh size': appendUnit(net.meshMm, 'mm'),
    Circumference: appendUnit(net.circumferenceM, 'm'),
    Depth: appendUnit(net.depthM, 'm'),
  });
}

export function listOriginFacts(net: Net): ReportFact[] {
  return listFacts({
    Manufacturer: net.manufacturer,
    Supplier: net.supplier,
    'Serial number': net.serialNumber,
    Purchased: net.purchaseDate && formatDate(parseCalendarDate(net.purchaseDate)),
  });
}

export function listConditionFacts(condition: NetCondition): ReportFact[] {
  const { net } = condition;
  return listFacts({
    Status: STATUS_LABELS[net.status],
    Location: condition.locationText,
    'Last treatment': [condition.lastTreatmentText, condition.lastChemical]
      .filter(Boolean)
      .join(', '),
    'Treatment interval': describeInterval(net.treatmentIntervalDays),
    'Last test': condition.lastTestText,
    Result: condition.testResultText,
    'Current minimum': net.minimumStrengthKg > 0 ? `${net.minimumStrengthKg} kg` : 'Not set',
    'Test interval': describeInterval(net.testIntervalDays),
  });
}
