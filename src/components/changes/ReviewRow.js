import { useNavigation } from '@react-navigation/native';
import { getContentType } from '../../utils/contentTypes';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ListRow';

/** An item that waits for the member's acknowledgement. */
export function ReviewRow({ item }) {
  const navigation = useNavigation();
  const { icon, noun } = getContentType(item);
  const { previous, publishedAt } = item.change;
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={item.title}
      subtitle={joinDetails(
        `${previous ? 'Updated' : 'New'} ${noun}`,
        formatDate(publishedAt),
      )}
      onPress={() => navigation.navigate('WhatChanged', { id: item.id })}
    />
  );
}
