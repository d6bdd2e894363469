import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fonts, sizes, spacing } from '../../styles';
import { ThemedText } from '../ThemedText';
import { FieldFrame } from './FieldFrame';

/**
 * A text input whose label rises into its border. `unit` is muted text at the
 * right, and `trailing` is a control there. Other props, `ref` included, go to
 * the TextInput.
 */
export function TextField({
  label,
  value,
  placeholder,
  error,
  hint,
  unit,
  trailing,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || Boolean(value) || Boolean(unit);

  return (
    <FieldFrame {...{ label, isLabelRaised, isFocused, error, hint, style }}>
      <TextInput
        aria-label={label}
        value={value}
        placeholder={isLabelRaised ? placeholder : label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          (unit || trailing) && styles.beforeTrailing,
          { color: colors.text },
        ]}
        {...inputProps}
      />
      {unit ? (
        <ThemedText variant="secondary" color="textMuted" style={styles.unit}>
          {unit}
        </ThemedText>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: 14, textAlignVertical: 'top' },
  beforeTrailing: { paddingRight: spacing.xs },
  unit: { paddingRight: spacing.md },
});
