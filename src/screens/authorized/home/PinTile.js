import FileX from 'lucide-react-native/icons/file-x';
import PinOff from 'lucide-react-native/icons/pin-off';
import { StyleSheet, View } from 'react-native';
import { IconButton, Tile } from '../../../components';
import { useTheme } from '../../../hooks/useTheme';
import { spacing } from '../../../styles';

// Longer than the drag library's 200 ms, which a gloved tap can exceed.
export const DRAG_DELAY_MS = 450;

// With a long-press handler, the release that ends a drag is not also a press.
const ignoreLongPress = () => {};

export const REMOVED_TARGET = {
  icon: FileX,
  tone: 'neutral',
  title: 'Item removed',
  subtitle: 'Tap to unpin',
};

/** `actions` are the pin's `{value, label}` menu options, which screen readers get directly. */
export function PinTile({ target, actions, isEditing, onPress, onAction }) {
  const { colors } = useTheme();
  const { icon, tone, title, subtitle } = target;
  return (
    <View>
      <Tile
        {...{ icon, tone, title, subtitle, onPress }}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={ignoreLongPress}
        aria-label={`${title}, ${subtitle}`}
        accessibilityActions={actions.map(({ value, label }) => ({
          name: value,
          label,
        }))}
        onAccessibilityAction={event => onAction(event.nativeEvent.actionName)}
        style={[
          styles.tile,
          { borderColor: isEditing ? colors.accentBorder : colors.card },
        ]}
      />
      {isEditing && (
        <IconButton
          icon={PinOff}
          color="danger"
          label={`Unpin ${title}`}
          onPress={() => onAction('unpin')}
          style={styles.unpinButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, borderStyle: 'dashed' },
  unpinButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
