import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectMember } from '../redux/slices/sessionSlice';
import { selectIsOffline, syncStateChanged } from '../redux/slices/syncSlice';
import { syncNow } from '../redux/syncThunks';
import { useServices } from './useServices';

export const SYNC_INTERVAL_MS = 15 * 60_000;

// A server that restarts or a Wi-Fi portal that opens raises no network event.
export const OFFLINE_RETRY_INTERVAL_MS = 60_000;

/**
 * Syncs when a library opens, on reconnect, on return to the foreground, and
 * periodically in the foreground. Call it once, at the root.
 */
export function useSyncTriggers() {
  const dispatch = useDispatch();
  const { network } = useServices();
  const memberId = useSelector(state => selectMember(state)?.id);
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (!memberId) {
      return undefined;
    }
    dispatch(syncNow());
    let wasOnline = true;
    const unsubscribeFromNetwork = network.subscribe(isOnline => {
      if (!isOnline) {
        dispatch(syncStateChanged({ isOffline: true }));
      } else if (!wasOnline) {
        dispatch(syncNow());
      }
      wasOnline = isOnline;
    });
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(syncNow());
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [dispatch, memberId, network]);

  useEffect(() => {
    if (!memberId) {
      return undefined;
    }
    const timer = setInterval(
      () => AppState.currentState !== 'background' && dispatch(syncNow()),
      isOffline ? OFFLINE_RETRY_INTERVAL_MS : SYNC_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, isOffline, memberId]);
}
