import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { putPushToken } from '../api/notifications';
import { displayNotifications } from '../redux/notificationThunks';
import { fetchValidSessionToken } from '../redux/sessionThunks';
import { selectUnreadNotifications } from '../redux/slices/notificationStateSlice';
import { selectMember } from '../redux/slices/sessionSlice';
import { selectIsOffline } from '../redux/slices/syncSlice';
import { syncRecords } from '../redux/syncThunks';
import { useApi } from './useApi';
import { useServices } from './useServices';

// Spreads the requests of every phone that one event reaches.
export const MAX_SYNC_DELAY_MS = 2_000;

function useLiveSocket(memberId) {
  const dispatch = useDispatch();
  const { pushService, network } = useServices();

  useEffect(() => {
    if (!memberId) {
      return undefined;
    }
    let syncTimer = null;
    let wasOnline = true;
    const connectSocket = () =>
      pushService.connect(() => dispatch(fetchValidSessionToken()));
    const scheduleSync = () => {
      syncTimer ??= setTimeout(() => {
        syncTimer = null;
        dispatch(syncRecords());
      }, Math.random() * MAX_SYNC_DELAY_MS);
    };

    connectSocket();
    // The system suspends sockets in the background, and backoff would delay a return.
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && connectSocket(),
    );
    const unsubscribers = [
      pushService.onChange(scheduleSync),
      pushService.onReceive(notification =>
        dispatch(displayNotifications([notification])),
      ),
      network.subscribe(isOnline => {
        if (isOnline && !wasOnline) {
          connectSocket();
        }
        wasOnline = isOnline;
      }),
    ];
    return () => {
      appStateSubscription.remove();
      unsubscribers.forEach(unsubscribe => unsubscribe());
      clearTimeout(syncTimer);
      pushService.disconnect();
    };
  }, [dispatch, memberId, network, pushService]);
}

function usePushToken(memberId) {
  const api = useApi();
  const { pushService, deviceInfo } = useServices();
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (!memberId || isOffline) {
      return undefined;
    }
    // A failure is retried at the next launch or reconnect.
    const ignoreError = () => {};
    const unsubscribe = pushService.onToken(token =>
      putPushToken(api, { token, platform: deviceInfo.getPlatform() }).catch(
        ignoreError,
      ),
    );
    pushService.register().catch(ignoreError);
    return unsubscribe;
  }, [api, deviceInfo, isOffline, memberId, pushService]);
}

/**
 * While a library is open: syncs on the server's events, registers the push
 * token and displays each new notification. Call it once, at the root.
 */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const memberId = useSelector(state => selectMember(state)?.id);
  const unreadNotifications = useSelector(selectUnreadNotifications);

  useLiveSocket(memberId);
  usePushToken(memberId);
  useEffect(() => {
    dispatch(displayNotifications(unreadNotifications));
  }, [dispatch, unreadNotifications]);
}
