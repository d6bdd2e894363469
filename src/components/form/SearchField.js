import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fonts, radius, sizes, spacing } from '../../styles';
import { IconButton } from '../IconButton';

/** A filled input for a query, with a clear button. `label` is also its placeholder. */
export function SearchField({
  label,
  value,
  onChangeText,
  trailing,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const clearButton = value ? (
    <IconButton
      icon={CircleX}
      label="Clear search"
      onPress={() => onChangeText('')}
    />
  ) : null;
  return (
    <View style={[styles.field, { backgroundColor: colors.inset }, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {trailing ?? clearButton}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
