import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { IconButton, SearchField, ThemedText } from '../../../components';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { SuggestionChips } from '../../../components/search/SuggestionChips';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../hooks/useTheme';
import { MAX_QUERY_LENGTH } from '../../../search/queryWords';
import { radius, spacing } from '../../../styles';
import { describeSkippedPages } from './findLimitations';
import { useDocumentFind } from './useDocumentFind';

function getEmptyMessage(status, skippedPagesText) {
  if (status === 'notIndexed') {
    return 'Find needs a sync before it can search this PDF.';
  }
  return skippedPagesText
    ? 'No hits in the pages that can be searched.'
    : 'No hits in this PDF.';
}

/** The viewer's footer. Its props are the options of useDocumentFind. */
export function FindBar(props) {
  const { colors } = useTheme();
  const {
    status,
    hits,
    hitIndex,
    suggestions,
    query,
    setQuery,
    context,
    showAdjacentHit,
  } = useDocumentFind(props);
  const hit = hits[hitIndex];
  const skippedPagesText =
    status === 'done' && describeSkippedPages(props.document);
  const emptyMessage =
    status !== 'idle' && !hit && getEmptyMessage(status, skippedPagesText);
  const countText = hit && `${hitIndex + 1} of ${hits.length}`;
  useAnnouncement(hit ? `Hit ${countText}, page ${hit.page}` : emptyMessage);

  const renderStepButton = (icon, label, step) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!hit}
      onPress={() => showAdjacentHit(step)}
      style={[styles.stepButton, { borderColor: colors.divider }]}
    />
  );

  return (
    <View style={styles.bar}>
      {hit && (
        <ThemedText
          variant="secondary"
          color="textMuted"
          style={styles.context}
        >
          {hit.page !== props.page && (
            <ThemedText variant="secondaryBold">Page {hit.page}: </ThemedText>
          )}
          <HighlightedText segments={context} />
        </ThemedText>
      )}
      {emptyMessage && (
        <ThemedText variant="secondaryBold">{emptyMessage}</ThemedText>
      )}
      {skippedPagesText && (
        <ThemedText variant="caption" color="warning">
          {skippedPagesText}
        </ThemedText>
      )}
      {suggestions.length > 0 && (
        <SuggestionChips suggestions={suggestions} onSelect={setQuery} />
      )}
      <View style={styles.controls}>
        <SearchField
          label="Find in this PDF"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          selectTextOnFocus
          style={styles.field}
          trailing={
            hit && (
              <ThemedText
                variant="secondary"
                color="textMuted"
                style={styles.count}
              >
                {countText}
              </ThemedText>
            )
          }
        />
        {renderStepButton(ChevronUp, 'Previous hit', -1)}
        {renderStepButton(ChevronDown, 'Next hit', 1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  context: { minHeight: 40 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  count: { paddingRight: spacing.md },
  stepButton: { borderWidth: 1, borderRadius: radius.control },
});
