import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  ThemedIcon,
  ThemedText,
  Touchable,
} from '../../../../components';
import { useTheme } from '../../../../hooks/useTheme';
import { radius, sizes, spacing } from '../../../../styles';
import { canCheckItem, isItemChecked } from '../../../../utils/checklistRun';
import { formatTime } from '../../../../utils/dates';

function StatusIcon({ isChecked, isLocked, hasProblem }) {
  const { colors } = useTheme();
  if (isChecked) {
    return (
      <View
        style={[
          styles.statusIcon,
          { backgroundColor: hasProblem ? colors.danger : colors.success },
        ]}
      >
        <ThemedIcon
          icon={hasProblem ? TriangleAlert : Check}
          color="onStatus"
          size={18}
        />
      </View>
    );
  }
  return (
    <View style={styles.statusIcon}>
      {isLocked ? (
        <ThemedIcon icon={Lock} color="textMuted" size={20} />
      ) : (
        <ThemedIcon icon={Circle} color="accentBorder" size={30} />
      )}
    </View>
  );
}

/** An item of a `run`. Without `onPress` it is a read-only record. */
export function ChecklistItemRow({ run, item, onPress, onReportProblem }) {
  const { colors } = useTheme();
  const isChecked = isItemChecked(run, item.id);
  const isLocked = !isChecked && !canCheckItem(run, item.id);
  const isNext = run.format === 'sequential' && !isChecked && !isLocked;
  const problemNote = run.problemNotesByItemId[item.id];
  const Container = onPress ? Touchable : View;
  const checkboxProps = onPress && {
    onPress,
    role: 'checkbox',
    'aria-checked': isChecked,
    'aria-label': problemNote
      ? `${item.text}. Problem: ${problemNote}`
      : item.text,
    accessibilityHint: isLocked
      ? 'Locked until the items before it are checked'
      : undefined,
  };

  return (
    <View
      style={[
        styles.container,
        isNext && [
          styles.next,
          {
            backgroundColor: colors.accentTint,
            borderColor: colors.accentBorder,
          },
        ],
      ]}
    >
      <Container accessible style={styles.row} {...checkboxProps}>
        <StatusIcon
          isChecked={isChecked}
          isLocked={isLocked}
          hasProblem={Boolean(problemNote)}
        />
        <View style={styles.texts}>
          {isNext && (
            <ThemedText variant="overline" color="accentText">
              Next
            </ThemedText>
          )}
          <ThemedText
            variant={isNext ? 'bodyBold' : 'body'}
            color={isLocked ? 'textMuted' : 'text'}
          >
            {item.text}
          </ThemedText>
          {problemNote ? (
            <ThemedText
              variant="secondaryBold"
              color="danger"
            >{`Problem: ${problemNote}`}</ThemedText>
          ) : null}
        </View>
        {isChecked && (
          <ThemedText variant="secondary" color="textMuted">
            {formatTime(run.checkTimesByItemId[item.id])}
          </ThemedText>
        )}
      </Container>
      {onReportProblem && !isLocked && (
        <IconButton
          icon={Flag}
          label={`${problemNote ? 'Edit' : 'Report'} problem: ${item.text}`}
          color={problemNote ? 'danger' : 'textMuted'}
          fill={problemNote && 'danger'}
          onPress={onReportProblem}
          style={styles.flag}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  next: {
    marginHorizontal: -spacing.sm - 1,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  row: {
    flex: 1,
    minHeight: sizes.control + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  statusIcon: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  flag: { marginRight: -spacing.sm },
});
