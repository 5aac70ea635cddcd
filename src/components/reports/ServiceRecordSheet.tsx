import { useReportMetadata } from './useReportMetadata';
import { getDayNumber } from '../../domain/dueDates';
import { buildServiceRecord } from '../../domain/reports/buildServiceRecord';
import { formatServiceRecordFileName } from '../../domain/reports/fileNames';
import { formatServiceRecordHtml } from '../../domain/reports/formatServiceRecordHtml';
import type { Net } from '../../generated/zod.gen';
import { selectIsHistoryLoaded } from '../../store/cache/cacheSlice';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors';
import { theme } from '../../theme/theme';
import { HistoryLoadingView } from '../events/HistoryLoadingView';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../hooks/useServices';
import { ConfirmationSheet } from '../ui';

export function ServiceRecordSheet({ net, onClose }: { net: Net; onClose: () => void }) {
  const { fileGateway } = useServices();
  const records = useAppSelector(selectRecords);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const metadata = useReportMetadata();
  // This sheet stays open: on iOS, closing it under the share sheet leaves it blocking touches.
  const share = useAsyncAction(async () => {
    const record = buildServiceRecord(records, net, getDayNumber(new Date(metadata.createdAtMs)));
    await fileGateway.sharePdf(
      formatServiceRecordFileName(net.code, metadata.createdAtMs),
      formatServiceRecordHtml(record, metadata, theme),
    );
  });
  return (
    <ConfirmationSheet
      title="Service record"
      message="Share this net’s identity, origin and full history as an A4 PDF."
      confirmLabel="Export PDF"
      cancelLabel="Done"
      isConfirmDisabled={!isHistoryLoaded}
      isBusy={share.isBusy}
      errorMessage={share.errorMessage}
      onConfirm={share.run}
      onClose={onClose}
    >
      {!isHistoryLoaded && <HistoryLoadingView />}
    </ConfirmationSheet>
  );
}
