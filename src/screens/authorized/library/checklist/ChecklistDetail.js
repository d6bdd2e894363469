import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ConfirmSheet,
  ListRow,
  Notice,
  RowGroup,
  RowList,
  showToast,
} from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import {
  itemChecked,
  itemUnchecked,
  problemCleared,
  runCompleted,
  runReset,
  selectActiveRun,
  selectCompletedRuns,
} from '../../../../redux/slices/checklistRunsSlice';
import { spacing } from '../../../../styles';
import {
  canCheckItem,
  canCompleteRun,
  canUncheckItem,
  createChecklistRun,
  getNextItem,
  isItemChecked,
} from '../../../../utils/checklistRun';
import { formatRecentTime } from '../../../../utils/dates';
import { formatCount, joinDetails } from '../../../../utils/text';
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

const FORMAT_LABELS = {
  sequential: 'In order',
  standard: 'Any order',
  reference: 'Reference',
};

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

function RunButtons({ run }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label="Reset"
        disabled={run.startedAt === null}
        onPress={() => setIsConfirmingReset(true)}
        style={styles.resetButton}
      />
      <Button
        label="Complete"
        disabled={!canCompleteRun(run)}
        onPress={() => {
          dispatch(runCompleted(run.checklistId));
          navigation.replace('ChecklistRun', { runId: run.id });
        }}
        style={styles.completeButton}
      />
      <ConfirmSheet
        isVisible={isConfirmingReset}
        isDestructive
        title="Reset this checklist?"
        message={`This clears ${formatCount(run.checkedItemIds.length, 'check')} and any problem notes.`}
        confirmLabel="Reset checklist"
        onConfirm={() => {
          setIsConfirmingReset(false);
          dispatch(runReset(run.checklistId));
        }}
        onClose={() => setIsConfirmingReset(false)}
      />
    </View>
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
            {run.version !== checklist.version && (
              <Notice
                message={`This checklist changed after you started. This run keeps version ${run.version}. Reset to use the new one.`}
              />
            )}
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  resetButton: { minWidth: 88 },
  completeButton: { flex: 1 },
});
