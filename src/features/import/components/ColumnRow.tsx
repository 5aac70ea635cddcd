import { StyleSheet, View } from 'react-native';

import { Badge, Icon, ThemedText, TouchTarget } from '../../../components/ui';
import { getFieldLabel } from '../../../domain/import/registerFields';
import type { RegisterColumn } from '../../../domain/import/types';
import { FIELD_UNITS, findUnit } from '../../../domain/import/units';
import { theme } from '../../../theme/theme';

/** Such as "Depth (ft)": the field, and the unit in which the column's bare numbers are read. */
function describeField({ field, unit }: RegisterColumn): string {
  if (!field) return 'Not imported';
  const fieldUnit = FIELD_UNITS[field];
  if (!fieldUnit) return getFieldLabel(field);
  const columnUnit = unit ? findUnit(unit) : fieldUnit;
  const symbol = columnUnit?.dimension === fieldUnit.dimension ? columnUnit.symbol : 'unit unknown';
  return `${getFieldLabel(field)} (${symbol})`;
}

export function ColumnRow({ column, onPress }: { column: RegisterColumn; onPress: () => void }) {
  const fieldText = describeField(column);
  return (
    <TouchTarget label={`${column.name}: ${fieldText}`} onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <ThemedText font="bodyBold" numberOfLines={2} style={styles.name}>
            {column.name}
          </ThemedText>
          {column.field ? (
            <Badge label={fieldText} tone="success" icon="arrow-forward" />
          ) : (
            <Badge label={fieldText} tone="neutral" />
          )}
        </View>
        <ThemedText font="small" color="textSecondary" numberOfLines={1}>
          {column.sampleValues.join(' · ') || 'Empty'}
        </ThemedText>
      </View>
      <Icon name="chevron-down" size={18} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingVertical: theme.space.md,
  },
  content: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space.sm,
  },
  name: { maxWidth: '100%' },
});
