import { getDueFlag, getFlagDays, hasFailedTest, type NetFlag } from './dueDates';
import type { FarmRecords } from './records/farmRecords';
import type { Net, NetStatus } from '../generated/zod.gen';

const URGENT_NET_COUNT = 3;

export interface FlaggedNets {
  count: number;
  /** At most three, the most urgent first. */
  urgentNets: Net[];
}

export interface FarmOverview {
  netCount: number;
  statusCounts: Record<NetStatus, number>;
  flaggedNets: Record<NetFlag, FlaggedNets>;
}

type NetComparator = (left: Net, right: Net) => number;

function createPriorityComparator(isPreferred: (net: Net) => boolean): NetComparator {
  return (left, right) => Number(isPreferred(right)) - Number(isPreferred(left));
}

const preferDeployed = createPriorityComparator((net) => net.status === 'deployed');
const preferDueNow = createPriorityComparator((net) => getFlagDays(net).dueSoonFrom === -Infinity);

function compareOverdueNets(left: Net, right: Net): number {
  return (
    preferDeployed(left, right) || getFlagDays(left).overdueFrom - getFlagDays(right).overdueFrom
  );
}

function compareDueSoonNets(left: Net, right: Net): number {
  return preferDueNow(left, right) || compareOverdueNets(left, right);
}

// Keeping only the first few is much faster than sorting thousands of flagged nets.
function addFlaggedNet(flagged: FlaggedNets, net: Net, compareNets: NetComparator): void {
  flagged.count += 1;
  const leastUrgentNet = flagged.urgentNets[URGENT_NET_COUNT - 1];
  if (!leastUrgentNet || compareNets(net, leastUrgentNet) < 0) {
    flagged.urgentNets = [...flagged.urgentNets, net].sort(compareNets).slice(0, URGENT_NET_COUNT);
  }
}

/** The figures on Home. Archived nets are left out. */
export function getFarmOverview(
  nets: FarmRecords['nets'],
  locations: FarmRecords['locations'],
  todayNumber: number,
): FarmOverview {
  const preferAtCage = createPriorityComparator(
    (net) => locations.get(net.locationId)?.kind === 'cage',
  );
  const comparators = { overdue: compareOverdueNets, due_soon: compareDueSoonNets };
  const statusCounts = { deployed: 0, clean: 0, dirty: 0, in_repair: 0, storage: 0 };
  const flaggedNets: FarmOverview['flaggedNets'] = {
    failed: { count: 0, urgentNets: [] },
    overdue: { count: 0, urgentNets: [] },
    due_soon: { count: 0, urgentNets: [] },
  };
  let netCount = 0;
  for (const net of nets.values()) {
    if (net.archived) continue;
    netCount += 1;
    statusCounts[net.status] += 1;
    if (hasFailedTest(net)) addFlaggedNet(flaggedNets.failed, net, preferAtCage);
    const dueFlag = getDueFlag(net, todayNumber);
    if (dueFlag) addFlaggedNet(flaggedNets[dueFlag], net, comparators[dueFlag]);
  }
  return { netCount, statusCounts, flaggedNets };
}
