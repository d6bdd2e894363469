import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice, Screen, LoadingState } from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import { useTheme } from '../../../../hooks/useTheme';
import { downloadRevisionFile } from '../../../../redux/revisionThunks';
import { selectDocument } from '../../../../redux/slices/librarySlice';

/** Route params: `{documentId, sha256, title, page?}` of a PDF that a version names. */
export function RevisionFileScreen({ route }) {
  const { documentId, sha256, title, page: initialPage = 1 } = route.params;
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { PdfView } = useServices();
  const isCurrentFile = useSelector(
    state => selectDocument(state, documentId)?.sha256 === sha256,
  );
  const [{ uri, error }, setFile] = useState({});
  const [page, setPage] = useState(initialPage);

  const loadFile = useCallback(async () => {
    setFile({});
    try {
      const file = { id: documentId, sha256 };
      setFile({ uri: await dispatch(downloadRevisionFile(file)) });
    } catch (downloadError) {
      setFile({ error: downloadError });
    }
  }, [dispatch, documentId, sha256]);

  useEffect(() => {
    loadFile();
  }, [loadFile]);

  return (
    <Screen
      title={title}
      subtitle={uri && `Page ${page}`}
      isScrollable={!uri}
      headerContent={
        !isCurrentFile && (
          <Notice message="Superseded. This copy is kept for your records." />
        )
      }
    >
      {uri ? (
        <PdfView
          uri={uri}
          initialPage={initialPage}
          onPageChange={setPage}
          onError={viewerError => setFile({ error: viewerError })}
          style={[styles.pages, { backgroundColor: colors.viewerPage }]}
        />
      ) : (
        <LoadingState
          errorTitle="Can’t open this PDF"
          error={error}
          reload={loadFile}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
