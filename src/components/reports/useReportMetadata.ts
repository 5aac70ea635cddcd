import type { ReportMetadata } from '../../domain/reports/reportMetadata';
import { selectSyncTime } from '../../store/cache/cacheSlice';
import { useAppSelector, useSession } from '../../store/hooks';
import { selectNotSentCount } from '../../store/outbox/notSentSelectors';
import { selectPendingCount } from '../../store/outbox/outboxSlice';
import { selectOrganisation } from '../../store/selectors';
import { useNow } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';

/** The metadata of a report that the signed-in member makes now. */
export function useReportMetadata(): ReportMetadata {
  const { clock } = useServices();
  const { member } = useSession();
  return {
    organisationName: useAppSelector(selectOrganisation)?.name ?? '',
    authorName: member.name,
    createdAtMs: useNow().getTime(),
    timeZone: clock.getTimeZone(),
    lastSyncMs: useAppSelector(selectSyncTime)?.serverTimeMs,
    pendingCount: useAppSelector(selectPendingCount),
    notSentCount: useAppSelector(selectNotSentCount),
  };
}
