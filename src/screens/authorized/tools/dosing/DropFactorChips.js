import { DROP_FACTORS } from '../../../../calculators';
import { ChoiceChips } from '../parts/ChoiceChips';

const DROP_FACTOR_OPTIONS = DROP_FACTORS.map(dropFactor => ({
  value: dropFactor,
  label: String(dropFactor),
}));

export function DropFactorChips({ value, onChange }) {
  return (
    <ChoiceChips
      label="Drop factor, gtt/mL"
      hint="Choose the number on the tubing’s package"
      options={DROP_FACTOR_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
