import { startTransition, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchInput } from '../../../components/ui';
import { theme } from '../../../theme/theme';

interface NetSearchInputProps {
  value: string;
  onChange: (text: string) => void;
}

/** Shows each keystroke at once. The results follow in a transition, which the next one interrupts. */
export function NetSearchInput({ value, onChange }: NetSearchInputProps) {
  const [typedText, setTypedText] = useOptimistic(value);

  function changeText(text: string) {
    startTransition(() => {
      setTypedText(text);
      onChange(text);
    });
  }

  return (
    <View style={styles.container}>
      <SearchInput label="Search code or name" value={typedText} onChangeText={changeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.md },
});
