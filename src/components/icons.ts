import type { IconName } from './ui';
import type { QuickAction } from '../domain/transitions';
import type { EventType, LocationKind, NetStatus } from '../generated/zod.gen';
import type { ToneName } from '../theme/theme';

export const STATUS_STYLES: Record<NetStatus, { icon: IconName; tone: ToneName }> = {
  deployed: { icon: 'water-outline', tone: 'info' },
  clean: { icon: 'sparkles-outline', tone: 'success' },
  dirty: { icon: 'leaf-outline', tone: 'dirty' },
  in_repair: { icon: 'construct-outline', tone: 'repair' },
  storage: { icon: 'cube-outline', tone: 'neutral' },
};

export const LOCATION_KIND_ICONS: Record<LocationKind, IconName> = {
  cage: 'help-buoy-outline',
  warehouse: 'cube-outline',
  washing_station: 'sparkles-outline',
};

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  wash: 'sparkles-outline',
  treatment: 'flask-outline',
  repair: 'construct-outline',
  inspection: 'eye-outline',
  strength_test: 'barbell-outline',
  move: 'swap-horizontal-outline',
  status_change: 'sync-outline',
  scan: 'radio-outline',
};

export const QUICK_ACTION_ICONS: Record<QuickAction, IconName> = {
  deploy: 'water-outline',
  recover: 'boat-outline',
  wash: 'sparkles-outline',
  repair: 'construct-outline',
  finish_repair: 'checkmark-done-outline',
  mark_dirty: 'leaf-outline',
  move_to_storage: 'cube-outline',
  retrieve_clean: 'sparkles-outline',
  retrieve_dirty: 'leaf-outline',
};
