import { LOCATION_KIND_ICONS, STATUS_STYLES } from '../../components/icons';
import type { Option } from '../../components/ui';
import { LOCATION_KIND_LABELS, STATUS_LABELS } from '../../domain/labels';
import {
  zLocationKind,
  zNetStatus,
  type LocationKind,
  type NetStatus,
} from '../../generated/zod.gen';

export const STATUS_OPTIONS: Option<NetStatus>[] = zNetStatus.options.map((status) => ({
  value: status,
  label: STATUS_LABELS[status],
  icon: STATUS_STYLES[status].icon,
}));

export const LOCATION_KIND_OPTIONS: Option<LocationKind>[] = zLocationKind.options.map((kind) => ({
  value: kind,
  label: LOCATION_KIND_LABELS[kind],
  icon: LOCATION_KIND_ICONS[kind],
}));
