import { useState } from 'react';
import { useSelector } from 'react-redux';
import { BottomSheet, Button, SelectField } from '../../../../../components';
import { selectDocumentsById } from '../../../../../redux/slices/librarySlice';
import { PageRangeEditor, usePageRange } from '../../manuals/PageRangeEditor';

/**
 * Edits a document range, or creates one when `range` is undefined. `pdfOptions`
 * must not be empty. Mount it to open it.
 */
export function PageRangeSheet({ range, pdfOptions, onDone, onClose }) {
  const documentsById = useSelector(selectDocumentsById);
  const [chosenId, setChosenId] = useState(range?.documentId);
  const document =
    documentsById[chosenId] ?? documentsById[pdfOptions[0].value];
  const editedRange = usePageRange(document, range, 1);
  const { id: documentId, sha256 } = document;

  return (
    <BottomSheet
      isVisible
      title="Pages of a manual"
      onClose={onClose}
      footer={
        <Button
          label="Done"
          disabled={!editedRange.pages}
          onPress={() => onDone({ documentId, sha256, ...editedRange.pages })}
        />
      }
    >
      <SelectField
        label="PDF"
        options={pdfOptions}
        value={documentId}
        onChange={setChosenId}
      />
      <PageRangeEditor key={sha256} range={editedRange} />
    </BottomSheet>
  );
}
