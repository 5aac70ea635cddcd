import { Banner } from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import { isBlockedByNetStatus } from '../../../domain/tasks';
import type { Net, TaskType } from '../../../generated/zod.gen';

/** Explains why work of `type` cannot be logged yet. */
export function NetStatusNotice({ net, type }: { net: Net; type: TaskType }) {
  if (!isBlockedByNetStatus(type, net)) return null;
  return (
    <Banner
      tone="info"
      title={`${net.code} is still deployed`}
      message={`A diver must recover it before the ${EVENT_TYPE_LABELS[type].toLowerCase()} can be logged.`}
    />
  );
}
