import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState, ListRow, RowList, Screen } from '../../../../components';
import { describePendingChange } from '../../../../components/changes/pendingChangeText';
import { useSyncRefresh } from '../../../../hooks/useSyncRefresh';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { getContentType } from '../../../../utils/contentTypes';
import { formatCount } from '../../../../utils/text';

const STATUS_ORDER = ['held', 'scheduled', 'draft'];

const getTime = change => Date.parse(change.effectiveAt ?? change.savedAt);

const compareUrgency = ({ pendingChange: first }, { pendingChange: second }) =>
  STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
  getTime(first) - getTime(second);

export function PendingChangesScreen({ navigation }) {
  const allItems = useSelector(selectContentItems);
  const refresh = useSyncRefresh();
  const items = useMemo(
    () => allItems.filter(item => item.pendingChange).sort(compareUrgency),
    [allItems],
  );
  return (
    <Screen
      title="Pending changes"
      subtitle={items.length > 0 ? formatCount(items.length, 'change') : null}
      isScrollable={false}
    >
      <RowList
        items={items}
        renderRow={item => (
          <ListRow
            icon={getContentType(item).icon}
            title={item.title}
            subtitle={describePendingChange(item.pendingChange)}
            tone={item.pendingChange.status === 'held' ? 'warning' : 'accent'}
            onPress={() =>
              navigation.navigate('PendingChange', { id: item.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon={CalendarClock}
            title="No pending changes"
            message="When you edit an item, choose Schedule or Not yet to keep the change here until it goes live."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        }
        {...refresh}
      />
    </Screen>
  );
}
