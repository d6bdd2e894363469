import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useCachedFile } from '../../../../hooks/useCachedFile';
import { selectDocument } from '../../../../redux/slices/librarySlice';
import { formatCount } from '../../../../utils/text';

function formatPages(document, range, isRangeValid) {
  if (!range) {
    return document?.pageCount && formatCount(document.pageCount, 'page');
  }
  if (!isRangeValid) {
    return 'Pages differ in this edition';
  }
  return range.firstPage === range.lastPage
    ? `Page ${range.firstPage}`
    : `Pages ${range.firstPage}–${range.lastPage}`;
}

/**
 * Resolves an entry of listAttachments. `page` is undefined unless `range`
 * names the file that opens, because another edition has other page numbers.
 */
export function useAttachment({ documentId, range }) {
  const navigation = useNavigation();
  const document = useSelector(state => selectDocument(state, documentId));
  const file = useCachedFile(documentId);
  const isRangeValid =
    Boolean(range) && range.sha256 === (file.sha256 ?? document?.sha256);
  const page = isRangeValid ? range.firstPage : undefined;
  return {
    document,
    file,
    page,
    pagesText: formatPages(document, range, isRangeValid),
    openViewer: () =>
      navigation.navigate('DocumentViewer', { documentId, page }),
  };
}
