import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Divider } from '../Divider';
import { SearchField } from '../form/SearchField';
import { ListRow } from '../ListRow';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { BottomSheet } from './BottomSheet';

const MAX_UNSEARCHED_OPTIONS = 8;

function filterOptions(options, query) {
  const words = query.toLowerCase().split(/\s+/);
  return options.filter(({ label, description = '' }) => {
    const optionText = `${label} ${description}`.toLowerCase();
    return words.every(word => optionText.includes(word));
  });
}

/**
 * A list of `options` of `{value, label, description?, icon?, tone?}`, which is
 * searchable when long. With `value` it is a choice, and without it a menu. A
 * press closes the sheet, then calls `onSelect(option.value)`.
 */
export function OptionSheet({
  options,
  value,
  emptyText = 'Nothing to choose from yet.',
  onSelect,
  onClose,
  ...sheetProps
}) {
  const [query, setQuery] = useState('');
  const isChoice = value !== undefined;

  const closeSheet = () => {
    setQuery('');
    onClose();
  };

  const renderOption = ({ item: option }) => (
    <ListRow
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChoice ? option.value === value : undefined}
      icon={option.icon}
      tone={option.tone}
      title={option.label}
      subtitle={option.description}
      trailing={
        isChoice &&
        option.value === value && <ThemedIcon icon={Check} color="accentText" />
      }
      onPress={() => {
        closeSheet();
        onSelect(option.value);
      }}
    />
  );

  return (
    <BottomSheet
      {...sheetProps}
      onClose={closeSheet}
      isScrollable={false}
      headerContent={
        options.length > MAX_UNSEARCHED_OPTIONS && (
          <SearchField
            label="Search this list"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <FlatList
        data={filterOptions(options, query)}
        renderItem={renderOption}
        keyExtractor={option => String(option.value)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <ThemedText color="textMuted" style={styles.emptyText}>
            {query ? `No match for “${query}”.` : emptyText}
          </ThemedText>
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  emptyText: { paddingVertical: spacing.xxl, textAlign: 'center' },
});
