import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';

/** Takes useAlertPermission()'s result. The system prompts only once, so a refusal leads to Settings. */
export function AlertPermissionButton({ permission, variant }) {
  const { linking } = useServices();
  const { wasRefused, requestPermission } = permission;
  return (
    <Button
      isCompact
      variant={variant}
      label={wasRefused ? 'Open settings' : 'Turn on alerts'}
      onPress={wasRefused ? () => linking.openSettings() : requestPermission}
    />
  );
}
