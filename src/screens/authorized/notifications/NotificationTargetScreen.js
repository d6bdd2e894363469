import { StackActions } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, LoadingCards, Screen } from '../../../components';
import { RemovedItemScreen } from '../../../components/library/RemovedItemScreen';
import { selectContentItem } from '../../../redux/slices/librarySlice';
import { selectSyncStatus } from '../../../redux/slices/syncSlice';
import { syncRecords } from '../../../redux/syncThunks';

const TITLE = 'Notification';

/**
 * Syncs for the target of a tapped notification that is not cached, then gives
 * way to its detail screen. Only a successful sync proves that it was removed.
 */
export function NotificationTargetScreen({ navigation, route }) {
  const { id } = route.params;
  const dispatch = useDispatch();
  const isCached = useSelector(state => Boolean(selectContentItem(state, id)));
  const { isOffline, error } = useSelector(selectSyncStatus);
  const [isSyncing, setIsSyncing] = useState(true);

  const syncTarget = useCallback(async () => {
    setIsSyncing(true);
    await dispatch(syncRecords());
    setIsSyncing(false);
  }, [dispatch]);

  useEffect(() => {
    syncTarget();
  }, [syncTarget]);

  useEffect(() => {
    if (isCached) {
      navigation.dispatch({
        ...StackActions.replace('ContentDetail', { id }),
        // Without a target, "replace" applies to whichever route is on top.
        source: route.key,
        target: navigation.getState().key,
      });
    }
  }, [id, isCached, navigation, route.key]);

  const isWaiting = isSyncing || isCached;
  if (!isWaiting && !isOffline && !error) {
    return <RemovedItemScreen title={TITLE} />;
  }
  return (
    <Screen title={TITLE}>
      {isWaiting ? (
        <LoadingCards />
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Not on this phone yet"
          message="It opens here as soon as this phone can sync."
          actionLabel="Try again"
          onAction={syncTarget}
        />
      )}
    </Screen>
  );
}
