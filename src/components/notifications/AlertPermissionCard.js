import { useDispatch, useSelector } from 'react-redux';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import {
  permissionPromptDismissed,
  selectIsPermissionPromptDismissed,
} from '../../redux/slices/notificationStateSlice';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldRow } from '../FieldRow';
import { ThemedText } from '../ThemedText';
import { AlertPermissionButton } from './AlertPermissionButton';

/** Gives the reason for the permission and asks for it. Takes useAlertPermission()'s result. */
export function AlertPermissionPrompt({ permission, onDismiss }) {
  return (
    <Card title="Alerts are off">
      <ThemedText color="textMuted">
        {permission.wasRefused
          ? 'Allow notifications for Jumpbag in your phone’s settings. Until then, they still appear behind the bell.'
          : 'Turn them on to hear about protocol changes and messages from your admins.'}
      </ThemedText>
      <FieldRow>
        {onDismiss && (
          <Button
            isCompact
            variant="secondary"
            label="Not now"
            onPress={onDismiss}
          />
        )}
        <AlertPermissionButton permission={permission} />
      </FieldRow>
    </Card>
  );
}

/** The prompt for Home, shown until the permission is granted or it is dismissed. */
export function AlertPermissionCard() {
  const dispatch = useDispatch();
  const permission = useAlertPermission();
  const isDismissed = useSelector(selectIsPermissionPromptDismissed);
  if (permission.isGranted || isDismissed) {
    return null;
  }
  return (
    <AlertPermissionPrompt
      permission={permission}
      onDismiss={() => dispatch(permissionPromptDismissed())}
    />
  );
}
