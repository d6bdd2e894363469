import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import { spacing } from '../../../../styles';
import { useSingleTapHandler } from './DoubleTapGuard';

const LARGE_FONT_SCALE = 1.3;

/** A button that changes the log. It ignores a double tap, which would skip a step of a dose list. */
export function LogButton({ icon, onPress, ...buttonProps }) {
  const { haptics } = useServices();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const handlePress = useSingleTapHandler(() => {
    haptics.vibrate('tick');
    onPress();
  });

  return (
    <Button
      icon={hasLargeText ? undefined : icon}
      onPress={handlePress}
      style={styles.button}
      {...buttonProps}
    />
  );
}

/** Unlike FieldRow it never stacks, because a stacked footer would cover the clock. */
export function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
});
