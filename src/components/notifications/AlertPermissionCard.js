import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import {
  permissionPromptDismissed,
  selectIsPermissionPromptDismissed,
} from '../../redux/slices/notificationStateSlice';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldRow } from '../FieldRow';
import { ThemedText } from '../ThemedText';

/** Gives the reason for the notification permission and asks for it, while it is missing. */
export function AlertPermissionCard({ isDismissible = false }) {
  const dispatch = useDispatch();
  const { pushService, linking } = useServices();
  const isDismissed = useSelector(selectIsPermissionPromptDismissed);
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    const readPermission = () =>
      pushService.hasPermission().then(setHasPermission);
    readPermission();
    // The user may come back from the system's settings.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [pushService]);

  const requestPermission = async () => {
    const isGranted = await pushService.requestPermission();
    setHasPermission(isGranted);
    setWasRefused(!isGranted);
  };

  if (hasPermission || (isDismissible && isDismissed)) {
    return null;
  }
  return (
    <Card title="Alerts are off">
      <ThemedText color="textMuted">
        {wasRefused
          ? 'Allow notifications for Jumpbag in your phone’s settings. Until then, they still appear behind the bell.'
          : 'Turn them on to hear about protocol changes and messages from your admins.'}
      </ThemedText>
      <FieldRow>
        {isDismissible && (
          <Button
            isCompact
            variant="secondary"
            label="Not now"
            onPress={() => dispatch(permissionPromptDismissed())}
          />
        )}
        <Button
          isCompact
          label={wasRefused ? 'Open settings' : 'Turn on alerts'}
          onPress={
            wasRefused ? () => linking.openSettings() : requestPermission
          }
        />
      </FieldRow>
    </Card>
  );
}
