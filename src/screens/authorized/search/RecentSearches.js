import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, ListRow, RowGroup } from '../../../components';
import {
  searchHistoryCleared,
  selectRecentQueries,
} from '../../../redux/slices/searchHistorySlice';

export function RecentSearches({ onSelect }) {
  const dispatch = useDispatch();
  const queries = useSelector(selectRecentQueries);

  if (queries.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Search everything"
        message="Find protocols, drugs, PDF pages, hospitals and tools, with or without a signal."
      />
    );
  }
  return (
    <>
      <RowGroup label="Recent searches">
        {queries.map(query => (
          <ListRow
            key={query}
            icon={History}
            title={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowGroup>
      <Button
        variant="text"
        label="Clear recent searches"
        onPress={() => dispatch(searchHistoryCleared())}
      />
    </>
  );
}
