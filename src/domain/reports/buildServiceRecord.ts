import { DateFormatter } from './DateFormatter';
import { buildNetCondition } from './netCondition';
import { listConditionFacts, listIdentityFacts, listOriginFacts } from './netFacts';
import { listNetEntries } from './reportEntries';
import type { ServiceRecord } from './types';
import type { Net } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';
import { getNetEvents } from '../records/queries';

/** `records` must hold the whole history. */
export function buildServiceRecord(
  records: FarmRecords,
  net: Net,
  todayNumber: number,
): ServiceRecord {
  const context = { records, todayNumber, formatter: new DateFormatter() };
  const condition = buildNetCondition(context, net);
  return {
    net,
    flags: condition.flags,
    identityFacts: listIdentityFacts(net),
    originFacts: listOriginFacts(net),
    conditionFacts: listConditionFacts(condition),
    entries: listNetEntries(context, net, getNetEvents(records, net.id)),
  };
}
