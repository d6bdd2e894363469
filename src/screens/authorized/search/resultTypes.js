import BookText from 'lucide-react-native/icons/book-text';
import Hospital from 'lucide-react-native/icons/hospital';
import { getContentType } from '../../../utils/contentTypes';
import { openTool } from '../tools/registry';

const RESULT_TYPES = {
  tool: {
    label: 'Tools',
    getIcon: tool => tool.icon,
    open: (navigation, { record }) => openTool(navigation, record.id),
  },
  hospital: {
    label: 'Hospitals',
    getIcon: () => Hospital,
    open: (navigation, { record }) =>
      navigation.navigate('HospitalDetail', { id: record.id }),
  },
  document: {
    label: 'PDFs',
    getIcon: () => BookText,
    open: (navigation, { record }) =>
      navigation.navigate('DocumentViewer', { documentId: record.id }),
  },
  page: {
    label: 'PDF pages',
    getIcon: () => BookText,
    open: (navigation, { record, page }, query) =>
      navigation.navigate('DocumentViewer', {
        documentId: record.id,
        page,
        query,
      }),
  },
};

/** Returns `{label, getIcon(record), open(navigation, result, query)}` for a group's type. */
export function getResultType(type) {
  return (
    RESULT_TYPES[type] ?? {
      label: getContentType({ type }).pluralLabel,
      getIcon: item => getContentType(item).icon,
      open: (navigation, { record }) =>
        navigation.navigate('ContentDetail', { id: record.id }),
    }
  );
}

export const getResultKey = ({ record, page }) => `${record.id}:${page}`;
