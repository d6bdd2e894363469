import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';
import { FieldFrame } from '../components/form/FieldFrame';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';
import { sizes, spacing } from '../styles';
import { formatDate, formatDateAndTime } from '../utils/dates';

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidInput({ label, value, onChange, mode, minimumDate }) {
  const hasTime = mode === 'datetime';
  const text = hasTime ? formatDateAndTime(value) : formatDate(value);

  const openTimeDialog = date =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_, dateWithTime) => onChange(dateWithTime),
    });

  const openDateDialog = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_, date) =>
        hasTime ? openTimeDialog(date) : onChange(date),
    });

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={openDateDialog}
      style={styles.content}
    >
      <ThemedText>{text}</ThemedText>
    </Touchable>
  );
}

function IosInput({ label, onChange, ...pickerProps }) {
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.content}>
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentText}
        onValueChange={(_, date) => onChange(date)}
      />
    </View>
  );
}

export function DateTimeInput({ mode = 'date', ...inputProps }) {
  const Input = Platform.OS === 'android' ? AndroidInput : IosInput;
  return (
    <FieldFrame label={inputProps.label} isLabelRaised>
      <Input {...inputProps} mode={mode} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
