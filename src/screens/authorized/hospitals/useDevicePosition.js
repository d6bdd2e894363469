import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../hooks/useServices';

// The reader is usually in a moving vehicle.
const REFRESH_INTERVAL_MS = 30_000;
const MAX_POSITION_AGE_MS = 120_000;

/**
 * Follows the device's position while the screen is focused, without prompting.
 * `permission` is null until it is read. `position` is null without a fix, and
 * after a failed one, so that no distance is measured from an old position.
 */
export function useDevicePosition() {
  const { location } = useServices();
  const [permission, setPermission] = useState(null);
  const [position, setPosition] = useState(null);
  const latestRequestId = useRef(0);

  const updatePosition = useCallback(
    async (readPermission = () => location.getPermission()) => {
      const requestId = ++latestRequestId.current;
      setPosition(previous =>
        Date.now() - previous?.receivedAt > MAX_POSITION_AGE_MS
          ? null
          : previous,
      );
      const nextPermission = await readPermission().catch(() => 'denied');
      setPermission(nextPermission);
      const nextPosition =
        nextPermission === 'granted'
          ? await location.getPosition().catch(() => null)
          : null;
      if (requestId === latestRequestId.current) {
        setPosition(
          nextPosition && { ...nextPosition, receivedAt: Date.now() },
        );
      }
    },
    [location],
  );

  useFocusEffect(
    useCallback(() => {
      updatePosition();
      const intervalId = setInterval(
        () => updatePosition(),
        REFRESH_INTERVAL_MS,
      );
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          updatePosition();
        }
      });
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, [updatePosition]),
  );

  return {
    permission,
    position,
    requestPermission: () => updatePosition(() => location.requestPermission()),
  };
}
