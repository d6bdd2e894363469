import FileText from 'lucide-react-native/icons/file-text';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { uploadDocument } from '../../../../api/documents';
import {
  Badge,
  EmptyState,
  ListRow,
  RowList,
  Screen,
  UploadRow,
} from '../../../../components';
import { useFileUpload } from '../../../../hooks/useFileUpload';
import { useServices } from '../../../../hooks/useServices';
import { useSyncRefresh } from '../../../../hooks/useSyncRefresh';
import {
  selectContentItems,
  selectDocuments,
} from '../../../../redux/slices/librarySlice';
import { selectMode } from '../../../../redux/slices/preferencesSlice';
import { MODE_LABELS } from '../../../../utils/contentTypes';
import { sortNaturally } from '../../../../utils/naturalSort';
import { formatCount, joinDetails } from '../../../../utils/text';
import {
  findDocumentUsage,
  findReplacement,
  isLibraryPdf,
} from './documentUsage';

const TEXT_STATUS_LABELS = {
  pending: 'Reading the text…',
  failed: 'Not searchable',
};

function DocumentRow({ document, onPress }) {
  const items = useSelector(selectContentItems);
  const hasReplacement = useSelector(state =>
    Boolean(findReplacement(selectDocuments(state), document.id)),
  );
  const isHidden =
    document.status === 'draft' &&
    findDocumentUsage(items, document.id).publishedItemCount === 0;
  const badgeLabel = hasReplacement ? 'Review' : isHidden && 'Draft';
  return (
    <ListRow
      icon={FileText}
      title={document.title}
      subtitle={joinDetails(
        MODE_LABELS[document.mode],
        formatCount(document.pageCount, 'page'),
        TEXT_STATUS_LABELS[document.textStatus],
      )}
      trailing={
        badgeLabel ? <Badge label={badgeLabel} tone="warning" /> : undefined
      }
      onPress={onPress}
    />
  );
}

export function DocumentsScreen({ navigation }) {
  const { documentPicker } = useServices();
  const mode = useSelector(selectMode);
  const documents = useSelector(selectDocuments);
  const pdfs = useMemo(
    () =>
      sortNaturally(documents.filter(isLibraryPdf), document => document.title),
    [documents],
  );
  const upload = useFileUpload(
    () => documentPicker.pickFile('pdf'),
    (api, options) => uploadDocument(api, { ...options, mode }),
  );
  const openDocument = ({ id }) =>
    navigation.navigate('DocumentManage', { documentId: id });

  async function uploadPdf() {
    const document = await upload.startUpload();
    if (document && navigation.isFocused()) {
      openDocument(document);
    }
  }

  return (
    <Screen
      title="PDFs"
      subtitle={pdfs.length > 0 ? formatCount(pdfs.length, 'file') : undefined}
      isScrollable={false}
    >
      <RowList
        {...useSyncRefresh()}
        items={pdfs}
        header={
          <UploadRow
            label="Upload a PDF"
            hint="Up to 25 MB. It starts as a draft."
            progress={upload.progress}
            error={upload.errorText}
            onPress={uploadPdf}
          />
        }
        empty={
          <EmptyState
            icon={FileText}
            title="No PDFs yet"
            message="Upload your manual. Crews can search every page of it with no signal."
          />
        }
        renderRow={document => (
          <DocumentRow
            document={document}
            onPress={() => openDocument(document)}
          />
        )}
      />
    </Screen>
  );
}
