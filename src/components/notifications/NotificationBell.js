import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../hooks/useTheme';
import { selectUnreadNotifications } from '../../redux/slices/notificationStateSlice';
import { spacing } from '../../styles';
import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';

const MAX_SHOWN_COUNT = 9;

/** A header action that opens the notification list and shows the unread count. */
export function NotificationBell() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadNotifications).length;

  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={[styles.count, { backgroundColor: colors.danger }]}>
          <ThemedText
            variant="captionBold"
            color="onStatus"
            maxFontSizeMultiplier={1.3}
          >
            {unreadCount > MAX_SHOWN_COUNT
              ? `${MAX_SHOWN_COUNT}+`
              : unreadCount}
          </ThemedText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 12,
  },
});
