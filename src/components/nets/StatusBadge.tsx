import { STATUS_LABELS } from '../../domain/labels';
import type { NetStatus } from '../../generated/zod.gen';
import { STATUS_STYLES } from '../icons';
import { Badge } from '../ui';

export function StatusBadge({ status }: { status: NetStatus }) {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
