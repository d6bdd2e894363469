import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Leaves a form without UnsavedChangesGuard asking. Pass the guard
 * `hasChanges={isDirty && !isLeaving}`; `leave(action)` dispatches the
 * navigation action, by default "go back", after that has rendered.
 */
export function useLeaveAfterSave() {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  useEffect(() => {
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }, [navigation, pendingAction]);

  return {
    isLeaving: pendingAction !== null,
    leave: (action = CommonActions.goBack()) => setPendingAction(action),
  };
}
