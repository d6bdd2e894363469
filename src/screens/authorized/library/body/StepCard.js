import { StyleSheet, View } from 'react-native';
import { Card, ThemedText } from '../../../../components';
import { Markdown } from '../../../../components/markdown/Markdown';
import { useTheme } from '../../../../hooks/useTheme';
import { spacing } from '../../../../styles';
import { ContentImage } from './ContentImage';

/** A procedure step. `isLarge` is for the one-step view, read at arm's length. */
export function StepCard({ step, stepNumber, isLarge = false }) {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={isLarge ? styles.column : styles.row}>
        <View style={[styles.number, { backgroundColor: colors.accentFill }]}>
          <ThemedText variant="heading" color="onAccent">
            {stepNumber}
          </ThemedText>
        </View>
        <View style={!isLarge && styles.text}>
          <Markdown
            source={step.text}
            textStyle={isLarge && styles.largeText}
          />
        </View>
      </View>
      {step.imageDocId ? (
        <ContentImage
          documentId={step.imageDocId}
          label={`Step ${stepNumber}`}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.md },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 18,
  },
  text: { flex: 1, justifyContent: 'center' },
  largeText: { fontSize: 22, lineHeight: 30 },
});
