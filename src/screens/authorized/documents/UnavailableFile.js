import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../../components';
import { selectIsOffline } from '../../../redux/slices/syncSlice';
import { syncNow } from '../../../redux/syncThunks';

export function DownloadingFile() {
  return (
    <EmptyState
      icon={CloudDownload}
      title="Downloading this PDF"
      message="It opens here as soon as it is on this phone."
    />
  );
}

export function MissingFile() {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="Not on this phone yet"
      message={
        isOffline
          ? 'This PDF will download when you have a signal.'
          : 'The download did not finish. Check your signal and free space.'
      }
      actionLabel="Download now"
      onAction={() => dispatch(syncNow())}
    />
  );
}

export function UnreadableFile({ onRetry }) {
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title="This PDF did not open"
      message="Try again. If it still does not open, ask your admin to upload it again."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
