import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useCachedFile } from '../../../../hooks/useCachedFile';
import { selectDocument } from '../../../../redux/slices/librarySlice';
import { formatPages } from '../../../../utils/pageRanges';
import { formatCount } from '../../../../utils/text';

function describePages(document, range, isRangeValid) {
  if (!range) {
    return document?.pageCount && formatCount(document.pageCount, 'page');
  }
  return isRangeValid
    ? formatPages(range).replace('page', 'Page')
    : 'Pages differ in this edition';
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
    pagesText: describePages(document, range, isRangeValid),
    openViewer: () =>
      navigation.navigate('DocumentViewer', { documentId, page }),
  };
}
