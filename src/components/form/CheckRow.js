import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { ListRow } from '../ListRow';
import { ThemedIcon } from '../ThemedIcon';

/** A ListRow that is a checkbox. */
export function CheckRow({
  isChecked,
  onChange,
  trailing = false,
  ...rowProps
}) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={
        <ThemedIcon
          icon={isChecked ? SquareCheck : Square}
          color={isChecked ? 'accentText' : 'outline'}
          size={28}
        />
      }
      trailing={trailing}
      {...rowProps}
    />
  );
}
