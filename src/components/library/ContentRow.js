import { StackActions, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectChangeBadge } from '../../redux/slices/seenChangesSlice';
import { getContentType } from '../../utils/contentTypes';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Badge } from '../Badge';
import { ChangeBadge } from '../changes/ChangeBadge';
import { ListRow } from '../ListRow';

/** A row that opens a content item. Other props, such as `subtitle`, override the ListRow's. */
export function ContentRow({ item, ...rowProps }) {
  const navigation = useNavigation();
  const { referenceCode, drugClass, category } = item.body;
  const hasUnseenChange = useSelector(state =>
    Boolean(selectChangeBadge(state, item)),
  );
  const changeBadge = hasUnseenChange ? <ChangeBadge item={item} /> : undefined;
  return (
    <ListRow
      icon={getContentType(item).icon}
      title={item.title}
      subtitle={joinDetails(
        referenceCode,
        drugClass || category,
        formatDate(item.updatedAt),
      )}
      trailing={
        item.status === 'draft' ? (
          <Badge label="Draft" tone="warning" />
        ) : (
          changeBadge
        )
      }
      onPress={() =>
        navigation.dispatch(StackActions.push('ContentDetail', { id: item.id }))
      }
      {...rowProps}
    />
  );
}
