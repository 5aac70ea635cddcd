import { NOT_RECORDED } from './reportText';
import type { NetCondition, ReportFact } from './types';
import type { Net } from '../../generated/zod.gen';
import { formatCount } from '../format';
import { STATUS_LABELS } from '../labels';
import { getIdentityAttributes, getOriginAttributes, type ValuesByLabel } from '../netAttributes';

function listFacts(valuesByLabel: ValuesByLabel): ReportFact[] {
  return Object.entries(valuesByLabel).map(([label, value = NOT_RECORDED]) => ({ label, value }));
}

function describeInterval(intervalDays: number | null): string {
  return intervalDays === null ? 'Not required' : formatCount(intervalDays, 'day');
}

export function listIdentityFacts(net: Net): ReportFact[] {
  return listFacts(getIdentityAttributes(net));
}

export function listOriginFacts(net: Net): ReportFact[] {
  return listFacts(getOriginAttributes(net));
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
