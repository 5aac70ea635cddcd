import { StyleSheet, View } from 'react-native';

import { KeyValueRow, RowGroup, ThemedText } from '../../../components/ui';
import { EVENT_FIELDS } from '../../../domain/events/eventFields';
import { formatDateTime } from '../../../domain/format';
import type { FarmRecords } from '../../../domain/records/farmRecords';
import type { NetEvent } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';

interface EventFieldListProps {
  records: FarmRecords;
  event: NetEvent;
  isPending: boolean;
}

export function EventFieldList({ records, event, isPending }: EventFieldListProps) {
  const timeText = formatDateTime(event.at);
  const receivedText = formatDateTime(event.receivedAt);

  return (
    <RowGroup>
      <KeyValueRow label="By" value={records.members.get(event.byMemberId)?.name} />
      <KeyValueRow label="When" value={timeText} />
      {!isPending && receivedText !== timeText && (
        <KeyValueRow label="Received" value={receivedText} />
      )}
      {EVENT_FIELDS.map(({ label, unit, isLongText, getValue }) => {
        const value = getValue(event, records);
        if (value === undefined) return null;
        return isLongText ? (
          <View key={label} accessible style={styles.longText}>
            <ThemedText color="textSecondary">{label}</ThemedText>
            <ThemedText selectable>{value}</ThemedText>
          </View>
        ) : (
          <KeyValueRow
            key={label}
            label={label}
            value={unit ? `${value} ${unit}` : String(value)}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  longText: { gap: theme.space.xs, paddingVertical: theme.space.md },
});
