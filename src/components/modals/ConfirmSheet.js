import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { ThemedText } from '../ThemedText';
import { BottomSheet } from './BottomSheet';

/**
 * Asks before an action. For a destructive one, `message` names what is lost.
 * The caller closes it after `onConfirm`, or passes `errorText` when that fails.
 */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  errorText,
  onConfirm,
  children,
  ...sheetProps
}) {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice message={errorText} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message ? <ThemedText>{message}</ThemedText> : null}
      {children}
    </BottomSheet>
  );
}
