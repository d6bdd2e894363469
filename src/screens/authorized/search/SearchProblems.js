import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Notice } from '../../../components';
import { selectSyncStatus } from '../../../redux/slices/syncSlice';
import { syncNow } from '../../../redux/syncThunks';

/** Shown while the index lacks part of the library, so that no result is silently missing. */
export function IncompleteIndexNotice() {
  const dispatch = useDispatch();
  const { isSyncing } = useSelector(selectSyncStatus);
  return isSyncing ? (
    <Notice
      tone="accent"
      message="Getting search ready. Results may be missing until the sync ends."
    />
  ) : (
    <Notice message="Search needs a sync, so results may be missing. You can still browse the Library.">
      <Button
        isCompact
        variant="secondary"
        label="Sync now"
        onPress={() => dispatch(syncNow())}
      />
    </Notice>
  );
}

export function SearchFailure({ onRetry }) {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="Search did not work"
      message="Your library is still on this phone. Try again, or browse the Library."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
