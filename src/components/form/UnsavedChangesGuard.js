import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../modals/ConfirmSheet';

/**
 * Asks before the screen is left while `hasChanges`. To leave after a save, use
 * `leave` from useLeaveAfterSave, which waits for the guard to be off.
 */
export function UnsavedChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your edits?"
      message="What you typed here has not been saved."
      confirmLabel="Discard edits"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
