import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { DateRangeInput } from '../../../components/form/DateRangeInput';
import { useNow } from '../../../components/hooks/useNow';
import { Banner, Button, Card, EmptyView, OptionInput, ThemedText } from '../../../components/ui';
import { toCalendarDate } from '../../../domain/calendarDates';
import { getDateRangePresets } from '../../../domain/dateRanges';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectNets, selectSites } from '../../../store/selectors';

const TITLE = 'Reports';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const now = useNow();
  const sites = useAppSelector(selectSites);
  const nets = useAppSelector(selectNets);
  const [selectedSiteId, setSelectedSiteId] = useState<string>();
  const [range, setRange] = useState(() => getDateRangePresets(now)['Last 12 months']);
  const site =
    sites.find(({ id }) => id === selectedSiteId) ??
    sites.find(({ id }) => nets.some(({ siteId }) => siteId === id)) ??
    sites[0];

  if (!site) {
    return (
      <DetailScreenLayout title={TITLE}>
        <EmptyView
          icon="document-text-outline"
          title="No sites yet"
          message="A report covers the nets of one site. Add a site first."
          actions={[{ label: 'Open sites', onPress: () => navigation.navigate('Sites') }]}
        />
      </DetailScreenLayout>
    );
  }

  const isEndInFuture = range.endDate > toCalendarDate(now);
  const footer = (
    <>
      {isEndInFuture && (
        <Banner tone="danger" message="Choose a period that ends today or earlier." />
      )}
      <Button
        label="Preview report"
        icon="document-text-outline"
        isLarge
        isDisabled={isEndInFuture}
        onPress={() => navigation.navigate('ReportPreview', { siteId: site.id, range })}
      />
    </>
  );
  return (
    <DetailScreenLayout title={TITLE} footer={footer}>
      <Card title="Integrity report">
        <ThemedText font="small" color="textSecondary">
          A site’s nets with every inspection, test, repair and treatment, as a PDF for an auditor.
        </ThemedText>
        <OptionInput
          label="Site"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onChange={setSelectedSiteId}
        />
      </Card>
      <Card title="Period">
        <DateRangeInput value={range} onChange={setRange} />
      </Card>
      <ThemedText font="small" color="textSecondary">
        For one net’s full history, choose Service record on its profile.
      </ThemedText>
    </DetailScreenLayout>
  );
}
