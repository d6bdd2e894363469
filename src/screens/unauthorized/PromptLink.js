import { StyleSheet, View } from 'react-native';
import { Button, ThemedText } from '../../components';
import { spacing } from '../../styles';

/** A question followed by its action: "New here? Create an account". */
export function PromptLink({ prompt, ...buttonProps }) {
  return (
    <View style={styles.row}>
      <ThemedText>{prompt}</ThemedText>
      <Button variant="text" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});
