import { formatTimeAgo } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

/**
 * Home's subtitle. It says "Ready offline" only when every file is verified.
 *
 * @param {import('../../../redux/slices/syncSlice').SyncStatus} syncStatus
 */
export function formatSyncSummary(syncStatus, now) {
  const { isReadyOffline, isSyncing, lastSyncedAt, missingFileCount } =
    syncStatus;
  if (lastSyncedAt === null) {
    return isSyncing ? 'Downloading your library…' : 'Not synced yet';
  }
  if (missingFileCount > 0) {
    const filesText = formatCount(missingFileCount, 'file');
    return isSyncing
      ? `Downloading ${filesText}…`
      : `${filesText} not on this phone`;
  }
  // The last clock tick can predate a sync that finished since.
  const timeText = formatTimeAgo(lastSyncedAt, Math.max(now, lastSyncedAt));
  return isReadyOffline
    ? `Ready offline · synced ${timeText}`
    : `Sync needed · last synced ${timeText}`;
}
