import BookText from 'lucide-react-native/icons/book-text';
import { ListRow } from '../../../../components';
import { joinDetails } from '../../../../utils/text';
import { useAttachment } from './useAttachment';

const FILE_STATUS_TEXT = {
  ready: 'On this phone',
  downloading: 'Downloading',
  missing: 'Not downloaded',
};

/** A row that opens a PDF, at the first page of `range` when there is one. */
export function AttachmentRow({ documentId, range }) {
  const { document, file, pagesText, openViewer } = useAttachment({
    documentId,
    range,
  });
  if (!document) {
    return <ListRow icon={BookText} tone="neutral" title="PDF not available" />;
  }
  return (
    <ListRow
      icon={BookText}
      tone={
        file.status === 'missing' || file.isSuperseded ? 'warning' : 'accent'
      }
      title={document.title || document.fileName}
      subtitle={joinDetails(
        pagesText,
        file.isSuperseded ? 'Superseded' : FILE_STATUS_TEXT[file.status],
      )}
      onPress={openViewer}
    />
  );
}
