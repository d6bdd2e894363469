import SearchX from 'lucide-react-native/icons/search-x';
import { useSelector } from 'react-redux';
import { Card, EmptyState, ThemedText } from '../../../components';
import { SuggestionChips } from '../../../components/search/SuggestionChips';
import { selectDocuments } from '../../../redux/slices/librarySlice';

const selectHasUnsearchablePages = state =>
  selectDocuments(state).some(
    document =>
      document.mediaType === 'application/pdf' &&
      (document.textStatus !== 'ready' ||
        document.unsearchablePages.length > 0),
  );

/** Says that nothing matched before it offers anything else. */
export function NoMatch({ query, suggestions, onSelect }) {
  const hasUnsearchablePages = useSelector(selectHasUnsearchablePages);
  const title = `No match for “${query}”`;

  if (suggestions.length > 0) {
    return (
      <Card>
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
        <ThemedText color="textMuted">
          Did you mean this instead? Read the name before you tap.
        </ThemedText>
        <SuggestionChips suggestions={suggestions} onSelect={onSelect} />
      </Card>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message={`Check the spelling, or try another name.${
        hasUnsearchablePages ? ' Some PDF pages cannot be searched.' : ''
      }`}
    />
  );
}
