import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ChipRow, Screen, SearchField } from '../../../components';
import { selectMode } from '../../../redux/slices/preferencesSlice';
import { MAX_QUERY_LENGTH } from '../../../search/queryWords';
import { MODE_LABELS } from '../../../utils/contentTypes';
import { RecentSearches } from './RecentSearches';
import { IncompleteIndexNotice, SearchFailure } from './SearchProblems';
import { SearchResults } from './SearchResults';
import { useLibrarySearch } from './useLibrarySearch';

export function SearchScreen({ route }) {
  const initialQuery = route.params?.query ?? '';
  return <SearchView key={initialQuery} initialQuery={initialQuery} />;
}

function SearchView({ initialQuery }) {
  const currentMode = useSelector(selectMode);
  const [query, setQuery] = useState(initialQuery);
  const [isBothModes, setIsBothModes] = useState(false);
  const scrollViewRef = useRef(null);
  const showBothModes = useCallback(() => setIsBothModes(true), []);
  const mode = isBothModes ? null : currentMode;
  const { response, hasFailed, isIndexComplete, retry } = useLibrarySearch(
    query,
    mode,
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query, mode]);

  function renderBody() {
    if (hasFailed && query.trim()) {
      return <SearchFailure onRetry={retry} />;
    }
    if (!query.trim()) {
      return <RecentSearches onSelect={setQuery} />;
    }
    return response?.query.trim() ? (
      <SearchResults
        response={response}
        mode={mode}
        onChangeQuery={setQuery}
        onShowBothModes={showBothModes}
      />
    ) : null;
  }

  return (
    <Screen
      titleContent={
        <SearchField
          label="Search"
          placeholder="Search protocols, drugs, PDFs"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={!initialQuery}
        />
      }
      headerContent={
        <ChipRow wraps role="radiogroup" aria-label="Search in">
          <Chip
            role="radio"
            label={MODE_LABELS[currentMode]}
            isSelected={!isBothModes}
            onPress={() => setIsBothModes(false)}
          />
          <Chip
            role="radio"
            label="Both modes"
            isSelected={isBothModes}
            onPress={showBothModes}
          />
        </ChipRow>
      }
      scrollProps={{ ref: scrollViewRef, onScrollBeginDrag: Keyboard.dismiss }}
    >
      {!isIndexComplete && <IncompleteIndexNotice />}
      {renderBody()}
    </Screen>
  );
}
