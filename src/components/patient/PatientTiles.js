import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { Notice } from '..';
import {
  BROSELOW_ZONES,
  estimateWeightFromAge,
  formatAge,
  formatKilograms,
} from '../../calculators';
import { TAPE_COLORS } from '../../styles/tapeColors';
import { ChoiceGrid } from '../calculator/ChoiceGrid';
import { formatTapeColor, formatZoneWeight, TAPE_WARNING } from './patientText';

const TILE_AGES_MONTHS = [
  1, 3, 6, 9, 12, 24, 36, 48, 60, 72, 84, 96, 108, 120, 132, 144,
];

const AGE_OPTIONS = TILE_AGES_MONTHS.map(ageMonths => {
  const caption = formatKilograms(estimateWeightFromAge(ageMonths));
  return {
    value: ageMonths,
    title: ageMonths < 12 ? `${ageMonths} mo` : `${ageMonths / 12} yr`,
    caption,
    label: `${formatAge(ageMonths)}, ${caption}`,
  };
});

const TAPE_OPTIONS = BROSELOW_ZONES.map((zone, zoneIndex) => ({
  value: zoneIndex,
  title: formatTapeColor(zone.color),
  caption: formatZoneWeight(zone),
  swatchColor: TAPE_COLORS[zone.color],
}));

export const createAgeEntry = ageMonths => ({
  weightSource: 'age',
  weightKg: estimateWeightFromAge(ageMonths),
  ageMonths,
});

export const createTapeEntry = zone => ({
  weightSource: 'tape',
  weightKg: zone.weightKg,
  tapeColor: zone.color,
});

export function AgeTiles({ onSubmit }) {
  return (
    <>
      <ChoiceGrid
        label="Age"
        options={AGE_OPTIONS}
        maxColumnCount={4}
        minTileWidth={56}
        onSelect={ageMonths => onSubmit(createAgeEntry(ageMonths))}
      />
      <Notice
        icon={Weight}
        message="Estimated from age. Use a known weight or the tape when you can."
      />
    </>
  );
}

export function TapeTiles({ onSubmit }) {
  return (
    <>
      <ChoiceGrid
        label="Tape color"
        options={TAPE_OPTIONS}
        onSelect={zoneIndex =>
          onSubmit(createTapeEntry(BROSELOW_ZONES[zoneIndex]))
        }
      />
      <Notice icon={Ruler} message={TAPE_WARNING} />
    </>
  );
}
