import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { getErrorText } from '../../../../api/errors';
import {
  fetchReadReportCsv,
  sendReadReminders,
} from '../../../../api/revisions';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListRow,
  ProgressBar,
  RowList,
  Screen,
  SegmentedControl,
  showToast,
  ThemedText,
  LoadingState,
} from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { useApi } from '../../../../hooks/useApi';
import { useSyncRefresh } from '../../../../hooks/useSyncRefresh';
import { formatDateAndTime } from '../../../../utils/dates';
import { formatCount, joinDetails } from '../../../../utils/text';
import { useCsvSaver } from '../imports/useCsvSaver';
import { summarizeReaders } from './ReadProgressCard';
import { useReadReport } from './useRevisionData';

const REMINDER_ERROR_TEXTS = {
  reminder_unavailable: 'This item is no longer published.',
};
const EMPTY_STATES = {
  unread: {
    icon: BookOpenCheck,
    tone: 'success',
    title: 'Everyone has read it',
    message: 'Export the report to keep it with your training records.',
  },
  read: {
    icon: Clock,
    title: 'Nobody has read it yet',
    message: 'A member who reads it offline shows here after their next sync.',
  },
};

function ReaderRow({ reader, version }) {
  const { acknowledgedAt, acknowledgedVersion, isActive } = reader;
  const readText =
    acknowledgedAt &&
    joinDetails(
      formatDateAndTime(acknowledgedAt),
      acknowledgedVersion !== version && `With version ${acknowledgedVersion}`,
      !isActive && 'Former member',
    );
  return (
    <ListRow
      icon={acknowledgedAt ? Check : Clock}
      tone={acknowledgedAt ? 'success' : 'neutral'}
      title={reader.displayName}
      subtitle={readText ?? reader.email}
    />
  );
}

function ReportSummary({ report }) {
  const { text, fraction } = summarizeReaders(report.readers);
  return (
    <Card title={text}>
      <ProgressBar label={text} fraction={fraction} />
      <ThemedText variant="secondary" color="textMuted">
        Published {formatDateAndTime(report.publishedAt)} by {report.authorName}
      </ThemedText>
    </Card>
  );
}

function RemindButton({ id, version, unreadCount }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAdminAction(REMINDER_ERROR_TEXTS);
  const membersText = formatCount(unreadCount, 'member');

  async function sendReminders() {
    const { result } = await action.run(api =>
      sendReadReminders(api, id, version),
    );
    if (result) {
      setIsConfirming(false);
      showToast(`Reminded ${formatCount(result.remindedCount, 'member')}`);
    }
  }

  return (
    <>
      <Button
        icon={BellRing}
        label={`Remind ${membersText}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Remind ${membersText}?`}
        message="Only those who have not read this version get a notification."
        confirmLabel="Send reminder"
        isLoading={action.isRunning}
        errorText={action.errorText}
        onConfirm={sendReminders}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ExportButton({ id, report: { title, version } }) {
  const api = useApi();
  const saveCsv = useCsvSaver();

  async function exportReport() {
    const baseName = title.replace(/[^\w]+/g, '-').slice(0, 60);
    try {
      const text = await fetchReadReportCsv(api, id, version);
      await saveCsv(`read-report-${baseName}-v${version}`, text);
    } catch (error) {
      showToast(getErrorText(error), 'error');
    }
  }

  return (
    <IconButton icon={Download} label="Export CSV" onPress={exportReport} />
  );
}

/** Route params: `{id, version}`. */
export function ReadReportScreen({ route }) {
  const { id, version } = route.params;
  const { data: report, ...loading } = useReadReport(id, version);
  const refresh = useSyncRefresh();
  const [filter, setFilter] = useState('unread');
  if (!report) {
    return (
      <Screen title="Who has read it">
        <LoadingState errorTitle="Can’t load the report" {...loading} />
      </Screen>
    );
  }

  const readers = {
    unread: report.readers.filter(reader => !reader.acknowledgedAt),
    read: report.readers.filter(reader => reader.acknowledgedAt),
  };
  const unreadCount = readers.unread.length;
  return (
    <Screen
      title="Who has read it"
      subtitle={joinDetails(report.title, `Version ${version}`)}
      isScrollable={false}
      actions={<ExportButton id={id} report={report} />}
      headerContent={
        <SegmentedControl
          label="Members to show"
          options={[
            { value: 'unread', label: `Not read (${unreadCount})` },
            { value: 'read', label: `Read (${readers.read.length})` },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        report.canRemind &&
        unreadCount > 0 && (
          <RemindButton id={id} version={version} unreadCount={unreadCount} />
        )
      }
    >
      <RowList
        header={<ReportSummary report={report} />}
        items={readers[filter]}
        keyExtractor={reader => reader.memberId}
        renderRow={reader => <ReaderRow reader={reader} version={version} />}
        empty={<EmptyState {...EMPTY_STATES[filter]} />}
        {...refresh}
      />
    </Screen>
  );
}
