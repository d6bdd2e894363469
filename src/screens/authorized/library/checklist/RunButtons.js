import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, ConfirmSheet } from '../../../../components';
import {
  runCompleted,
  runReset,
} from '../../../../redux/slices/checklistRunsSlice';
import { spacing } from '../../../../styles';
import { canCompleteRun } from '../../../../utils/checklistRun';
import { formatCount } from '../../../../utils/text';

export function RunButtons({ run }) {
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  resetButton: { minWidth: 88 },
  completeButton: { flex: 1 },
});
