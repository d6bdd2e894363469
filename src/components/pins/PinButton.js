import Pin from 'lucide-react-native/icons/pin';
import { useDispatch, useSelector } from 'react-redux';
import { addPin, removePin, selectPins } from '../../redux/pinThunks';
import { selectMode } from '../../redux/slices/preferencesSlice';
import { MODE_LABELS } from '../../utils/contentTypes';
import { IconButton } from '../IconButton';
import { showToast } from '../ToastHost';

/**
 * A header action that pins its target to the current mode's Home.
 *
 * @param {{targetType: 'content' | 'document' | 'hospital' | 'tool', targetId: string}} props
 */
export function PinButton({ targetType, targetId }) {
  const dispatch = useDispatch();
  const mode = useSelector(selectMode);
  const pin = useSelector(selectPins).find(
    candidate =>
      candidate.mode === mode &&
      candidate.targetType === targetType &&
      candidate.targetId === targetId,
  );

  const togglePin = () => {
    dispatch(pin ? removePin(pin.id) : addPin({ mode, targetType, targetId }));
    showToast(pin ? 'Unpinned' : `Pinned to Home in ${MODE_LABELS[mode]}`);
  };

  return (
    <IconButton
      icon={Pin}
      label={pin ? 'Unpin' : 'Pin'}
      color={pin ? 'accentText' : 'text'}
      fill={pin && 'accentText'}
      onPress={togglePin}
    />
  );
}
