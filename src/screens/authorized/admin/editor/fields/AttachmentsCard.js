import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { uploadDocument } from '../../../../../api/documents';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  OptionSheet,
  UploadRow,
} from '../../../../../components';
import { useFileUpload } from '../../../../../hooks/useFileUpload';
import { useServices } from '../../../../../hooks/useServices';
import {
  selectDocuments,
  selectDocumentsById,
} from '../../../../../redux/slices/librarySlice';
import { formatCount } from '../../../../../utils/text';
import { PageRangeSheet } from './PageRangeSheet';
import { useUploadTracking } from './uploadTracker';
import { useEntryList } from './useEntryList';

const REMOVED_TITLE = 'Deleted PDF';

function describeRange({ firstPage, lastPage, sha256 }, document) {
  if (document && document.sha256 !== sha256) {
    return 'This PDF was replaced. Choose the pages again.';
  }
  return firstPage === lastPage
    ? `Page ${firstPage}`
    : `Pages ${firstPage}–${lastPage}`;
}

function PageRanges({ pdfOptions }) {
  const documentsById = useSelector(selectDocumentsById);
  const ranges = useEntryList('body.documentRanges');
  // An index past the last entry stands for a new range.
  const [editedIndex, setEditedIndex] = useState(null);

  function applyRange(range) {
    if (editedIndex < ranges.entries.length) {
      ranges.update(editedIndex, range);
    } else {
      ranges.append(range);
    }
    setEditedIndex(null);
  }

  return (
    <>
      {ranges.entries.map((range, index) => {
        const document = documentsById[range.documentId];
        const title = document?.title ?? REMOVED_TITLE;
        return (
          <ListRow
            key={range.entryKey}
            icon={BookOpen}
            title={title}
            subtitle={describeRange(range, document)}
            onPress={() => setEditedIndex(index)}
            actions={
              <IconButton
                icon={Trash2}
                color="textMuted"
                label={`Remove pages of ${title}`}
                onPress={() => ranges.remove(index)}
              />
            }
          />
        );
      })}
      <Button
        variant="secondary"
        isCompact
        icon={BookOpen}
        label="Link pages of a manual"
        onPress={() => setEditedIndex(ranges.entries.length)}
      />
      {editedIndex !== null && (
        <PageRangeSheet
          range={ranges.entries[editedIndex]}
          pdfOptions={pdfOptions}
          onDone={applyRange}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

/** Whole PDFs attached to the item, and page ranges of a manual. */
export function AttachmentsCard() {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { getValues } = useFormContext();
  const { field } = useController({ name: 'documentIds' });
  const documentsById = useSelector(selectDocumentsById);
  const pdfOptions = useSelector(selectDocuments)
    .filter(
      document =>
        document.mediaType === 'application/pdf' &&
        !document.replacesDocumentId,
    )
    .map(document => ({
      value: document.id,
      label: document.title,
      description: formatCount(document.pageCount, 'page'),
    }));
  const [isChoosing, setIsChoosing] = useState(false);
  const upload = useFileUpload(
    () => documentPicker.pickFile('pdf'),
    (api, transfer) =>
      uploadDocument(api, { ...transfer, mode: getValues('mode') }),
  );
  useUploadTracking(upload.progress !== null);

  const attachDocument = documentId =>
    field.onChange([...getValues('documentIds'), documentId]);

  async function uploadAndAttach() {
    const document = await upload.startUpload();
    if (document) {
      attachDocument(document.id);
    }
  }

  return (
    <Card title="PDFs">
      {field.value.map(documentId => {
        const document = documentsById[documentId];
        const title = document?.title ?? REMOVED_TITLE;
        return (
          <ListRow
            key={documentId}
            icon={FileText}
            title={title}
            subtitle={document && formatCount(document.pageCount, 'page')}
            onPress={() =>
              navigation.navigate('DocumentViewer', { documentId })
            }
            actions={
              <IconButton
                icon={Trash2}
                color="textMuted"
                label={`Remove ${title}`}
                onPress={() =>
                  field.onChange(field.value.filter(id => id !== documentId))
                }
              />
            }
          />
        );
      })}
      <UploadRow
        label="Upload a PDF"
        hint="Up to 25 MB"
        progress={upload.progress}
        error={upload.errorText}
        onPress={uploadAndAttach}
      />
      {pdfOptions.length > 0 && (
        <>
          <Button
            variant="secondary"
            isCompact
            icon={Paperclip}
            label="Attach an uploaded PDF"
            onPress={() => setIsChoosing(true)}
          />
          <PageRanges pdfOptions={pdfOptions} />
        </>
      )}
      <OptionSheet
        isVisible={isChoosing}
        title="Attach a PDF"
        emptyText="Every uploaded PDF is already attached."
        options={pdfOptions.filter(
          option => !field.value.includes(option.value),
        )}
        onSelect={attachDocument}
        onClose={() => setIsChoosing(false)}
      />
    </Card>
  );
}
