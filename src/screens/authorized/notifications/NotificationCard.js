import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Card, Divider, ListRow, ThemedText } from '../../../components';
import { ContentRow } from '../../../components/library/ContentRow';
import { selectContentItem } from '../../../redux/slices/librarySlice';
import { spacing } from '../../../styles';
import { getContentType } from '../../../utils/contentTypes';
import { formatDateAndTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

function TargetRow({ id }) {
  const item = useSelector(state => selectContentItem(state, id));
  return (
    <View style={styles.target}>
      <Divider />
      {item ? (
        <ContentRow
          item={item}
          subtitle={getContentType(item).label}
          trailing={null}
        />
      ) : (
        <ListRow icon={FileX} tone="neutral" title="Item removed" />
      )}
    </View>
  );
}

export function NotificationCard({ notification, isUnread }) {
  const { title, body, sentAt, sentByName, targetItemId } = notification;
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <ThemedText role="heading" variant="bodyBold">
            {title}
          </ThemedText>
          <ThemedText variant="secondary" color="textMuted">
            {joinDetails(sentByName, formatDateAndTime(sentAt))}
          </ThemedText>
        </View>
        {isUnread && <Badge tone="accent" label="New" />}
      </View>
      {body ? <ThemedText>{body}</ThemedText> : null}
      {targetItemId ? <TargetRow id={targetItemId} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  target: { marginBottom: -spacing.md },
});
