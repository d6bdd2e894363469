import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../styles';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A grid cell of Home and Tools. */
export function Tile({
  icon,
  tone,
  title,
  subtitle,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.tile, { backgroundColor: colors.card }, style]}
      {...pressableProps}
    >
      <IconTile icon={icon} tone={tone} />
      <View>
        <ThemedText variant="bodyBold">{title}</ThemedText>
        <ThemedText variant="secondary" color="textMuted">
          {subtitle}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: 14,
    gap: spacing.sm,
    borderRadius: radius.card,
  },
});
