import { useSelector } from 'react-redux';
import { OptionSheet } from '../../../../../components';
import { selectContentItems } from '../../../../../redux/slices/librarySlice';
import { getContentType } from '../../../../../utils/contentTypes';
import { sortNaturally } from '../../../../../utils/naturalSort';
import { joinDetails } from '../../../../../utils/text';

/** Chooses one content item to link to. Mount it to open it. */
export function ItemPickerSheet({ onSelect, onClose }) {
  const items = useSelector(selectContentItems);
  const options = sortNaturally(items, item => item.title).map(item => ({
    value: item.id,
    label: item.title,
    icon: getContentType(item).icon,
    description: joinDetails(
      getContentType(item).label,
      item.body.referenceCode,
      item.status === 'draft' && 'Draft',
    ),
  }));
  return (
    <OptionSheet
      isVisible
      title="Link to"
      options={options}
      onSelect={id => onSelect(items.find(item => item.id === id))}
      onClose={onClose}
    />
  );
}
