import { NetCodesBanner } from './NetCodesBanner';
import type { BulkPlan } from '../../domain/bulkActions';
import { formatCount } from '../../domain/format';
import { ThemedText } from '../ui';

interface ExcludedNetsProps {
  plan: BulkPlan;
  /** Completes "cannot be", such as "stored". */
  pastParticiple: string;
}

/** Names each net that `plan` leaves out, under its reason. */
export function ExcludedNets({ plan, pastParticiple }: ExcludedNetsProps) {
  const groups = [...plan.excludedNetsByReason];
  const netCount = groups.reduce((sum, [, nets]) => sum + nets.length, 0);
  if (netCount === 0) return null;
  return (
    <>
      <ThemedText role="heading" font="bodyBold">
        {formatCount(netCount, 'net')} cannot be {pastParticiple}
      </ThemedText>
      {groups.map(([reason, nets]) => (
        <NetCodesBanner key={reason} tone="warning" title={reason} nets={nets} />
      ))}
    </>
  );
}
