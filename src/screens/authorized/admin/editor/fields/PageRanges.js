import BookOpen from 'lucide-react-native/icons/book-open';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  Button,
  FieldMessage,
  IconButton,
  ListRow,
} from '../../../../../components';
import { selectDocumentsById } from '../../../../../redux/slices/librarySlice';
import { formatPages } from '../../../../../utils/pageRanges';
import { PageRangeSheet } from './PageRangeSheet';
import { getFirstErrorMessage, useEntryList } from './useEntryList';

export const DELETED_PDF_TITLE = 'Deleted PDF';

const describeRange = (range, document) =>
  document && document.sha256 !== range.sha256
    ? 'This PDF was replaced. Choose the pages again.'
    : formatPages(range);

/** The item's page ranges, which are chosen from the documents in `pdfOptions`. */
export function PageRanges({ pdfOptions }) {
  const documentsById = useSelector(selectDocumentsById);
  const ranges = useEntryList('body.documentRanges');
  const { errors } = useFormState({ name: 'body.documentRanges' });
  // An index past the last entry stands for a new range.
  const [editedIndex, setEditedIndex] = useState(null);
  const hasPdfs = pdfOptions.length > 0;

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
        const title = document?.title ?? DELETED_PDF_TITLE;
        return (
          <Fragment key={range.entryKey}>
            <ListRow
              icon={BookOpen}
              title={title}
              subtitle={describeRange(range, document)}
              onPress={hasPdfs ? () => setEditedIndex(index) : undefined}
              actions={
                <IconButton
                  icon={Trash2}
                  color="textMuted"
                  label={`Remove pages of ${title}`}
                  onPress={() => ranges.remove(index)}
                />
              }
            />
            <FieldMessage
              error={getFirstErrorMessage(errors.body?.documentRanges?.[index])}
            />
          </Fragment>
        );
      })}
      {hasPdfs && (
        <Button
          variant="secondary"
          isCompact
          icon={BookOpen}
          label="Link pages of a manual"
          onPress={() => setEditedIndex(ranges.entries.length)}
        />
      )}
      {hasPdfs && editedIndex !== null && (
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
