import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './IconButton';
import { InputGroup, inputStyles, type InputGroupProps } from './InputGroup';
import { MAX_FONT_SCALE, ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

export interface LabeledInputProps
  extends
    InputGroupProps,
    Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'secureTextEntry'> {
  /** Shown inside the field, such as "kg". */
  unit?: string;
  isPassword?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function LabeledInput({
  label,
  hint,
  errorMessage,
  unit,
  isPassword = false,
  onBlur,
  ...inputProps
}: LabeledInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <InputGroup label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          inputStyles.box,
          isPassword && inputStyles.boxWithButton,
          isFocused && inputStyles.focused,
          errorMessage !== undefined && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={unit}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.color.placeholder}
          secureTextEntry={isPassword && !isPasswordVisible}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          // iOS keeps a multiline input above the keyboard only if it does not scroll by itself.
          {...(inputProps.multiline && { scrollEnabled: false })}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[inputStyles.text, inputProps.multiline && styles.multiline]}
        />
        {unit !== undefined && <ThemedText color="textSecondary">{unit}</ThemedText>}
        {isPassword && (
          <IconButton
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
