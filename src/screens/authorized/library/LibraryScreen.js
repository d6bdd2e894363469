import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  IconButton,
  ListRow,
  ModeToggle,
  RowGroup,
  Screen,
} from '../../../components';
import { ContentRow } from '../../../components/library/ContentRow';
import { SyncedEmptyState } from '../../../components/library/SyncedEmptyState';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import {
  selectContentItems,
  selectDocuments,
} from '../../../redux/slices/librarySlice';
import { selectMode } from '../../../redux/slices/preferencesSlice';
import { selectSyncStatus } from '../../../redux/slices/syncSlice';
import { getContentType, TYPES_BY_MODE } from '../../../utils/contentTypes';
import { formatCount } from '../../../utils/text';
import { formatVersion } from './ContentScreen';
import { compareNewestFirst, listLibraryEntries } from './libraryEntries';

const RECENTLY_UPDATED_COUNT = 5;

export function LibraryScreen({ navigation }) {
  const mode = useSelector(selectMode);
  const items = useSelector(selectContentItems);
  const documents = useSelector(selectDocuments);
  const hasSynced = useSelector(
    state => selectSyncStatus(state).lastSyncedAt !== null,
  );
  const refresh = useSyncRefresh();
  const lists = useMemo(
    () =>
      TYPES_BY_MODE[mode].map(type => ({
        ...getContentType({ type, mode }),
        type,
        entryCount: listLibraryEntries(items, documents, { type, mode }).length,
      })),
    [items, documents, mode],
  );
  const recentlyUpdatedItems = useMemo(
    () =>
      items
        .filter(item => item.mode === mode && item.status === 'published')
        .sort(compareNewestFirst)
        .slice(0, RECENTLY_UPDATED_COUNT),
    [items, mode],
  );

  return (
    <Screen
      title="Library"
      actions={
        <IconButton
          icon={Search}
          label="Search"
          onPress={() => navigation.navigate('Search')}
        />
      }
      headerContent={<ModeToggle />}
      refresh={refresh}
    >
      {hasSynced ? (
        <RowGroup>
          {lists.map(({ type, icon, pluralLabel, entryCount }) => (
            <ListRow
              key={type}
              icon={icon}
              title={pluralLabel}
              subtitle={formatCount(entryCount, 'item')}
              onPress={() => navigation.navigate('LibraryList', { type, mode })}
            />
          ))}
        </RowGroup>
      ) : (
        <SyncedEmptyState />
      )}
      <RowGroup label="Recently updated">
        {recentlyUpdatedItems.map(item => (
          <ContentRow
            key={item.id}
            item={item}
            subtitle={formatVersion(item)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
