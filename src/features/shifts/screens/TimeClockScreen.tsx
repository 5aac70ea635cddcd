import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CsvExportSheet } from '../../../components/CsvExportSheet';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useNow } from '../../../components/hooks/useNow';
import { useSyncRefreshControl } from '../../../components/hooks/useSyncRefreshControl';
import { ClockButton } from '../../../components/shifts/ClockButton';
import { CardList, ThemedText, type HeaderAction } from '../../../components/ui';
import { formatShiftsCsv } from '../../../domain/export/formatShiftsCsv';
import { formatCount } from '../../../domain/format';
import type { ShiftFilter } from '../../../domain/shiftList';
import { formatDuration } from '../../../domain/shifts';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectMembersById } from '../../../store/selectors';
import { selectMyOpenShift } from '../../../store/shifts/shiftSelectors';
import { theme } from '../../../theme/theme';
import { EmptyShiftList } from '../components/EmptyShiftList';
import { MissedClockOutBanner } from '../components/MissedClockOutBanner';
import { OpenShiftSummary } from '../components/OpenShiftSummary';
import { ShiftCard } from '../components/ShiftCard';
import { ShiftFilterBar } from '../components/ShiftFilterBar';
import { WeekHeading } from '../components/WeekHeading';
import { isWeekRow, useShiftList } from '../useShiftList';

export function TimeClockScreen() {
  const { member, isManager } = useSession();
  const nowMs = useNow().getTime();
  const refreshControl = useSyncRefreshControl();
  const members = useAppSelector(selectMembersById);
  const openShift = useAppSelector(selectMyOpenShift);
  const [filter, setFilter] = useState<ShiftFilter>({});
  const [isExporting, setIsExporting] = useState(false);

  const memberId = isManager ? filter.memberId : member.id;
  const isOwnList = memberId === member.id;
  const { shifts, rows, totalDurationMs } = useShiftList({ ...filter, memberId }, nowMs);
  const isFiltered = Object.values(filter).some(Boolean);
  const countText = formatCount(shifts.length, 'shift');
  const scopeText = memberId === undefined ? "Everyone's shifts" : members.get(memberId)?.name;

  const exportAction: HeaderAction = {
    label: 'Export',
    icon: 'share-outline',
    onPress: () => setIsExporting(true),
  };
  const listHeader = (
    <View style={styles.listHeader}>
      {isOwnList && openShift && <OpenShiftSummary shift={openShift} nowMs={nowMs} />}
      {memberId === undefined && <MissedClockOutBanner nowMs={nowMs} />}
      {shifts.length > 0 && (
        <ThemedText font="small" color="textSecondary">
          {countText} · {formatDuration(totalDurationMs)}
        </ThemedText>
      )}
    </View>
  );

  return (
    <DetailScreenLayout
      title="Time clock"
      subtitle={isOwnList ? 'My shifts' : scopeText}
      headerActions={shifts.length > 0 ? [exportAction] : []}
      footer={<ClockButton />}
      isScrollable={false}
    >
      {(isFiltered || shifts.length > 0) && (
        <View style={styles.filters}>
          <ShiftFilterBar filter={filter} onChange={setFilter} />
        </View>
      )}
      <CardList
        // A new key starts each filter at the top of its list.
        key={JSON.stringify(filter)}
        data={rows}
        keyExtractor={(row) => (isWeekRow(row) ? String(row.startMs) : row.id)}
        getItemType={(row) => (isWeekRow(row) ? 'week' : 'shift')}
        renderItem={({ item }) =>
          isWeekRow(item) ? (
            <WeekHeading week={item} nowMs={nowMs} />
          ) : (
            <ShiftCard shift={item} nowMs={nowMs} isOwnList={isOwnList} />
          )
        }
        refreshControl={refreshControl}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyShiftList isFiltered={isFiltered} onClearFilter={() => setFilter({})} />
        }
      />
      {isExporting && (
        <CsvExportSheet
          subject="shifts"
          countText={countText}
          buildCsv={() => formatShiftsCsv(shifts, members, nowMs)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: theme.space.xs },
  listHeader: { gap: theme.space.md, paddingTop: theme.space.xs },
});
