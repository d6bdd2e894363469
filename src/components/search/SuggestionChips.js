import Search from 'lucide-react-native/icons/search';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

/** Other queries, each searched only when tapped. */
export function SuggestionChips({ suggestions, onSelect }) {
  return (
    <ChipRow wraps>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          icon={Search}
          label={suggestion}
          aria-label={`Search for ${suggestion}`}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
