import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { uploadDocument } from '../../../../../api/documents';
import {
  Button,
  Card,
  FieldMessage,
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
import { isLibraryPdf } from '../../documents/documentUsage';
import { DELETED_PDF_TITLE, PageRanges } from './PageRanges';
import { useUploadTracking } from './uploadTracker';

/** Whole PDFs attached to the item, and page ranges of a manual. */
export function AttachmentsCard() {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({
    name: 'documentIds',
    exact: false,
  });
  const documentsById = useSelector(selectDocumentsById);
  const pdfOptions = useSelector(selectDocuments)
    .filter(isLibraryPdf)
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
      {field.value.map((documentId, index) => {
        const document = documentsById[documentId];
        const title = document?.title ?? DELETED_PDF_TITLE;
        return (
          <Fragment key={documentId}>
            <ListRow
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
            <FieldMessage error={fieldState.error?.[index]?.message} />
          </Fragment>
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
        <Button
          variant="secondary"
          isCompact
          icon={Paperclip}
          label="Attach an uploaded PDF"
          onPress={() => setIsChoosing(true)}
        />
      )}
      <PageRanges pdfOptions={pdfOptions} />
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
