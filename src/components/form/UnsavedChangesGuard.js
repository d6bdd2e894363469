import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardEditsSheet } from '../modals/DiscardEditsSheet';

/**
 * Asks before the screen is left while `hasChanges`. To leave after a save, use
 * `leave` from useLeaveAfterSave, which waits for the guard to be off.
 */
export function UnsavedChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardEditsSheet
      isVisible={blockedAction !== null}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
