import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useServices } from '../../../components/hooks/useServices';
import { useReportMetadata } from '../../../components/reports/useReportMetadata';
import { Banner, Button } from '../../../components/ui';
import { formatIntegrityReportFileName } from '../../../domain/reports/fileNames';
import { formatIntegrityReportHtml } from '../../../domain/reports/formatIntegrityReportHtml';
import type { IntegrityReport } from '../../../domain/reports/types';
import { theme } from '../../../theme/theme';

export function ExportReportButton({ report }: { report: IntegrityReport }) {
  const { fileGateway } = useServices();
  const metadata = useReportMetadata();
  const share = useAsyncAction(() =>
    fileGateway.sharePdf(
      formatIntegrityReportFileName(report.siteName, report.range),
      formatIntegrityReportHtml(report, metadata, theme),
    ),
  );
  return (
    <>
      {share.errorMessage !== undefined && (
        <Banner tone="danger" title="The PDF was not exported" message={share.errorMessage} />
      )}
      <Button
        label="Export PDF"
        icon="share-outline"
        isLarge
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </>
  );
}
