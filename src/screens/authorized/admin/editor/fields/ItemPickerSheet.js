import { useSelector } from 'react-redux';
import { OptionSheet } from '../../../../../components';
import { selectContentItems } from '../../../../../redux/slices/librarySlice';
import { createItemOptions } from '../../itemOptions';

/** Chooses one content item to link to. Mount it to open it. */
export function ItemPickerSheet({ onSelect, onClose }) {
  const items = useSelector(selectContentItems);
  return (
    <OptionSheet
      isVisible
      title="Link to"
      options={createItemOptions(items)}
      onSelect={id => onSelect(items.find(item => item.id === id))}
      onClose={onClose}
    />
  );
}
