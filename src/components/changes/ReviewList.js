import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectItemsToReview } from '../../redux/slices/seenChangesSlice';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { ReviewRow } from './ReviewRow';

// More rows would push the pinned items off the screen.
const MAX_ROW_COUNT = 2;

/** Home's "To review". Renders nothing when no change waits for the member. */
export function ReviewList() {
  const navigation = useNavigation();
  const items = useSelector(selectItemsToReview);
  const hasOverflow = items.length > MAX_ROW_COUNT;
  const visibleItems = hasOverflow ? items.slice(0, MAX_ROW_COUNT - 1) : items;
  return (
    <RowGroup label="To review">
      {visibleItems.map(item => (
        <ReviewRow key={item.id} item={item} />
      ))}
      {hasOverflow && (
        <ListRow
          title={`See all ${items.length} to review`}
          onPress={() => navigation.navigate('ToReview')}
        />
      )}
    </RowGroup>
  );
}
