import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSelector } from 'react-redux';
import { EmptyState, ListRow, RowList, Screen } from '../../../../components';
import { selectCompletedRuns } from '../../../../redux/slices/checklistRunsSlice';
import { getProblemCount } from '../../../../utils/checklistRun';
import { formatDateAndTime } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { formatRunOutcome } from './runText';

/** Completed runs of every checklist, or of the one named by `checklistId`. */
export function ChecklistHistoryScreen({ navigation, route }) {
  const checklistId = route.params?.checklistId;
  const runs = useSelector(selectCompletedRuns).filter(
    run => !checklistId || run.checklistId === checklistId,
  );

  const renderRun = run => {
    const hasProblems = getProblemCount(run) > 0;
    return (
      <ListRow
        icon={hasProblems ? TriangleAlert : ClipboardCheck}
        tone={hasProblems ? 'warning' : 'success'}
        title={run.title}
        subtitle={joinDetails(
          formatDateAndTime(run.completedAt),
          formatRunOutcome(run),
        )}
        onPress={() => navigation.navigate('ChecklistRun', { runId: run.id })}
      />
    );
  };

  return (
    <Screen
      title="Completed runs"
      subtitle="Recent runs, kept on this phone"
      isScrollable={runs.length === 0}
    >
      {runs.length > 0 ? (
        <RowList items={runs} renderRow={renderRun} />
      ) : (
        <EmptyState
          icon={ClipboardCheck}
          title="No completed runs yet"
          message="Complete a checklist and its record appears here."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
