import Share2 from 'lucide-react-native/icons/share-2';
import { useSelector } from 'react-redux';
import {
  Button,
  Notice,
  RowList,
  Screen,
  showToast,
} from '../../../../components';
import { RemovedItemScreen } from '../../../../components/library/RemovedItemScreen';
import { useServices } from '../../../../hooks/useServices';
import { selectCompletedRun } from '../../../../redux/slices/checklistRunsSlice';
import { selectMember } from '../../../../redux/slices/sessionSlice';
import { getProblemCount } from '../../../../utils/checklistRun';
import { formatDateAndTime } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { ChecklistItemRow } from './ChecklistItemRow';
import { formatRunOutcome, formatRunReport } from './runText';

/** The record of one completed run. */
export function ChecklistRunScreen({ route }) {
  const { linking } = useServices();
  const member = useSelector(selectMember);
  const run = useSelector(state =>
    selectCompletedRun(state, route.params.runId),
  );
  if (!run) {
    return <RemovedItemScreen title="Completed run" />;
  }
  const shareRun = () =>
    linking
      .shareText(formatRunReport(run, member.displayName))
      .catch(() =>
        showToast('Sharing is not available on this device.', 'error'),
      );

  return (
    <Screen
      title={run.title}
      subtitle={joinDetails(
        `Version ${run.version}`,
        formatDateAndTime(run.completedAt),
      )}
      isScrollable={false}
      footer={<Button icon={Share2} label="Share" onPress={shareRun} />}
    >
      <RowList
        items={run.items}
        header={
          <Notice
            tone={getProblemCount(run) > 0 ? 'danger' : 'success'}
            message={`Completed. ${formatRunOutcome(run)}.`}
          />
        }
        renderRow={item => <ChecklistItemRow run={run} item={item} />}
      />
    </Screen>
  );
}
