import { useMemo } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { HistoryLoadingView } from '../../../components/events/HistoryLoadingView';
import { useTodayNumber } from '../../../components/hooks/useNow';
import { EmptyView, ErrorView } from '../../../components/ui';
import { buildIntegrityReport } from '../../../domain/reports/buildIntegrityReport';
import type { ScreenProps } from '../../../navigation/routes';
import { selectIsHistoryLoaded } from '../../../store/cache/cacheSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';
import { ExportReportButton } from '../components/ExportReportButton';
import { ReportTabs } from '../components/ReportTabs';

export function ReportPreviewScreen({ navigation, route }: ScreenProps<'ReportPreview'>) {
  const { siteId, range } = route.params;
  const records = useAppSelector(selectRecords);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const todayNumber = useTodayNumber();
  const site = records.sites.get(siteId);
  const report = useMemo(
    () =>
      site && isHistoryLoaded
        ? buildIntegrityReport(records, { site, range, todayNumber })
        : undefined,
    [records, isHistoryLoaded, site, range, todayNumber],
  );
  const headerProps = { title: 'Integrity report', subtitle: site?.name };

  if (report && report.nets.length > 0) {
    const footer = <ExportReportButton report={report} />;
    return (
      <DetailScreenLayout {...headerProps} footer={footer} isScrollable={false}>
        <ReportTabs report={report} />
      </DetailScreenLayout>
    );
  }

  const actions = [{ label: 'Change site or period', onPress: () => navigation.popTo('Reports') }];
  return (
    <DetailScreenLayout {...headerProps}>
      {!isHistoryLoaded && <HistoryLoadingView />}
      {isHistoryLoaded && !site && (
        <ErrorView title="Site not found" message="This site no longer exists." actions={actions} />
      )}
      {report && (
        <EmptyView
          icon="document-text-outline"
          title="No nets to report"
          message="This site has no nets now, and had none in this period."
          actions={actions}
        />
      )}
    </DetailScreenLayout>
  );
}
