import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatTimeAgo } from '../../../utils/dates';

function describeReadiness({ isReadyOffline, isSyncing }) {
  if (isReadyOffline) {
    return { title: 'Ready offline', icon: CircleCheck, tone: 'success' };
  }
  return isSyncing
    ? { title: 'Downloading', icon: CloudDownload, tone: 'accent' }
    : { title: 'Not ready offline', icon: TriangleAlert, tone: 'warning' };
}

/**
 * Returns the ListRow props that summarize the sync.
 * @param {import('../../../redux/slices/syncSlice').SyncStatus} syncStatus
 */
export function describeSyncStatus(syncStatus, now) {
  const { lastSyncedAt } = syncStatus;
  return {
    ...describeReadiness(syncStatus),
    subtitle: lastSyncedAt
      ? // The last clock tick can predate a sync that finished since.
        `Last synced ${formatTimeAgo(lastSyncedAt, Math.max(now, lastSyncedAt))}`
      : 'Not synced yet',
  };
}
