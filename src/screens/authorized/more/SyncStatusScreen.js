import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Image from 'lucide-react-native/icons/image';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorText } from '../../../api/errors';
import {
  Button,
  Card,
  ErrorNotice,
  GroupLabel,
  ListRow,
  Notice,
  ProgressBar,
  RowGroup,
  RowList,
  Screen,
  ThemedText,
} from '../../../components';
import { useNow } from '../../../hooks/useNow';
import {
  selectContentItems,
  selectDocuments,
  selectHospitals,
} from '../../../redux/slices/librarySlice';
import { selectOutboxEntries } from '../../../redux/slices/outboxSlice';
import {
  selectMissingDocuments,
  selectSyncStatus,
} from '../../../redux/slices/syncSlice';
import { syncNow } from '../../../redux/syncThunks';
import { formatFileSize } from '../../../utils/fileSize';
import { formatCount } from '../../../utils/text';
import { describeSyncStatus } from './syncStatusText';

const sumSizes = documents =>
  documents.reduce((total, document) => total + document.sizeBytes, 0);

function SyncProgress({ phase, completedCount, totalCount }) {
  const label = phase === 'files' ? 'Downloading files' : 'Preparing search';
  return (
    <Card>
      <ThemedText variant="secondaryBold">
        {label}: {completedCount} of {totalCount}
      </ThemedText>
      <ProgressBar label={label} fraction={completedCount / totalCount} />
    </Card>
  );
}

function DeviceContents({ missingDocuments }) {
  const itemCount = useSelector(selectContentItems).length;
  const hospitalCount = useSelector(selectHospitals).length;
  const documents = useSelector(selectDocuments);
  const fileCount = documents.length - missingDocuments.length;
  const sizeBytes = sumSizes(documents) - sumSizes(missingDocuments);
  return (
    <RowGroup label="On this phone">
      <ListRow
        icon={BookOpen}
        title="Library"
        subtitle={formatCount(itemCount, 'item')}
      />
      <ListRow
        icon={Hospital}
        title="Hospitals"
        subtitle={formatCount(hospitalCount, 'hospital')}
      />
      <ListRow
        icon={FileText}
        title="PDFs and pictures"
        subtitle={
          documents.length > 0
            ? `${fileCount} of ${formatCount(documents.length, 'file')} | ${formatFileSize(sizeBytes)}`
            : 'None in your library'
        }
      />
    </RowGroup>
  );
}

const renderMissingDocument = document => (
  <ListRow
    icon={document.mediaType === 'application/pdf' ? FileText : Image}
    tone="warning"
    title={document.title || document.fileName}
    subtitle={formatFileSize(document.sizeBytes)}
  />
);

export function SyncStatusScreen() {
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus);
  const missingDocuments = useSelector(selectMissingDocuments);
  const unsentCount = useSelector(selectOutboxEntries).length;
  const now = useNow(60_000);
  const { isSyncing, progress, error } = syncStatus;

  const header = (
    <>
      <RowGroup>
        <ListRow aria-live="polite" {...describeSyncStatus(syncStatus, now)} />
      </RowGroup>
      {progress?.totalCount > 0 && <SyncProgress {...progress} />}
      <ErrorNotice message={error && getErrorText(error)} />
      {unsentCount > 0 && (
        <Notice
          tone="accent"
          message={`${formatCount(unsentCount, 'change')} to your pins or read receipts will be sent at the next sync.`}
        />
      )}
      <DeviceContents missingDocuments={missingDocuments} />
      {missingDocuments.length > 0 && <GroupLabel>Still missing</GroupLabel>}
    </>
  );

  return (
    <Screen
      title="Sync status"
      isScrollable={false}
      footer={
        <Button
          icon={RefreshCw}
          label={isSyncing ? 'Syncing' : 'Sync now'}
          isLoading={isSyncing}
          onPress={() => dispatch(syncNow())}
        />
      }
    >
      <RowList
        header={header}
        items={missingDocuments}
        renderRow={renderMissingDocument}
      />
    </Screen>
  );
}
