import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryCard, ExceptionCard, ReportNetCard } from './ReportCards';
import { ReportSectionList } from './ReportSectionList';
import { ReportSummary } from './ReportSummary';
import { SegmentedTabs } from '../../../components/ui';
import { INTEGRITY_SECTIONS } from '../../../domain/reports/reportText';
import type { IntegrityReport } from '../../../domain/reports/types';
import { theme } from '../../../theme/theme';

const TABS = [
  { value: 'summary', label: 'Summary' },
  { value: 'nets', label: 'Nets' },
  { value: 'work', label: 'Work' },
  { value: 'voided', label: 'Voided' },
] as const;

/** The PDF's sections as tabs, because one list would put the last below thousands of rows. */
export function ReportTabs({ report }: { report: IntegrityReport }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('summary');
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'summary' && (
        <ReportSectionList
          header={<ReportSummary report={report} />}
          text={INTEGRITY_SECTIONS.exceptions}
          rows={report.exceptions}
          renderRow={(exception) => <ExceptionCard exception={exception} />}
        />
      )}
      {tab === 'nets' && (
        <ReportSectionList
          text={INTEGRITY_SECTIONS.nets}
          rows={report.nets}
          renderRow={(reportNet) => <ReportNetCard reportNet={reportNet} />}
        />
      )}
      {(tab === 'work' || tab === 'voided') && (
        <ReportSectionList
          // A new key starts each tab at the top of its list.
          key={tab}
          text={INTEGRITY_SECTIONS[tab]}
          rows={tab === 'work' ? report.workEntries : report.voidedEntries}
          renderRow={(entry) => <EntryCard entry={entry} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: theme.space.lg, paddingBottom: theme.space.md },
});
