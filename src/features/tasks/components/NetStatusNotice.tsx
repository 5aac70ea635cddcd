import { Banner } from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import { LOGGED_EVENT_RULES } from '../../../domain/transitions';
import type { Net, TaskType } from '../../../generated/zod.gen';

/** Explains why work of `type` cannot be logged yet. Deployed is the only status that prevents it. */
export function NetStatusNotice({ net, type }: { net: Net; type: TaskType }) {
  if (LOGGED_EVENT_RULES[type].fromStatuses.includes(net.status)) return null;
  return (
    <Banner
      tone="info"
      title={`${net.code} is still deployed`}
      message={`A diver must recover it before the ${EVENT_TYPE_LABELS[type].toLowerCase()} can be logged.`}
    />
  );
}
