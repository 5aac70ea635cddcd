import type { Net, NetEvent } from '../../generated/zod.gen';
import { isEarlier } from '../timestamps';

/** A deployment marked "Not applied", after whose arrival nobody moved `net` or set its status. */
export function findUnresolvedDeployment(
  net: Net,
  events: readonly NetEvent[],
): NetEvent | undefined {
  if (net.status === 'deployed') return undefined;
  return events.find(
    ({ statusAction, isHistoryOnly, voidedAt, receivedAt }) =>
      statusAction === 'deploy' &&
      isHistoryOnly === true &&
      voidedAt === undefined &&
      !isEarlier(receivedAt, net.statusChangedAt) &&
      !isEarlier(receivedAt, net.locationChangedAt),
  );
}
