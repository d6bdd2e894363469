import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip, ChipRow, OptionSheet } from '../../../components';
import {
  CAPABILITY_LABELS,
  SPECIALTY_CAPABILITIES,
} from '../../../utils/hospitalCapabilities';

const TRAUMA_OPTIONS = [
  { value: 0, label: 'All hospitals', chipLabel: 'Trauma' },
  { value: 1, label: 'Level I', chipLabel: 'Trauma I' },
  { value: 2, label: 'Level I or II', chipLabel: 'Trauma I–II' },
  { value: 3, label: 'Level I to III', chipLabel: 'Trauma I–III' },
  { value: 4, label: 'Level I to IV', chipLabel: 'Trauma I–IV' },
  { value: 5, label: 'Any trauma center', chipLabel: 'Any trauma center' },
];

export function CapabilityFilter({ filter, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { traumaLevel, specialties } = filter;
  const toggleSpecialty = specialty =>
    onChange({
      ...filter,
      specialties: specialties.includes(specialty)
        ? specialties.filter(other => other !== specialty)
        : [...specialties, specialty],
    });

  return (
    <>
      <ChipRow>
        <Chip
          label={TRAUMA_OPTIONS[traumaLevel].chipLabel}
          trailingIcon={ChevronDown}
          isSelected={traumaLevel > 0}
          onPress={() => setIsSheetVisible(true)}
        />
        {SPECIALTY_CAPABILITIES.map(specialty => (
          <Chip
            key={specialty}
            role="checkbox"
            label={CAPABILITY_LABELS[specialty]}
            isSelected={specialties.includes(specialty)}
            onPress={() => toggleSpecialty(specialty)}
          />
        ))}
      </ChipRow>
      <OptionSheet
        isVisible={isSheetVisible}
        title="Trauma level"
        options={TRAUMA_OPTIONS}
        value={traumaLevel}
        onSelect={level => onChange({ ...filter, traumaLevel: level })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
