import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, ProgressBar, ThemedText } from '../../../../components';
import { useClockValue } from '../../../../hooks/useClockValue';
import { useTheme } from '../../../../hooks/useTheme';
import { spacing, TONES } from '../../../../styles';
import {
  findCurrentRosc,
  getElapsedSeconds,
  listReminders,
} from '../../../../utils/timers';
import { formatDuration } from '../../../../utils/timerText';

const SHORT_WINDOW_HEIGHT = 700;
// The digits are already four times the size of body text.
const MAX_DIGIT_SCALE = 1.2;

function describeClock(timer, elapsedSeconds) {
  const rosc = findCurrentRosc(timer);
  if (rosc) {
    const seconds = elapsedSeconds - rosc.elapsedSeconds;
    return { heading: 'Time since ROSC', seconds, tone: 'success' };
  }
  const [{ label, dueSeconds, intervalSeconds }] = listReminders(timer);
  const seconds = dueSeconds - elapsedSeconds;
  return seconds > 0
    ? {
        heading: `${label} in`,
        seconds,
        fraction: 1 - seconds / intervalSeconds,
      }
    : {
        heading: `${label} due`,
        seconds: -seconds,
        tone: 'danger',
        fraction: 1,
      };
}

/** The main countdown, then the time that it is overdue, over the elapsed time and `countText`. */
export function ClockCard({ timer, countText, children }) {
  const { colors } = useTheme();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const elapsedSeconds = useClockValue(now => getElapsedSeconds(timer, now));
  const { heading, seconds, tone, fraction } = describeClock(
    timer,
    elapsedSeconds,
  );
  const { color, background = 'card' } = TONES[tone] ?? {};
  const isDue = tone === 'danger';

  return (
    <Card
      style={[
        styles.card,
        isShort && styles.shortCard,
        { backgroundColor: colors[background] },
      ]}
    >
      <View accessible role="timer" style={styles.clock}>
        <ThemedText variant="overline" color={color ?? 'textMuted'}>
          {heading}
        </ThemedText>
        <ThemedText
          variant="result"
          color={color ?? 'doseText'}
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
          style={!isShort && styles.digits}
        >
          {`${isDue ? '+' : ''}${formatDuration(seconds)}`}
        </ThemedText>
      </View>
      {fraction !== undefined && (
        <ProgressBar label={heading} fraction={fraction} color={color} />
      )}
      <View style={styles.totals}>
        <ThemedText variant="bodyBold">
          Elapsed {formatDuration(elapsedSeconds)}
        </ThemedText>
        <ThemedText variant="bodyBold">{countText}</ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  shortCard: { gap: spacing.xs, paddingVertical: spacing.sm },
  clock: { alignItems: 'center' },
  digits: { fontSize: 68, lineHeight: 80 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
