import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../../components';
import { RemovedItemScreen } from '../../../components/library/RemovedItemScreen';
import { PinButton } from '../../../components/pins/PinButton';
import { useCachedFile } from '../../../hooks/useCachedFile';
import { useRecentTarget } from '../../../hooks/useRecentTarget';
import { selectDocument } from '../../../redux/slices/librarySlice';
import { DocumentReader } from './DocumentReader';
import { DownloadingFile, MissingFile } from './UnavailableFile';

export function DocumentViewerScreen({ route }) {
  const { documentId, page, query } = route.params;
  return (
    <DocumentViewer
      key={`${documentId}:${page}:${query}`}
      {...{ documentId, page, query }}
    />
  );
}

function DocumentViewer({ documentId, page, query }) {
  const document = useSelector(state => selectDocument(state, documentId));
  const file = useCachedFile(documentId);
  // The route's page belongs to the file that was current when the screen opened.
  const [openedSha256] = useState(document?.sha256);
  useRecentTarget('document', documentId);

  if (!document) {
    return <RemovedItemScreen title="PDF" />;
  }
  const pinButton = <PinButton targetType="document" targetId={documentId} />;
  if (file.status !== 'ready') {
    return (
      <Screen title={document.title} actions={pinButton}>
        {file.status === 'downloading' ? <DownloadingFile /> : <MissingFile />}
      </Screen>
    );
  }
  return (
    <DocumentReader
      key={file.sha256}
      document={document}
      file={file}
      opening={{ query, page: file.sha256 === openedSha256 ? page : undefined }}
      pinButton={pinButton}
    />
  );
}
