import { STATUS_STYLES } from '../../components/icons';
import type { Option } from '../../components/ui';
import { STATUS_LABELS } from '../../domain/labels';
import { zNetStatus, type NetStatus } from '../../generated/zod.gen';

export const STATUS_OPTIONS: Option<NetStatus>[] = zNetStatus.options.map((status) => ({
  value: status,
  label: STATUS_LABELS[status],
  icon: STATUS_STYLES[status].icon,
}));
