import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './InputGroup';
import { MAX_FONT_SCALE } from './ThemedText';
import { theme } from '../../theme/theme';

interface SearchInputProps {
  /** The placeholder, and the label for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, value, onChangeText }: SearchInputProps) {
  return (
    <View style={[inputStyles.box, inputStyles.boxWithButton]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.color.placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={inputStyles.text}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon="close-circle" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
