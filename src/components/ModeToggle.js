import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Truck from 'lucide-react-native/icons/truck';
import { useDispatch, useSelector } from 'react-redux';
import { selectMode, setMode } from '../redux/slices/preferencesSlice';
import { MODE_LABELS } from '../utils/contentTypes';
import { SegmentedControl } from './SegmentedControl';

export const MODE_OPTIONS = [
  { value: 'medical', label: MODE_LABELS.medical, icon: BriefcaseMedical },
  { value: 'operations', label: MODE_LABELS.operations, icon: Truck },
];

/** Switches the whole app between Medical and Operations. */
export function ModeToggle() {
  const dispatch = useDispatch();
  const mode = useSelector(selectMode);
  return (
    <SegmentedControl
      label="Mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={nextMode => dispatch(setMode(nextMode))}
    />
  );
}
