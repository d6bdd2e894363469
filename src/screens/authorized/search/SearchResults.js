import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo } from 'react';
import { Button, ListRow, RowGroup, ThemedText } from '../../../components';
import { SuggestionChips } from '../../../components/search/SuggestionChips';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MODE_LABELS } from '../../../utils/contentTypes';
import { formatCount } from '../../../utils/text';
import { NoMatch } from './NoMatch';
import { ResultRow } from './ResultRow';
import { getResultKey, getResultType } from './resultTypes';

const OTHER_MODES = { medical: 'operations', operations: 'medical' };

function describeResponse({ query, correctedQuery, groups, otherModeCount }) {
  const resultCount = groups.reduce((sum, group) => sum + group.count, 0);
  return [
    (correctedQuery || resultCount + otherModeCount === 0) &&
      `No match for ${query}`,
    correctedQuery && `Showing ${correctedQuery}`,
    resultCount > 0 && formatCount(resultCount, 'result'),
    otherModeCount > 0 && `${otherModeCount} in the other mode`,
  ]
    .filter(Boolean)
    .join('. ');
}

function ResultGroup({ group: { type, count, results }, query, mode }) {
  const navigation = useNavigation();
  const { label } = getResultType(type);
  return (
    <RowGroup label={`${label} · ${count}`}>
      {results.map(result => (
        <ResultRow
          key={getResultKey(result)}
          type={type}
          result={result}
          query={query}
        />
      ))}
      {count > results.length && (
        <Button
          variant="text"
          label={`Show all ${count}`}
          aria-label={`Show all ${count} ${label}`}
          onPress={() =>
            navigation.navigate('SearchGroup', { query, type, mode })
          }
        />
      )}
    </RowGroup>
  );
}

/** @param {{response: import('../../../search/searchLibrary').SearchResponse}} props */
function ResponseView({ response, mode, onChangeQuery, onShowBothModes }) {
  const { correctedQuery, suggestions, groups, otherModeCount } = response;
  const query = response.query.trim();
  useAnnouncement(describeResponse(response));

  if (groups.length === 0 && otherModeCount === 0) {
    return (
      <NoMatch
        query={query}
        suggestions={suggestions}
        onSelect={onChangeQuery}
      />
    );
  }
  return (
    <>
      {correctedQuery && (
        <ThemedText variant="secondary" color="textMuted">
          No match for “{query}”. Showing{' '}
          <ThemedText variant="secondaryBold">{correctedQuery}</ThemedText>.
        </ThemedText>
      )}
      {suggestions.length > 0 && (
        <SuggestionChips suggestions={suggestions} onSelect={onChangeQuery} />
      )}
      {mode && otherModeCount > 0 && (
        <RowGroup
          label={
            groups.length === 0 ? `Nothing in ${MODE_LABELS[mode]}` : undefined
          }
        >
          <ListRow
            icon={ArrowLeftRight}
            title={`${formatCount(otherModeCount, 'result')} in ${MODE_LABELS[OTHER_MODES[mode]]}`}
            onPress={onShowBothModes}
          />
        </RowGroup>
      )}
      {groups.map(group => (
        <ResultGroup
          key={group.type}
          group={group}
          query={correctedQuery ?? query}
          mode={mode}
        />
      ))}
    </>
  );
}

// A keystroke must not render the previous response again before the next arrives.
export const SearchResults = memo(ResponseView);
