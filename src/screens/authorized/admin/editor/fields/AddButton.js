import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../../components';
import { spacing } from '../../../../../styles';

/** The action beside a card's title. Its touch target overlaps the card's padding. */
export function AddButton(buttonProps) {
  return (
    <Button variant="text" icon={Plus} style={styles.button} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.sm },
});
