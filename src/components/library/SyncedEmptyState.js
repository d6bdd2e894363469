import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorText } from '../../api/errors';
import { selectSyncStatus } from '../../redux/slices/syncSlice';
import { syncNow } from '../../redux/syncThunks';
import { EmptyState } from '../EmptyState';
import { LoadingCards } from '../LoadingCards';

/**
 * An EmptyState for synced data. Before the first sync has finished, an empty
 * list says nothing about the library, so this shows loading or the failure.
 */
export function SyncedEmptyState(emptyStateProps) {
  const dispatch = useDispatch();
  const { lastSyncedAt, isSyncing, isOffline, error } =
    useSelector(selectSyncStatus);
  if (lastSyncedAt !== null) {
    return <EmptyState {...emptyStateProps} />;
  }
  if (isSyncing || !(isOffline || error)) {
    return <LoadingCards />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="Library not downloaded yet"
      message={
        isOffline
          ? 'Connect once to download it. After that it works with no signal.'
          : getErrorText(error)
      }
      actionLabel="Try again"
      onAction={() => dispatch(syncNow())}
    />
  );
}
