import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { updateDocument, uploadDocument } from '../../../../api/documents';
import {
  Button,
  Card,
  Notice,
  showToast,
  ThemedText,
  UploadRow,
} from '../../../../components';
import { useFileUpload } from '../../../../hooks/useFileUpload';
import { useServices } from '../../../../hooks/useServices';
import { selectDocuments } from '../../../../redux/slices/librarySlice';
import { formatDate } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { findReplacement } from './documentUsage';

/** With `isSplit`, the new file waits for a review of its pages; otherwise it goes live. */
export function ReplaceFileCard({ document, isSplit }) {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { id, version } = document;
  const replacement = useSelector(state =>
    findReplacement(selectDocuments(state), id),
  );
  const upload = useFileUpload(
    () => documentPicker.pickFile('pdf'),
    (api, options) =>
      isSplit
        ? uploadDocument(api, { ...options, replacesDocumentId: id })
        : updateDocument(api, { ...options, id, version }),
  );
  const openReview = () =>
    navigation.navigate('ReviewReplacement', { documentId: id });

  async function replaceFile() {
    const uploaded = await upload.startUpload();
    if (uploaded?.replacesDocumentId) {
      openReview();
    } else if (uploaded) {
      showToast('PDF replaced');
    }
  }

  return (
    <Card title="File">
      <ThemedText variant="secondary" color="textMuted">
        {joinDetails(document.fileName, formatDate(document.updatedAt))}
      </ThemedText>
      {replacement && (
        <Notice
          message={`${replacement.fileName} is waiting for your review. Crews still have the current file.`}
        >
          <Button isCompact label="Review pages" onPress={openReview} />
        </Notice>
      )}
      <UploadRow
        label="Replace with a new edition"
        hint={
          isSplit
            ? 'You check each item’s pages before it goes live.'
            : 'It takes this file’s place at once. Pins stay.'
        }
        progress={upload.progress}
        error={upload.errorText}
        onPress={replaceFile}
      />
    </Card>
  );
}
