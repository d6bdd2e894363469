import { useNavigation } from '@react-navigation/native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileDiff from 'lucide-react-native/icons/file-diff';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  changeSeen,
  selectChangeBadge,
  selectNeedsAcknowledgement,
} from '../../redux/slices/seenChangesSlice';
import { formatDate } from '../../utils/dates';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { describePendingChange } from './pendingChangeText';

/** Leads from an item to its unseen change and, for admins, to its pending change. */
export function ChangeNotice({ item }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const badge = useSelector(state => selectChangeBadge(state, item));
  const needsAcknowledgement = useSelector(state =>
    selectNeedsAcknowledgement(state, item),
  );
  const { id, version, change, pendingChange } = item;

  // A new item has no difference to show, so opening it counts as seeing it.
  useEffect(() => {
    if (badge === 'new') {
      dispatch(changeSeen({ id, version }));
    }
  }, [dispatch, badge, id, version]);

  return (
    <RowGroup>
      {(needsAcknowledgement || badge === 'updated') && (
        <ListRow
          icon={needsAcknowledgement ? BookOpenCheck : FileDiff}
          tone="warning"
          title={needsAcknowledgement ? 'Read and confirm' : 'See what changed'}
          subtitle={`${badge === 'new' ? 'Published' : 'Updated'} ${formatDate(change.publishedAt)}`}
          onPress={() => navigation.navigate('WhatChanged', { id })}
        />
      )}
      {pendingChange && (
        <ListRow
          icon={CalendarClock}
          title="Pending change"
          subtitle={describePendingChange(pendingChange)}
          onPress={() => navigation.navigate('PendingChange', { id })}
        />
      )}
    </RowGroup>
  );
}
