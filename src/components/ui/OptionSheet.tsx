import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from './CardList';
import { OptionRow, type Option } from './OptionRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';
import { theme } from '../../theme/theme';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
  footer?: ReactNode;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string | undefined>({
  title,
  options,
  selectedValue,
  emptyMessage = 'Nothing to choose from yet.',
  footer,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');

  const renderOption = (option: Option<Value>) => (
    <OptionRow
      option={option}
      isSelected={option.value === selectedValue}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} footer={footer} onClose={onClose}>
        {options.length === 0 && <ThemedText color="textSecondary">{emptyMessage}</ThemedText>}
        <View role="radiogroup" style={styles.options}>
          {options.map((option) => (
            <View key={option.value ?? ''}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }

  const searchText = query.trim().toLowerCase();
  const matches = options.filter(
    ({ label, description }) =>
      label.toLowerCase().includes(searchText) || description?.toLowerCase().includes(searchText),
  );
  return (
    <Sheet title={title} footer={footer} isScrollable={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchInput label="Search" value={query} onChangeText={setQuery} />
      </View>
      <CardList
        data={matches}
        keyExtractor={(option) => option.value ?? ''}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<ThemedText color="textSecondary">No matches.</ThemedText>}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: theme.space.sm },
  search: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
});
