import BellOff from 'lucide-react-native/icons/bell-off';
import { Button, Notice } from '../../../../components';
import { useAlertPermission } from '../../../../hooks/useAlertPermission';
import { useServices } from '../../../../hooks/useServices';

/** Asks in place, because a system prompt at the start would cover a running timer. */
export function AlertsOffNotice() {
  const { linking } = useServices();
  const { isGranted, wasRefused, requestPermission } = useAlertPermission();
  if (isGranted) {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      message="Alerts are off. You get no reminder while the phone is locked or another app is open."
    >
      <Button
        isCompact
        variant="secondary"
        label={wasRefused ? 'Open settings' : 'Turn on alerts'}
        onPress={wasRefused ? () => linking.openSettings() : requestPermission}
      />
    </Notice>
  );
}
