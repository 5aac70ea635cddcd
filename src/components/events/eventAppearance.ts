import { isEffectiveEvent } from '../../domain/records/queries';
import { QUICK_ACTION_RULES } from '../../domain/transitions';
import type { EventType, NetEvent } from '../../generated/zod.gen';
import type { ToneName } from '../../theme/theme';
import { EVENT_TYPE_ICONS, QUICK_ACTION_ICONS, STATUS_STYLES } from '../icons';
import { PENDING_BADGE } from '../pendingBadge';
import type { BadgeProps, IconName } from '../ui';

const EVENT_TYPE_TONES: Record<EventType, ToneName> = {
  wash: 'success',
  treatment: 'success',
  repair: 'repair',
  inspection: 'info',
  strength_test: 'success',
  move: 'neutral',
  status_change: 'neutral',
  scan: 'neutral',
};

function getEventTone(event: NetEvent): ToneName {
  if (!isEffectiveEvent(event)) return 'neutral';
  if (event.passed === false) return 'danger';
  return event.statusAction
    ? STATUS_STYLES[QUICK_ACTION_RULES[event.statusAction].toStatus].tone
    : EVENT_TYPE_TONES[event.type];
}

export function getEventIcon(event: NetEvent): { icon: IconName; tone: ToneName } {
  const { statusAction, type } = event;
  const icon = statusAction ? QUICK_ACTION_ICONS[statusAction] : EVENT_TYPE_ICONS[type];
  return { icon, tone: getEventTone(event) };
}

export function listEventBadges(event: NetEvent, isPending: boolean): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (event.voidedAt !== undefined) {
    badges.push({ label: 'Voided', tone: 'neutral', icon: 'ban-outline' });
  }
  if (event.isHistoryOnly) {
    badges.push({ label: 'Not applied', tone: 'warning', icon: 'warning-outline' });
  }
  if (event.isFailedTestOverride) {
    badges.push({ label: 'Failed test overridden', tone: 'danger', icon: 'alert-circle-outline' });
  }
  if (isPending) badges.push(PENDING_BADGE);
  return badges;
}
