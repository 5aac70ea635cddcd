import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFindNet } from './useFindNet';
import type { Net } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui';
import { InputGroup, inputStyles } from '../ui/InputGroup';
import { MAX_FONT_SCALE } from '../ui/ThemedText';

interface NetCodeInputProps {
  submitLabel: string;
  onNet: (net: Net) => void;
}

/** Finds a net by its typed code. The keyboard stays open, ready for the next code. */
export function NetCodeInput({ submitLabel, onNet }: NetCodeInputProps) {
  const { haptics } = useServices();
  const { findByCode } = useFindNet();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);

  function changeCode(text: string) {
    setCode(text);
    setErrorMessage(undefined);
  }

  function submitCode() {
    const net = findByCode(code);
    if (net) {
      changeCode('');
      onNet(net);
      return;
    }
    const trimmedCode = code.trim();
    haptics.playFeedback('error');
    setErrorMessage(trimmedCode ? `No net has the code ${trimmedCode}.` : 'Enter a net code.');
  }

  return (
    <InputGroup label="Net code" errorMessage={errorMessage}>
      <View style={styles.row}>
        <View
          style={[
            inputStyles.box,
            styles.box,
            isFocused && inputStyles.focused,
            errorMessage !== undefined && inputStyles.invalid,
          ]}
        >
          <TextInput
            aria-label="Net code"
            placeholder="Type a code"
            placeholderTextColor={theme.color.placeholder}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
            submitBehavior="submit"
            value={code}
            onChangeText={changeCode}
            onSubmitEditing={submitCode}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={inputStyles.text}
          />
        </View>
        <Button
          label={submitLabel}
          variant="secondary"
          onPress={submitCode}
          style={styles.button}
        />
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.sm },
  box: { flex: 1 },
  button: { minWidth: 80 },
});
