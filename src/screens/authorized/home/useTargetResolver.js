import { useNavigation } from '@react-navigation/native';
import BookText from 'lucide-react-native/icons/book-text';
import Hospital from 'lucide-react-native/icons/hospital';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import {
  selectContentItemsById,
  selectDocumentsById,
  selectHospitalsById,
} from '../../../redux/slices/librarySlice';
import { getContentType } from '../../../utils/contentTypes';
import { joinDetails } from '../../../utils/text';
import { getTool, openTool } from '../tools/registry';

/**
 * Returns a function from a pin or a recent entry to `{icon, title, subtitle,
 * mode, open}`, or to undefined when its target is not in the library.
 * Hospitals belong to both modes and have no `mode`.
 */
export function useTargetResolver() {
  const navigation = useNavigation();
  const itemsById = useSelector(selectContentItemsById);
  const documentsById = useSelector(selectDocumentsById);
  const hospitalsById = useSelector(selectHospitalsById);

  return useCallback(
    ({ targetType, targetId: id }) => {
      const item = targetType === 'content' && itemsById[id];
      if (item) {
        const { icon, label } = getContentType(item);
        return {
          icon,
          title: item.title,
          subtitle: joinDetails(label, item.status === 'draft' && 'Draft'),
          mode: item.mode,
          open: () => navigation.navigate('ContentDetail', { id }),
        };
      }
      const document = targetType === 'document' && documentsById[id];
      if (document) {
        return {
          icon: BookText,
          title: document.title || document.fileName,
          subtitle: 'PDF',
          mode: document.mode,
          open: () => navigation.navigate('DocumentViewer', { documentId: id }),
        };
      }
      const hospital = targetType === 'hospital' && hospitalsById[id];
      if (hospital) {
        return {
          icon: Hospital,
          title: hospital.name,
          subtitle: 'Hospital',
          open: () => navigation.navigate('HospitalDetail', { id }),
        };
      }
      const tool = targetType === 'tool' && getTool(id);
      if (tool) {
        return {
          icon: tool.icon,
          title: tool.title,
          subtitle: tool.routeName ? 'Tool' : 'Calculator',
          mode: tool.mode,
          open: () => openTool(navigation, id),
        };
      }
      return undefined;
    },
    [navigation, itemsById, documentsById, hospitalsById],
  );
}
