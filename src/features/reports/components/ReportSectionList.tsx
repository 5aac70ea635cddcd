import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { Card, CardList, SectionHeading, ThemedText } from '../../../components/ui';
import type { SectionText } from '../../../domain/reports/reportText';
import { theme } from '../../../theme/theme';

interface ReportSectionListProps<Row> {
  /** Shown above the section's heading. */
  header?: ReactNode;
  text: SectionText;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

export function ReportSectionList<Row extends { id: string }>({
  header,
  text,
  rows,
  renderRow,
}: ReportSectionListProps<Row>) {
  const refreshControl = useSyncRefreshControl();
  const listHeader = (
    <View style={styles.listHeader}>
      {header}
      <SectionHeading title={text.title} />
      {text.description !== undefined && rows.length > 0 && (
        <ThemedText font="small" color="textSecondary">
          {text.description}
        </ThemedText>
      )}
    </View>
  );
  const emptyView = (
    <Card>
      <ThemedText color="textSecondary">{text.emptyMessage}</ThemedText>
    </Card>
  );
  return (
    <CardList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      refreshControl={refreshControl}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: theme.space.md, paddingBottom: theme.space.md },
});
