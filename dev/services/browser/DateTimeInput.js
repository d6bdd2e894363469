import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useTheme } from '../../../src/hooks/useTheme';

const INPUT_KINDS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DateTimeInput({
  label,
  value,
  onChange,
  mode = 'date',
  minimumDate,
}) {
  const { colors, isDark } = useTheme();
  const { type, pattern } = INPUT_KINDS[mode];
  const themeStyle = {
    color: colors.text,
    borderColor: colors.outline,
    colorScheme: isDark ? 'dark' : 'light',
  };

  function handleChange(event) {
    const date = parseISO(event.target.value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <label className="date-time-input" style={themeStyle}>
      {label}
      <input
        type={type}
        value={value ? format(value, pattern) : ''}
        min={minimumDate && format(minimumDate, pattern)}
        onChange={handleChange}
      />
    </label>
  );
}
