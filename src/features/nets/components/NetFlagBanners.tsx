import { useTodayNumber } from '../../../components/hooks/useNow';
import { describeFailedTest, getDueBadge } from '../../../components/nets/netFlagBadges';
import { useNetLocation } from '../../../components/nets/useNetLocation';
import { Banner } from '../../../components/ui';
import { getDueFlag, hasFailedTest } from '../../../domain/dueDates';
import { NET_FLAG_LABELS } from '../../../domain/labels';
import type { Net } from '../../../generated/zod.gen';

export function NetFlagBanners({ net }: { net: Net }) {
  const todayNumber = useTodayNumber();
  const { location } = useNetLocation(net);
  const dueFlag = getDueFlag(net, todayNumber);
  const dueLines = [
    getDueBadge(net, 'test', todayNumber)?.label,
    getDueBadge(net, 'treatment', todayNumber)?.label,
  ].filter(Boolean);
  return (
    <>
      {net.archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title="Archived"
          message="This net is read-only until a site manager restores it."
        />
      )}
      {hasFailedTest(net) && (
        <Banner
          tone="danger"
          title={describeFailedTest(location)}
          message="This net stays flagged until it passes a new strength test."
        />
      )}
      {dueFlag && (
        <Banner
          tone={dueFlag === 'overdue' ? 'danger' : 'warning'}
          icon="time-outline"
          title={NET_FLAG_LABELS[dueFlag]}
          message={dueLines.join('\n')}
        />
      )}
    </>
  );
}
