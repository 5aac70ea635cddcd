import { useTodayNumber } from '../../../components/hooks/useNow';
import { describeFailedTest, getDueBadge } from '../../../components/nets/netFlagBadges';
import { useNetLocation } from '../../../components/nets/useNetLocation';
import { Banner } from '../../../components/ui';
import { getDueFlag, getDueStatus, hasFailedTest } from '../../../domain/dueDates';
import { findUnresolvedDeployment } from '../../../domain/events/findUnresolvedDeployment';
import { formatDate } from '../../../domain/format';
import { NET_FLAG_LABELS } from '../../../domain/labels';
import { getNetEvents } from '../../../domain/records/queries';
import type { Net } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';

const KINDS = ['test', 'treatment'] as const;
const FAILED_TEST_TEXT = 'It stays flagged until it passes a new strength test.';
const MOVE_TEXT = 'Once it is ashore, logistics or a site manager logs the move.';

export function NetFlagBanners({ net }: { net: Net }) {
  const todayNumber = useTodayNumber();
  const { location } = useNetLocation(net);
  const events = useAppSelector((state) => getNetEvents(selectRecords(state), net.id));
  const unresolvedDeployment = findUnresolvedDeployment(net, events);
  const dueFlag = getDueFlag(net, todayNumber);
  const dueLines = KINDS.map((kind) => getDueBadge(net, kind, todayNumber)?.label).filter(Boolean);
  const isDueNow = KINDS.some(
    (kind) => getDueStatus(net, kind, todayNumber).state === 'never_done',
  );
  // A failed test ends the Deployed status, so Recover is not offered for this net.
  const isAwaitingMove = location?.kind === 'cage' && net.status === 'in_repair' && !net.archived;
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
      {unresolvedDeployment && (
        <Banner
          tone="warning"
          title="This net may be in the water"
          message={`A deployment on ${formatDate(unresolvedDeployment.at)} was not applied. Check where the net is.`}
        />
      )}
      {hasFailedTest(net) && (
        <Banner
          tone="danger"
          title={describeFailedTest(location)}
          message={isAwaitingMove ? `${FAILED_TEST_TEXT} ${MOVE_TEXT}` : FAILED_TEST_TEXT}
        />
      )}
      {dueFlag && (
        <Banner
          tone={dueFlag === 'overdue' ? 'danger' : 'warning'}
          icon="time-outline"
          title={isDueNow ? undefined : NET_FLAG_LABELS[dueFlag]}
          message={dueLines.join('\n')}
        />
      )}
    </>
  );
}
