import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { showToast } from '../components';
import { SignInLinkSheet } from '../components/account/SignInLinkSheet';
import { AppLinksContext } from '../hooks/useAppLinks';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useServices } from '../hooks/useServices';
import { selectContentItem } from '../redux/slices/librarySlice';
import { notificationsRead } from '../redux/slices/notificationStateSlice';
import {
  selectOrganization,
  selectSessionStatus,
} from '../redux/slices/sessionSlice';
import { syncRecords } from '../redux/syncThunks';
import { parseAppLink } from '../utils/appLinks';
import { navigationRef } from './navigationRef';

function useNotificationTaps(sessionStatus) {
  const store = useStore();
  const { pushService } = useServices();

  useEffect(() => {
    // The service holds the tap of a cold start until there is a listener.
    if (sessionStatus === 'starting') {
      return undefined;
    }
    return pushService.onOpen(({ id, targetItemId }) => {
      if (sessionStatus !== 'ready') {
        return;
      }
      // A cached target may be older than the change that is announced.
      store.dispatch(syncRecords());
      if (targetItemId) {
        store.dispatch(notificationsRead([id]));
        const isCached = selectContentItem(store.getState(), targetItemId);
        const routeName = isCached ? 'ContentDetail' : 'NotificationTarget';
        navigationRef.dispatch(
          StackActions.push(routeName, { id: targetItemId }),
        );
      } else {
        navigationRef.navigate('Notifications');
      }
    });
  }, [pushService, sessionStatus, store]);
}

function useIncomingUrls(openLink) {
  const { linking } = useServices();
  useEffect(() => {
    linking.getInitialUrl().then(url => url && openLink(url));
    return linking.subscribe(openLink);
  }, [linking, openLink]);
}

/** Wraps the navigator, and routes links, notification taps and live updates. */
export function DeviceEventRouter({ children }) {
  const store = useStore();
  const sessionStatus = useSelector(selectSessionStatus);
  const [token, setToken] = useState(null);
  const [inviteCode, setInviteCode] = useState(null);
  const [isPasswordResetRequested, setIsPasswordResetRequested] =
    useState(false);

  const openLink = useCallback(text => {
    const link = parseAppLink(text);
    if (link?.token) {
      setToken(link.token);
    } else if (link?.inviteCode) {
      setInviteCode(link.inviteCode);
    }
  }, []);

  useLiveUpdates();
  useNotificationTaps(sessionStatus);
  useIncomingUrls(openLink);

  useEffect(() => {
    if (inviteCode && sessionStatus === 'ready') {
      const { name } = selectOrganization(store.getState());
      showToast(`You are a member of ${name}.`, 'info');
      setInviteCode(null);
    }
  }, [inviteCode, sessionStatus, store]);

  const closeLinkSheet = () => {
    setToken(null);
    if (
      sessionStatus !== 'signedOut' &&
      navigationRef.getCurrentRoute()?.name === 'LinkSent'
    ) {
      navigationRef.goBack();
    }
  };

  const appLinks = useMemo(
    () => ({ inviteCode, openLink, setIsPasswordResetRequested }),
    [inviteCode, openLink],
  );

  return (
    <AppLinksContext value={appLinks}>
      {children}
      {token && sessionStatus !== 'starting' ? (
        <SignInLinkSheet
          key={token}
          token={token}
          isPasswordResetRequested={isPasswordResetRequested}
          onClose={closeLinkSheet}
        />
      ) : null}
    </AppLinksContext>
  );
}
