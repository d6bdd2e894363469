import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Timer from 'lucide-react-native/icons/timer';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  EmptyState,
  FieldRow,
  Notice,
  Screen,
  showToast,
  ThemedText,
} from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { selectSummaries } from '../../../redux/slices/timersSlice';
import { formatDateAndTime } from '../../../utils/dates';
import { TIMER_KINDS } from '../../../utils/timers';
import {
  CLOCK_CHANGE_MESSAGE,
  formatDuration,
  formatEventCounts,
  formatSummary,
  listSummaryEvents,
} from '../../../utils/timerText';
import { EventLog } from './parts/EventLog';

export function TimerSummaryScreen({ navigation, route }) {
  const { clipboard, linking } = useServices();
  const summary = useSelector(selectSummaries).find(
    ({ id }) => id === route.params.id,
  );
  if (!summary) {
    return (
      <Screen title="Summary">
        <EmptyState
          icon={Timer}
          title="Summary removed"
          message="Summaries stay on this phone for 24 hours."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const copySummary = () =>
    clipboard.setText(formatSummary(summary)).then(
      () => showToast('Summary copied'),
      () => showToast('Could not copy the summary. Try again.', 'error'),
    );
  const shareSummary = () =>
    linking
      .shareText(formatSummary(summary))
      .catch(() => showToast('Could not share. Copy it instead.', 'error'));

  return (
    <Screen
      title={`${TIMER_KINDS[summary.kind].title} summary`}
      subtitle={formatDateAndTime(summary.startedAt)}
      footer={
        <FieldRow>
          <Button
            variant="secondary"
            icon={Copy}
            label="Copy"
            onPress={copySummary}
          />
          <Button icon={Share2} label="Share" onPress={shareSummary} />
        </FieldRow>
      }
    >
      <Card>
        <ThemedText variant="overline" color="textMuted">
          Duration
        </ThemedText>
        <ThemedText variant="result" color="doseText">
          {formatDuration(summary.durationSeconds)}
        </ThemedText>
        <ThemedText variant="bodyBold">{formatEventCounts(summary)}</ThemedText>
      </Card>
      {summary.wasClockChanged && <Notice message={CLOCK_CHANGE_MESSAGE} />}
      <EventLog timer={summary} events={listSummaryEvents(summary)} />
      <ThemedText variant="secondary" color="textMuted">
        Kept on this phone for 24 hours, under the timer in Tools. It holds no
        patient identity.
      </ThemedText>
    </Screen>
  );
}
