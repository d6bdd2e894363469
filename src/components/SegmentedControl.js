import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, sizes, spacing } from '../styles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

// Segments cannot stack, so a larger label would break inside a word.
const MAX_LABEL_SCALE = 1.3;

/** One choice among a few `options` of `{value, label, icon?}`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.accentFill },
              ]}
            >
              {option.icon && (
                <ThemedIcon icon={option.icon} color={color} size={18} />
              )}
              <ThemedText
                variant="bodyBold"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
  target: { flex: 1, paddingVertical: spacing.xs, paddingHorizontal: 2 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1, fontSize: 15, textAlign: 'center' },
});
