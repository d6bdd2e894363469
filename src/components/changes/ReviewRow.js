import { useNavigation } from '@react-navigation/native';
import { listChanges } from '../../utils/changeStatus';
import { getContentType } from '../../utils/contentTypes';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ListRow';
import { ChangeBadge } from './ChangeBadge';

/** An item that waits for the member's acknowledgement. */
export function ReviewRow({ item }) {
  const navigation = useNavigation();
  const { publishedAt } = listChanges(item)
    .filter(change => change.requiresAcknowledgement)
    .pop();
  const { icon, label } = getContentType(item);
  return (
    <ListRow
      icon={icon}
      title={item.title}
      subtitle={joinDetails(label, formatDate(publishedAt))}
      trailing={<ChangeBadge item={item} />}
      onPress={() => navigation.navigate('WhatChanged', { id: item.id })}
    />
  );
}
