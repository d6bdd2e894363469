import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../../components';
import { BEATS_PER_MINUTE, useMetronome } from '../../../../hooks/useMetronome';
import { useTheme } from '../../../../hooks/useTheme';
import { spacing } from '../../../../styles';

const RESTING_OPACITY = 0.15;
const FADE_MS = 400;

/** A bar that flashes on each beat, with no render. TimerWatcher vibrates in phase. */
export function MetronomePulse() {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  useMetronome(true, () => {
    opacity.setValue(1);
    Animated.timing(opacity, {
      toValue: RESTING_OPACITY,
      duration: FADE_MS,
      useNativeDriver: true,
    }).start();
  });
  return (
    <View style={styles.row}>
      <Animated.View
        style={[styles.bar, { backgroundColor: colors.accentBorder, opacity }]}
      />
      <ThemedText variant="secondaryBold" color="accentText">
        {BEATS_PER_MINUTE} a minute
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1, height: 20, borderRadius: 10 },
});
