import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import { useSelector } from 'react-redux';
import { EmptyState, RowList, Screen } from '../../../components';
import { ReviewRow } from '../../../components/changes/ReviewRow';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { selectItemsToReview } from '../../../redux/slices/seenChangesSlice';
import { formatCount } from '../../../utils/text';

export function ToReviewScreen({ navigation }) {
  const items = useSelector(selectItemsToReview);
  const refresh = useSyncRefresh();
  return (
    <Screen
      title="To review"
      subtitle={items.length > 0 ? formatCount(items.length, 'item') : null}
      isScrollable={items.length === 0}
      refresh={refresh}
    >
      {items.length > 0 ? (
        <RowList
          items={items}
          renderRow={item => <ReviewRow item={item} />}
          {...refresh}
        />
      ) : (
        <EmptyState
          icon={BookOpenCheck}
          tone="success"
          title="You’re up to date"
          message="You have read every change that your admins asked you to."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
}
