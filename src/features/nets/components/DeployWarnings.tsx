import { useTodayNumber } from '../../../components/hooks/useNow';
import { Banner, LoadingView } from '../../../components/ui';
import { listDeployWarnings } from '../../../domain/deployWarnings';
import type { Net } from '../../../generated/zod.gen';
import { selectIsHistoryLoaded } from '../../../store/cache/cacheSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';

export function DeployWarnings({ net, cageId }: { net: Net; cageId: string | undefined }) {
  const records = useAppSelector(selectRecords);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const warnings = listDeployWarnings(records, net, cageId, useTodayNumber());
  return (
    <>
      {warnings.length > 0 && (
        <Banner tone="warning" title="Before you deploy this net" message={warnings.join('\n')} />
      )}
      {!isHistoryLoaded && <LoadingView message="Checking its repairs…" />}
    </>
  );
}
