import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';
import { OptionSheet } from '../modals/OptionSheet';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/** An input that opens an OptionSheet over `options` of `{value, label, description?}`. */
export function SelectField({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <FieldFrame
      {...{ label, error, hint, style }}
      isLabelRaised={Boolean(selectedOption)}
    >
      <Touchable
        aria-label={
          selectedOption ? `${label}: ${selectedOption.label}` : label
        }
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <ThemedText
          color={selectedOption ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {selectedOption?.label ?? label}
        </ThemedText>
        <ThemedIcon icon={ChevronDown} color="textMuted" size={20} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    minHeight: sizes.control - 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
