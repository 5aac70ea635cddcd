import { findDefaultDestination } from './defaultDestination';
import type { Net, NetStatus, Role, SiteLocation } from '../generated/zod.gen';
import { createEventDraft, createQuickActionDraft, type OperationDraft } from './operations/drafts';
import {
  hasPermission,
  isLocationKindAllowed,
  LOGGED_EVENT_RULES,
  QUICK_ACTION_RULES,
} from './transitions';

export type TakeOutStatus = 'clean' | 'dirty';

export type BulkRequest =
  | { action: 'move' | 'store'; toLocationId: string }
  | { action: 'take_out'; toStatus: TakeOutStatus }
  | { action: 'wash' };

export type BulkAction = BulkRequest['action'];

// Wash follows the quick action, so that a net in repair never becomes clean in a bulk action.
const BULK_ACTION_RULES = {
  move: LOGGED_EVENT_RULES.move,
  store: QUICK_ACTION_RULES.move_to_storage,
  take_out: QUICK_ACTION_RULES.retrieve_clean,
  wash: QUICK_ACTION_RULES.wash,
};

export function listBulkActions(role: Role): BulkAction[] {
  const actions = Object.keys(BULK_ACTION_RULES) as BulkAction[];
  return actions.filter((action) => hasPermission(role, BULK_ACTION_RULES[action]));
}

function describeWrongStatus(status: NetStatus, action: BulkAction): string {
  if (action === 'take_out') return 'Not in storage.';
  if (status === 'deployed') return 'Deployed. Recover first.';
  if (status === 'in_repair') return 'In repair. Finish the repair first.';
  if (action === 'store') return 'Already in storage. Use Move to change warehouse.';
  return status === 'storage' ? 'In storage. Take out first.' : 'Already clean.';
}

function findExclusionReason(
  net: Net,
  action: BulkAction,
  destination: SiteLocation | undefined,
): string | undefined {
  if (net.archived) return 'Archived. Ask a site manager to restore.';
  if (!BULK_ACTION_RULES[action].fromStatuses.includes(net.status)) {
    return describeWrongStatus(net.status, action);
  }
  if (action !== 'move' || !destination) return undefined;
  if (net.locationId === destination.id) return `Already at ${destination.name}.`;
  return isLocationKindAllowed(net.status, destination.kind)
    ? undefined
    : 'In storage. Take out first, or move to a warehouse.';
}

export interface BulkPlan {
  eligibleNets: Net[];
  /** Keyed by the reason, in the users' words. */
  excludedNetsByReason: Map<string, Net[]>;
}

/**
 * Splits `nets` into those that can take `action` and those that cannot. It reads the rule tables
 * directly, because a dry run of thousands of operations is too slow for a render.
 */
export function planBulkAction(
  nets: readonly Net[],
  action: BulkAction,
  destination?: SiteLocation,
): BulkPlan {
  const plan: BulkPlan = { eligibleNets: [], excludedNetsByReason: new Map() };
  for (const net of nets) {
    const reason = findExclusionReason(net, action, destination);
    if (reason === undefined) {
      plan.eligibleNets.push(net);
    } else {
      const excludedNets = plan.excludedNetsByReason.get(reason) ?? [];
      excludedNets.push(net);
      plan.excludedNetsByReason.set(reason, excludedNets);
    }
  }
  return plan;
}

export function createBulkDraft(netId: string, request: BulkRequest): OperationDraft {
  switch (request.action) {
    case 'move':
      return createEventDraft({ netId, type: 'move', toLocationId: request.toLocationId });
    case 'store':
      return createQuickActionDraft(netId, 'move_to_storage', {
        toLocationId: request.toLocationId,
      });
    case 'take_out':
      return createQuickActionDraft(netId, `retrieve_${request.toStatus}`);
    case 'wash':
      return createQuickActionDraft(netId, 'wash');
  }
}

/** The warehouse that Store preselects. Nets from several sites get none. */
export function findDefaultWarehouse(
  nets: readonly Net[],
  locations: readonly SiteLocation[],
): SiteLocation | undefined {
  const [firstNet] = nets;
  if (!firstNet || nets.some(({ siteId }) => siteId !== firstNet.siteId)) return undefined;
  return findDefaultDestination(firstNet, 'move_to_storage', locations);
}
