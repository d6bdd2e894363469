import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Badge,
  Card,
  GroupLabel,
  ListRow,
  RowGroup,
  Screen,
  SegmentedControl,
  ThemedText,
} from '../../../components';
import { SignOutSheet } from '../../../components/account/SignOutSheet';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { selectUnreadNotifications } from '../../../redux/slices/notificationStateSlice';
import {
  selectAppearance,
  setAppearance,
} from '../../../redux/slices/preferencesSlice';
import {
  selectIsAdmin,
  selectMember,
  selectOrganization,
} from '../../../redux/slices/sessionSlice';
import { selectSyncStatus } from '../../../redux/slices/syncSlice';
import { describeSyncStatus } from './syncStatusText';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function SyncStatusRow({ onPress }) {
  const syncStatus = useSelector(selectSyncStatus);
  const { title, subtitle, icon, tone } = describeSyncStatus(
    syncStatus,
    useNow(60_000),
  );
  return (
    <ListRow
      {...{ icon, tone, onPress }}
      title="Sync status"
      subtitle={`${title}\n${subtitle}`}
    />
  );
}

export function MoreScreen({ navigation }) {
  const dispatch = useDispatch();
  const { config } = useServices();
  const member = useSelector(selectMember);
  const organization = useSelector(selectOrganization);
  const isAdmin = useSelector(selectIsAdmin);
  const appearance = useSelector(selectAppearance);
  const unreadCount = useSelector(selectUnreadNotifications).length;
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen title="More" refresh={useSyncRefresh()}>
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={member?.displayName}
          subtitle={member?.email}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon={Building}
          title={organization?.name}
          subtitle={isAdmin ? 'You are an admin' : 'You are a member'}
          onPress={
            isAdmin
              ? () => navigation.navigate('OrganizationSettings')
              : undefined
          }
        />
      </RowGroup>
      <RowGroup>
        {isAdmin && (
          <ListRow
            icon={Shield}
            title="Admin tools"
            subtitle="Content, members and notifications"
            onPress={() => navigation.navigate('AdminHub')}
          />
        )}
        <ListRow
          icon={Bell}
          title="Notifications"
          subtitle="Messages from your admins"
          trailing={
            unreadCount > 0 ? (
              <Badge tone="accent" label={`${unreadCount} new`} />
            ) : undefined
          }
          onPress={() => navigation.navigate('Notifications')}
        />
        <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
      </RowGroup>
      <GroupLabel>Appearance</GroupLabel>
      <Card>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={value => dispatch(setAppearance(value))}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon={LogOut}
          tone="danger"
          title="Sign out"
          trailing={false}
          onPress={() => setIsSignOutVisible(true)}
        />
      </RowGroup>
      <ThemedText variant="secondary" color="textMuted" style={styles.version}>
        Jumpbag {config.appVersion}
      </ThemedText>
      <SignOutSheet
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
