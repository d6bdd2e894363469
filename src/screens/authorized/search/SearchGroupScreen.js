import { useMemo, useState } from 'react';
import { LoadingCards, RowList, Screen } from '../../../components';
import { formatCount } from '../../../utils/text';
import { NoMatch } from './NoMatch';
import { ResultRow } from './ResultRow';
import { getResultKey, getResultType } from './resultTypes';
import { SearchFailure } from './SearchProblems';
import { useLibrarySearch } from './useLibrarySearch';

const RESULT_BATCH_SIZE = 50;

/** Every result of one type, loaded in batches as the list scrolls. */
export function SearchGroupScreen({ route }) {
  const { query, type, mode } = route.params;
  const [limit, setLimit] = useState(RESULT_BATCH_SIZE);
  const limits = useMemo(() => ({ [type]: limit }), [type, limit]);
  const { response, hasFailed, retry } = useLibrarySearch(query, mode, limits);
  // A sync can remove the last match, and a correction must never go unannounced.
  const group = response?.correctedQuery
    ? undefined
    : response?.groups.find(candidate => candidate.type === type);
  const results = group?.results ?? [];

  function renderEmptyState() {
    if (hasFailed) {
      return <SearchFailure onRetry={retry} />;
    }
    return response ? (
      <NoMatch query={query} suggestions={[]} />
    ) : (
      <LoadingCards />
    );
  }

  return (
    <Screen
      title={getResultType(type).label}
      subtitle={group && `${formatCount(group.count, 'result')} for “${query}”`}
      isScrollable={false}
    >
      <RowList
        items={results}
        keyExtractor={getResultKey}
        renderRow={result => (
          <ResultRow type={type} result={result} query={query} />
        )}
        empty={renderEmptyState()}
        onEndReached={() => {
          if (results.length < group?.count) {
            setLimit(results.length + RESULT_BATCH_SIZE);
          }
        }}
      />
    </Screen>
  );
}
