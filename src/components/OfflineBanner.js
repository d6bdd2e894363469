import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSessionStatus } from '../redux/slices/sessionSlice';
import { selectSyncStatus } from '../redux/slices/syncSlice';
import { spacing } from '../styles';
import { formatRecentTime } from '../utils/dates';
import { Notice } from './Notice';

function selectBannerText(state) {
  const { isOffline, error, lastSyncedAt } = selectSyncStatus(state);
  if (selectSessionStatus(state) !== 'ready' || !(isOffline || error)) {
    return null;
  }
  const cause = isOffline ? 'Offline' : 'Sync failed';
  return lastSyncedAt
    ? `${cause} – last synced ${formatRecentTime(lastSyncedAt)}`
    : `${cause} – not synced yet`;
}

/** Says how old the library is whenever the last sync did not succeed. */
export function OfflineBanner() {
  const bannerText = useSelector(selectBannerText);
  if (!bannerText) {
    return null;
  }
  return (
    <Notice
      aria-live="polite"
      icon={CloudOff}
      message={bannerText}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 0,
  },
});
