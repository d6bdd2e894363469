import BellOff from 'lucide-react-native/icons/bell-off';
import { Notice } from '../../../../components';
import { AlertPermissionButton } from '../../../../components/notifications/AlertPermissionButton';
import { useAlertPermission } from '../../../../hooks/useAlertPermission';

/** Asks in place, because a system prompt at the start would cover a running timer. */
export function AlertsOffNotice() {
  const permission = useAlertPermission();
  if (permission.isGranted) {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      message="Alerts are off. You get no reminder while the phone is locked or another app is open."
    >
      <AlertPermissionButton variant="secondary" permission={permission} />
    </Notice>
  );
}
