import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InputGroup, inputStyles, type InputGroupProps } from './InputGroup';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';
import { theme } from '../../theme/theme';

interface PickerButtonProps extends InputGroupProps {
  valueText?: string;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  /** Offers a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  valueText,
  placeholder = 'Choose',
  icon,
  onPress,
  onClear,
  ...groupProps
}: PickerButtonProps) {
  const isClearable = onClear !== undefined && valueText !== undefined;
  return (
    <InputGroup {...groupProps}>
      <View
        style={[
          inputStyles.box,
          isClearable && inputStyles.boxWithButton,
          groupProps.errorMessage !== undefined && inputStyles.invalid,
        ]}
      >
        <TouchTarget
          label={`${groupProps.label}: ${valueText ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          <ThemedText color={valueText === undefined ? 'placeholder' : 'text'} style={styles.value}>
            {valueText ?? placeholder}
          </ThemedText>
          {!isClearable && <Icon name={icon} />}
        </TouchTarget>
        {isClearable && (
          <IconButton label={`Clear ${groupProps.label}`} icon="close-circle" onPress={onClear} />
        )}
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  value: { flex: 1, minWidth: 0, paddingVertical: theme.space.sm },
});
