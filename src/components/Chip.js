import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, sizes, spacing } from '../styles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A filter or a choice. Its role is "button"; pass "checkbox" or "radio" where it holds a state. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.accentTint : colors.card,
          borderColor: isSelected ? colors.accentBorder : colors.divider,
        },
        style,
      ]}
      {...pressableProps}
    >
      {icon && <ThemedIcon icon={icon} size={16} />}
      <ThemedText
        variant={isSelected ? 'secondaryBold' : 'secondary'}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {trailingIcon && <ThemedIcon icon={trailingIcon} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
