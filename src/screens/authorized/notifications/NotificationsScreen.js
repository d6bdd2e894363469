import { useFocusEffect } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Send from 'lucide-react-native/icons/send';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, RowList, Screen } from '../../../components';
import { SyncedEmptyState } from '../../../components/library/SyncedEmptyState';
import { AlertPermissionPrompt } from '../../../components/notifications/AlertPermissionCard';
import { useAlertPermission } from '../../../hooks/useAlertPermission';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { markAllNotificationsRead } from '../../../redux/notificationThunks';
import { selectNotifications } from '../../../redux/slices/librarySlice';
import { selectUnreadNotifications } from '../../../redux/slices/notificationStateSlice';
import { selectIsAdmin } from '../../../redux/slices/sessionSlice';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen({ navigation }) {
  const dispatch = useDispatch();
  const isAdmin = useSelector(selectIsAdmin);
  const notifications = useSelector(selectNotifications);
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const permission = useAlertPermission();
  const refresh = useSyncRefresh();
  const isEmpty = notifications.length === 0;
  const prompt = !permission.isGranted && (
    <AlertPermissionPrompt permission={permission} />
  );

  // Marked on leaving, so that the new ones stand out while the list is read.
  useFocusEffect(
    useCallback(() => () => dispatch(markAllNotificationsRead()), [dispatch]),
  );

  return (
    <Screen
      title="Notifications"
      subtitle={
        unreadNotifications.length > 0
          ? `${unreadNotifications.length} new`
          : undefined
      }
      isScrollable={isEmpty}
      refresh={refresh}
      footer={
        isAdmin && (
          <Button
            icon={Send}
            label="Send a notification"
            onPress={() => navigation.navigate('SendNotification')}
          />
        )
      }
    >
      {isEmpty ? (
        <>
          {prompt}{' '}
          <SyncedEmptyState
            icon={Bell}
            title="No notifications"
            message="Messages from your admins appear here, and stay readable offline."
          />
        </>
      ) : (
        <RowList
          hasSeparateCards
          items={notifications}
          renderRow={notification => (
            <NotificationCard
              notification={notification}
              isUnread={unreadNotifications.includes(notification)}
            />
          )}
          header={prompt}
          {...refresh}
        />
      )}
    </Screen>
  );
}
