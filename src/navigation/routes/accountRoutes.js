import { MembersScreen } from '../../screens/authorized/admin/members/MembersScreen';
import { SendNotificationScreen } from '../../screens/authorized/admin/notifications/SendNotificationScreen';
import { OrganizationSettingsScreen } from '../../screens/authorized/admin/organization/OrganizationSettingsScreen';
import { AccountScreen } from '../../screens/authorized/more/AccountScreen';
import { MoreScreen } from '../../screens/authorized/more/MoreScreen';
import { SyncStatusScreen } from '../../screens/authorized/more/SyncStatusScreen';
import { NotificationsScreen } from '../../screens/authorized/notifications/NotificationsScreen';
import { NotificationTargetScreen } from '../../screens/authorized/notifications/NotificationTargetScreen';
import { LinkSentScreen } from '../../screens/unauthorized/LinkSentScreen';

export const tabRoutes = { More: MoreScreen };

export const stackRoutes = {
  Account: AccountScreen,
  LinkSent: LinkSentScreen,
  Notifications: NotificationsScreen,
  NotificationTarget: NotificationTargetScreen,
  SyncStatus: SyncStatusScreen,
};

export const adminRoutes = {
  Members: MembersScreen,
  OrganizationSettings: OrganizationSettingsScreen,
  SendNotification: SendNotificationScreen,
};
