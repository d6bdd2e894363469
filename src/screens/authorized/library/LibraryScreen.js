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
import { listLibraryEntries, sortEntries } from './libraryEntries';

const RECENTLY_UPDATED_COUNT = 5;

export function LibraryScreen({ navigation }) {
  const mode = useSelector(selectMode);
  const items = useSelector(selectContentItems);
  const documents = useSelector(selectDocuments);
  const hasSynced = useSelector(
    state => selectSyncStatus(state).lastSyncedAt !== null,
  );
  const refresh = useSyncRefresh();
  const recentlyUpdatedItems = useMemo(
    () =>
      sortEntries(
        items.filter(item => item.mode === mode && item.status === 'published'),
        'updated',
      ).slice(0, RECENTLY_UPDATED_COUNT),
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
          {TYPES_BY_MODE[mode].map(type => {
            const { icon, pluralLabel } = getContentType({ type, mode });
            const entryCount = listLibraryEntries(items, documents, {
              type,
              mode,
            }).length;
            return (
              <ListRow
                key={type}
                icon={icon}
                title={pluralLabel}
                subtitle={formatCount(entryCount, 'item')}
                onPress={() =>
                  navigation.navigate('LibraryList', { type, mode })
                }
              />
            );
          })}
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
