import { useSelector } from 'react-redux';
import { Card, ProgressBar, ThemedText } from '../../../components';
import { selectSyncStatus } from '../../../redux/slices/syncSlice';

const PHASE_LABELS = {
  index: 'Preparing search',
  files: 'Downloading PDFs and pictures',
};

/** Shows a sync's progress while the library is incomplete. */
export function SyncProgressCard() {
  const { progress, isReadyOffline } = useSelector(selectSyncStatus);
  if (!progress || isReadyOffline) {
    return null;
  }
  const { phase, completedCount, totalCount } = progress;
  const fraction = completedCount / Math.max(totalCount, 1);
  const countText =
    phase === 'files'
      ? `${completedCount} of ${totalCount}`
      : `${Math.round(fraction * 100)}%`;
  return (
    <Card>
      <ThemedText variant="bodyBold">{PHASE_LABELS[phase]}</ThemedText>
      <ProgressBar label={PHASE_LABELS[phase]} fraction={fraction} />
      <ThemedText
        variant="secondary"
        color="textMuted"
      >{`${countText}. Stay connected until this finishes.`}</ThemedText>
    </Card>
  );
}
