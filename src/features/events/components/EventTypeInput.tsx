import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EVENT_TYPE_ICONS } from '../../../components/icons';
import { Button, InputGroup, OptionTile } from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import type { LoggedEventType } from '../../../domain/transitions';
import { theme } from '../../../theme/theme';
import type { LogEventFormHandle } from '../logEventSchema';

// Above this scale, "Inspection" no longer fits in half of a 320 dp screen.
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

interface EventTypeInputProps {
  form: LogEventFormHandle;
  types: readonly LoggedEventType[];
  /** Offered on request, since they need an earlier date. */
  backdatedOnlyTypes: readonly LoggedEventType[];
}

export function EventTypeInput({ form, types, backdatedOnlyTypes }: EventTypeInputProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'type' });
  const [isExpanded, setIsExpanded] = useState(false);
  const areAllShown = isExpanded || backdatedOnlyTypes.some((type) => type === field.value);
  const shownTypes = areAllShown ? [...types, ...backdatedOnlyTypes] : types;
  const cellWidth = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';

  function selectType(type: LoggedEventType) {
    form.clearErrors();
    // setValue leaves the form clean, so Back asks only about entered details.
    form.setValue('type', type);
  }

  return (
    <InputGroup label="What was done?" errorMessage={fieldState.error?.message}>
      <View role="radiogroup" style={styles.grid}>
        {shownTypes.map((type) => (
          <View key={type} style={[styles.cell, { width: cellWidth }]}>
            <OptionTile
              option={{ value: type, label: EVENT_TYPE_LABELS[type], icon: EVENT_TYPE_ICONS[type] }}
              isSelected={type === field.value}
              onPress={() => selectType(type)}
            />
          </View>
        ))}
      </View>
      {!areAllShown && backdatedOnlyTypes.length > 0 && (
        <Button
          label="Log an earlier wash or repair"
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </InputGroup>
  );
}

// Not a TwoColumnGrid, which would give a long label or an odd last tile a whole row.
const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space.xs },
  cell: { padding: theme.space.xs },
});
