import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ListRow,
  Notice,
  RowGroup,
  RowList,
  showToast,
} from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { useServices } from '../../../../hooks/useServices';
import {
  itemChecked,
  itemUnchecked,
  problemCleared,
  selectActiveRun,
  selectCompletedRuns,
} from '../../../../redux/slices/checklistRunsSlice';
import {
  canCheckItem,
  canUncheckItem,
  createChecklistRun,
  getNextItem,
  isItemChecked,
  isRunStale,
} from '../../../../utils/checklistRun';
import { formatDateAndTime, formatRecentTime } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { SectionsBody } from '../body/SectionsBody';
import {
  ContentHistoryRows,
  ContentNotices,
  ContentScreen,
  formatVersion,
} from '../ContentScreen';
import { ProgressRow } from '../ProgressRow';
import { ChecklistItemRow } from './ChecklistItemRow';
import { ProblemSheet } from './ProblemSheet';
import { ReferenceRow } from './ReferenceRow';
import { RunButtons } from './RunButtons';

const FORMAT_LABELS = {
  sequential: 'In order',
  standard: 'Any order',
  reference: 'Reference',
};

const CLOCK_INTERVAL_MS = 60_000;

function RunNotices({ run, checklist }) {
  const now = useNow(CLOCK_INTERVAL_MS);
  return (
    <>
      {isRunStale(run, now) && (
        <Notice
          message={`These checks were started ${formatDateAndTime(run.startedAt)}. Reset to begin a new run.`}
        />
      )}
      {run.version !== checklist.version && (
        <Notice
          message={`This checklist changed after you started. This run keeps version ${run.version}. Reset to use the new one.`}
        />
      )}
    </>
  );
}

function PastRunsRow({ checklistId }) {
  const navigation = useNavigation();
  const lastRun = useSelector(selectCompletedRuns).find(
    run => run.checklistId === checklistId,
  );
  return (
    <RowGroup>
      {lastRun && (
        <ListRow
          icon={ClipboardCheck}
          title="Completed runs"
          subtitle={`Last completed ${formatRecentTime(lastRun.completedAt)}`}
          onPress={() =>
            navigation.navigate('ChecklistHistory', { checklistId })
          }
        />
      )}
    </RowGroup>
  );
}

export function ChecklistDetail({ item: checklist }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const listRef = useRef(null);
  const [problemItem, setProblemItem] = useState(null);
  const checklistId = checklist.id;
  const run =
    useSelector(state => selectActiveRun(state, checklistId)) ??
    createChecklistRun(checklist, null);
  const isRunnable = run.format !== 'reference' && run.items.length > 0;

  const pressItem = (item, index) => {
    const itemId = item.id;
    if (run.problemNotesByItemId[itemId]) {
      // Unchecking would discard the typed note.
      setProblemItem(item);
    } else if (canCheckItem(run, itemId)) {
      dispatch(itemChecked({ checklist, itemId }));
      haptics.vibrate('tick');
      if (run.format === 'sequential' && index + 1 < run.items.length) {
        listRef.current?.scrollToIndex({
          index: index + 1,
          viewPosition: 0.5,
          animated: true,
        });
      }
    } else if (canUncheckItem(run, itemId)) {
      dispatch(itemUnchecked({ checklistId, itemId }));
    } else {
      showToast(
        isItemChecked(run, itemId)
          ? 'Only the last check can be undone.'
          : `Check “${getNextItem(run).text}” first.`,
        'info',
      );
    }
  };

  const finishProblem = action => {
    dispatch(action);
    setProblemItem(null);
  };

  const renderRow = (item, index) =>
    isRunnable ? (
      <ChecklistItemRow
        run={run}
        item={item}
        onPress={() => pressItem(item, index)}
        onReportProblem={() => setProblemItem(item)}
      />
    ) : (
      <ReferenceRow text={item.text} itemNumber={index + 1} />
    );

  return (
    <ContentScreen
      item={checklist}
      subtitle={joinDetails(
        FORMAT_LABELS[run.format],
        run.startedAt === null
          ? formatVersion(checklist)
          : `Started ${formatRecentTime(run.startedAt)}`,
      )}
      isScrollable={false}
      headerContent={
        isRunnable && (
          <ProgressRow
            label="Checklist progress"
            count={run.checkedItemIds.length}
            totalCount={run.items.length}
          />
        )
      }
      footer={isRunnable && <RunButtons run={run} />}
    >
      <RowList
        ref={listRef}
        items={run.items}
        renderRow={renderRow}
        header={
          <>
            <ContentNotices item={checklist} />
            <RunNotices run={run} checklist={checklist} />
          </>
        }
        empty={
          <Notice tone="accent" message="This checklist has no items yet." />
        }
        footer={
          <>
            <SectionsBody item={checklist} />
            <PastRunsRow checklistId={checklistId} />
            <ContentHistoryRows item={checklist} />
          </>
        }
      />
      {problemItem && (
        <ProblemSheet
          item={problemItem}
          savedNote={run.problemNotesByItemId[problemItem.id]}
          onSave={problemNote =>
            finishProblem(
              itemChecked({ checklist, itemId: problemItem.id, problemNote }),
            )
          }
          onClear={() =>
            finishProblem(
              problemCleared({ checklistId, itemId: problemItem.id }),
            )
          }
          onClose={() => setProblemItem(null)}
        />
      )}
    </ContentScreen>
  );
}
