import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { EVENT_TYPE_ICONS } from '../../../components/icons';
import { Button, InputGroup, OptionTile, TwoColumnGrid } from '../../../components/ui';
import { EVENT_TYPE_LABELS } from '../../../domain/labels';
import type { LoggedEventType } from '../../../domain/transitions';
import type { LogEventFormApi } from '../logEventSchema';

interface EventTypeInputProps {
  form: LogEventFormApi;
  types: readonly LoggedEventType[];
  /** Offered on request, since they need an earlier date. */
  backdatedOnlyTypes: readonly LoggedEventType[];
}

export function EventTypeInput({ form, types, backdatedOnlyTypes }: EventTypeInputProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'type' });
  const [isExpanded, setIsExpanded] = useState(false);
  const areAllShown = isExpanded || backdatedOnlyTypes.some((type) => type === field.value);
  const shownTypes = areAllShown ? [...types, ...backdatedOnlyTypes] : types;

  return (
    <InputGroup label="What was done?" errorMessage={fieldState.error?.message}>
      <View role="radiogroup">
        <TwoColumnGrid>
          {shownTypes.map((type) => (
            <OptionTile
              key={type}
              option={{ value: type, label: EVENT_TYPE_LABELS[type], icon: EVENT_TYPE_ICONS[type] }}
              isSelected={type === field.value}
              onPress={() => {
                form.clearErrors();
                field.onChange(type);
              }}
            />
          ))}
        </TwoColumnGrid>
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
