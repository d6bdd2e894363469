import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { fetchDeletedItems } from '../../../../api/revisions';
import {
  EmptyState,
  ListRow,
  RowList,
  Screen,
  LoadingState,
} from '../../../../components';
import { useServerData } from '../../../../hooks/useServerData';
import { useSyncRefresh } from '../../../../hooks/useSyncRefresh';
import { getContentType } from '../../../../utils/contentTypes';
import { formatDate } from '../../../../utils/dates';
import { formatCount, joinDetails } from '../../../../utils/text';

export function DeletedItemsScreen({ navigation }) {
  const { data: items, ...loading } = useServerData(fetchDeletedItems);
  const refresh = useSyncRefresh();
  return (
    <Screen
      title="Deleted items"
      subtitle={items?.length ? formatCount(items.length, 'item') : null}
      isScrollable={false}
    >
      <RowList
        items={items ?? []}
        renderRow={item => (
          <ListRow
            icon={getContentType(item).icon}
            tone="neutral"
            title={item.title}
            subtitle={joinDetails(
              getContentType(item).label,
              `In force until ${formatDate(item.endedAt)}`,
            )}
            onPress={() => navigation.navigate('Revisions', { id: item.id })}
          />
        )}
        empty={
          items ? (
            <EmptyState
              icon={ArchiveRestore}
              title="Nothing deleted"
              message="When you delete an item that was published, its history stays here and you can restore it."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          ) : (
            <LoadingState errorTitle="Can’t load deleted items" {...loading} />
          )
        }
        {...refresh}
      />
    </Screen>
  );
}
