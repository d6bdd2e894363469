import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/** Follows the notification permission. It counts as granted until it has been read. */
export function useAlertPermission() {
  const { pushService } = useServices();
  const isFocused = useIsFocused();
  const [isGranted, setIsGranted] = useState(true);
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const readPermission = () => pushService.hasPermission().then(setIsGranted);
    readPermission();
    // The user may come back from the system's settings.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [isFocused, pushService]);

  const requestPermission = async () => {
    const isAllowed = await pushService.requestPermission();
    setIsGranted(isAllowed);
    setWasRefused(!isAllowed);
  };

  return { isGranted, wasRefused, requestPermission };
}
