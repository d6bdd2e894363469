import { useState } from 'react';
import {
  ActivityIndicator,
  Animated,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, sizes, spacing } from '../styles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const VARIANTS = {
  primary: {
    background: 'accentFill',
    border: 'accentFill',
    color: 'onAccent',
  },
  secondary: {
    background: 'transparent',
    border: 'accentBorder',
    color: 'accentText',
  },
  text: {
    background: 'transparent',
    border: 'transparent',
    color: 'accentText',
  },
  danger: { background: 'danger', border: 'danger', color: 'onStatus' },
  dangerOutline: {
    background: 'transparent',
    border: 'danger',
    color: 'danger',
  },
};
const DISABLED = {
  background: 'divider',
  border: 'divider',
  color: 'textMuted',
};
const DISABLED_TEXT = { ...VARIANTS.text, color: 'textMuted' };

function getAppearance(variant, disabled) {
  if (!disabled) {
    return VARIANTS[variant];
  }
  return variant === 'text' ? DISABLED_TEXT : DISABLED;
}

/**
 * 56 high, or 48 with `isCompact` and in the text variant. `variant` is a key
 * of VARIANTS. `isLoading` shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const [scale] = useState(() => new Animated.Value(1));
  const appearance = getAppearance(variant, disabled);
  const animateScale = toValue =>
    Animated.spring(scale, {
      toValue,
      speed: 40,
      useNativeDriver: true,
    }).start();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPressIn={() => animateScale(0.95)}
      onPressOut={() => animateScale(1)}
      {...pressableProps}
    >
      <Animated.View
        style={[
          styles.surface,
          isCompact && styles.compact,
          variant === 'text' && styles.text,
          {
            backgroundColor: colors[appearance.background],
            borderColor: colors[appearance.border],
            transform: [{ scale }],
          },
        ]}
      >
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[appearance.color]} />
        )}
        {icon && !isLoading && (
          <ThemedIcon
            icon={icon}
            color={appearance.color}
            size={isCompact || variant === 'text' ? 18 : 22}
          />
        )}
        <ThemedText
          variant="bodyBold"
          color={appearance.color}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
