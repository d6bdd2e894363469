import { SegmentedControl } from '../../../../components';

const VIEW_OPTIONS = [
  { value: 'changes', label: 'Changes' },
  { value: 'whole', label: 'Full text' },
];

/** Switches between a version's differences and its whole body. */
export function ViewSelector({ value, onChange }) {
  return (
    <SegmentedControl
      label="View"
      options={VIEW_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
