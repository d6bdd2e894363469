import { useNavigation } from '@react-navigation/native';
import FileDiff from 'lucide-react-native/icons/file-diff';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import { useSelector } from 'react-redux';
import {
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  Screen,
} from '../../../components';
import { ChangeNotice } from '../../../components/changes/ChangeNotice';
import { PinButton } from '../../../components/pins/PinButton';
import { selectChangeBadge } from '../../../redux/slices/seenChangesSlice';
import { selectIsAdmin } from '../../../redux/slices/sessionSlice';
import { getContentType } from '../../../utils/contentTypes';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export const formatVersion = item =>
  joinDetails(`Version ${item.version}`, formatDate(item.updatedAt));

/** A Screen with the title, subtitle and actions that every content item has. */
export function ContentScreen({ item, ...screenProps }) {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const typeText = [getContentType(item).label, item.body.referenceCode]
    .filter(Boolean)
    .join(' ');
  return (
    <Screen
      title={item.title}
      subtitle={joinDetails(typeText, formatVersion(item))}
      actions={
        <>
          {isAdmin && (
            <IconButton
              icon={Pencil}
              label="Edit"
              onPress={() =>
                navigation.navigate('ContentEditor', { id: item.id })
              }
            />
          )}
          <PinButton targetType="content" targetId={item.id} />
        </>
      }
      {...screenProps}
    />
  );
}

/** What a reader must know before the item's body. */
export function ContentNotices({ item }) {
  return (
    <>
      {item.status === 'draft' && (
        <Notice message="Draft. Members cannot see this yet." />
      )}
      <ChangeNotice item={item} />
    </>
  );
}

/** Leads to the item's last change and, for admins, to all of its versions. */
export function ContentHistoryRows({ item }) {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const hasChangeNotice = useSelector(state =>
    Boolean(selectChangeBadge(state, item)),
  );
  return (
    <RowGroup>
      {item.change?.previous && !hasChangeNotice && (
        <ListRow
          icon={FileDiff}
          title="What changed"
          subtitle={`In version ${item.change.version}`}
          onPress={() => navigation.navigate('WhatChanged', { id: item.id })}
        />
      )}
      {isAdmin && (
        <ListRow
          icon={History}
          title="History"
          subtitle="Every published version"
          onPress={() => navigation.navigate('Revisions', { id: item.id })}
        />
      )}
    </RowGroup>
  );
}
