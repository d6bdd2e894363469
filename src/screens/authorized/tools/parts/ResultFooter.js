import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, showToast, ThemedText } from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import { spacing } from '../../../../styles';
import { bindUnits } from '../../../../utils/quantityText';

function ResultSummary({ text, badge, detail }) {
  const isShort = text.length <= 3;
  return (
    <View
      accessible
      style={[styles.summary, !isShort && styles.stackedSummary]}
    >
      <ThemedText variant={isShort ? 'result' : 'dose'} color="doseText">
        {text}
      </ThemedText>
      <View style={styles.details}>
        {badge && <Badge {...badge} />}
        {detail ? (
          <ThemedText variant="secondary" color="textMuted">
            {bindUnits(detail)}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}

/** "Copy result", beside the result's `summary` or else a `pendingText`, when given. */
export function ResultFooter({ summary, pendingText, copyText }) {
  const { clipboard } = useServices();

  const copyResult = async () => {
    try {
      await clipboard.setText(copyText);
      showToast('Result copied');
    } catch {
      showToast('Could not copy the result. Try again.', 'error');
    }
  };

  return (
    <View style={styles.footer}>
      {summary?.notice && (
        <ThemedText
          variant="secondaryBold"
          color={summary.notice.tone ?? 'warning'}
          style={styles.notice}
        >
          {bindUnits(summary.notice.message)}
        </ThemedText>
      )}
      {summary && <ResultSummary {...summary} />}
      {!summary && pendingText ? (
        <ThemedText
          variant="secondary"
          color="textMuted"
          style={styles.pending}
        >
          {pendingText}
        </ThemedText>
      ) : null}
      <Button
        variant="secondary"
        icon={Copy}
        label="Copy result"
        disabled={!copyText}
        onPress={copyResult}
        style={styles.button}
      />
    </View>
  );
}

// The text takes the spare width; the button grows only on a line of its own.
const TEXT_CELL = { flexGrow: 100, flexShrink: 1, flexBasis: 130 };

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  summary: {
    ...TEXT_CELL,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  stackedSummary: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  details: {
    flexShrink: 1,
    maxWidth: '100%',
    alignItems: 'flex-start',
    gap: 2,
  },
  notice: { width: '100%' },
  pending: TEXT_CELL,
  button: { flexGrow: 1 },
});
