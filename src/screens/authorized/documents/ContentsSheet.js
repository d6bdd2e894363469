import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Badge,
  BottomSheet,
  Button,
  Divider,
  ListRow,
  TextField,
  ThemedText,
} from '../../../components';
import { selectContentItems } from '../../../redux/slices/librarySlice';
import { listCoveredRanges } from '../../../search/catalog';
import { spacing } from '../../../styles';

const MAX_INDENT_DEPTH = 3;

/** The PDF's bookmarks, and the protocols split from it, in page order. */
function buildContents(content, document) {
  const itemEntries = listCoveredRanges(content, document).map(
    ({ item, firstPage }) => ({
      title: item.title,
      page: firstPage,
      depth: 0,
    }),
  );
  const itemPages = new Set(itemEntries.map(entry => entry.page));
  const bookmarks = document.outline.filter(
    entry => !itemPages.has(entry.page),
  );
  return [...itemEntries, ...bookmarks]
    .map((entry, index) => ({ ...entry, key: String(index), index }))
    .sort(
      (first, second) => first.page - second.page || first.index - second.index,
    );
}

function PageForm({ pageCount, onSubmit }) {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function submitPage() {
    const page = /^\d+$/.test(text.trim()) ? Number(text) : 0;
    if (page >= 1 && page <= pageCount) {
      onSubmit(page);
    } else {
      setError(`Enter a page from 1 to ${pageCount}`);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Go to page"
        placeholder={`1 to ${pageCount}`}
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitPage}
        error={error}
        keyboardType="number-pad"
        returnKeyType="go"
        style={styles.field}
      />
      <Button label="Go" onPress={submitPage} style={styles.goButton} />
    </View>
  );
}

/** Go-to-page above the outline. Render it only while it is open. */
export function ContentsSheet({ document, page, onSelectPage, onClose }) {
  const entries = buildContents(useSelector(selectContentItems), document);
  const currentEntry = entries.filter(entry => entry.page <= page).pop();

  function selectPage(nextPage) {
    onClose();
    onSelectPage(nextPage);
  }

  const renderEntry = ({ item: entry }) => (
    <View
      style={{
        paddingLeft: Math.min(entry.depth, MAX_INDENT_DEPTH) * spacing.lg,
      }}
    >
      <ListRow
        title={
          entry.depth > 0 ? <ThemedText>{entry.title}</ThemedText> : entry.title
        }
        subtitle={entry === currentEntry && 'You are here'}
        trailing={
          <Badge
            keepsCase
            tone={entry === currentEntry ? 'accent' : 'neutral'}
            label={`p. ${entry.page}`}
          />
        }
        onPress={() => selectPage(entry.page)}
      />
    </View>
  );

  return (
    <BottomSheet
      isVisible
      title="Contents"
      isScrollable={false}
      headerContent={
        <PageForm pageCount={document.pageCount} onSubmit={selectPage} />
      }
      onClose={onClose}
    >
      <FlatList
        data={entries}
        renderItem={renderEntry}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <ThemedText variant="secondary" color="textMuted">
            This PDF has no bookmarks.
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
  form: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  field: { flex: 1 },
  goButton: { minWidth: 88, marginTop: spacing.xs },
  list: { flexGrow: 0 },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
