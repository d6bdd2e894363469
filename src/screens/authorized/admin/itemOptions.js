import { getContentType, MODE_LABELS } from '../../../utils/contentTypes';
import { sortNaturally } from '../../../utils/naturalSort';
import { joinDetails } from '../../../utils/text';

/** The content `items` as the options of an OptionSheet, by title. */
export function createItemOptions(items) {
  return sortNaturally(items, item => item.title).map(item => ({
    value: item.id,
    label: item.title,
    icon: getContentType(item).icon,
    description: joinDetails(
      getContentType(item).label,
      item.body.referenceCode,
      MODE_LABELS[item.mode],
      item.status === 'draft' && 'Draft',
    ),
  }));
}
