import { Badge, ChipRow } from '../../../components';
import { CAPABILITY_LABELS } from '../../../utils/hospitalCapabilities';

/** The badges of `capabilities`, with those in `highlighted` in the accent. */
export function CapabilityBadges({ capabilities, highlighted }) {
  if (capabilities.length === 0) {
    return null;
  }
  return (
    <ChipRow wraps>
      {Object.entries(CAPABILITY_LABELS)
        .filter(([capability]) => capabilities.includes(capability))
        .map(([capability, label]) => (
          <Badge
            key={capability}
            label={label}
            tone={highlighted.includes(capability) ? 'accent' : 'neutral'}
          />
        ))}
    </ChipRow>
  );
}
