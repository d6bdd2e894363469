import { StyleSheet } from 'react-native';
import { spacing } from '../styles';
import { ThemedText } from './ThemedText';

/** The small capitals above a group of cards or rows. */
export function GroupLabel({ children, style }) {
  return (
    <ThemedText
      role="heading"
      variant="overline"
      color="textMuted"
      style={[styles.label, style]}
    >
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
