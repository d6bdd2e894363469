import { useState } from 'react';
import { useSelector } from 'react-redux';
import { formatInputText, parseInRange } from '../../../../../calculators';
import {
  BottomSheet,
  Button,
  FieldRow,
  SelectField,
} from '../../../../../components';
import { NumberField } from '../../../../../components/calculator/NumberField';
import { selectDocument } from '../../../../../redux/slices/librarySlice';

/** Edits a document range, or creates one when `range` is undefined. Mount it to open it. */
export function PageRangeSheet({ range, pdfOptions, onDone, onClose }) {
  const [documentId, setDocumentId] = useState(
    range?.documentId ?? pdfOptions[0].value,
  );
  const [firstPageText, setFirstPageText] = useState(
    formatInputText(range?.firstPage),
  );
  const [lastPageText, setLastPageText] = useState(
    formatInputText(range?.lastPage),
  );
  const document = useSelector(state => selectDocument(state, documentId));
  const pageLimits = { max: document?.pageCount ?? 1, isInteger: true };
  const firstPage = parseInRange(firstPageText, { ...pageLimits, min: 1 });
  const lastPage = parseInRange(lastPageText, {
    ...pageLimits,
    min: firstPage.value ?? 1,
  });

  return (
    <BottomSheet
      isVisible
      title="Pages of a manual"
      onClose={onClose}
      footer={
        <Button
          label="Done"
          disabled={!document || !firstPage.value || !lastPage.value}
          onPress={() =>
            onDone({
              documentId,
              sha256: document.sha256,
              firstPage: firstPage.value,
              lastPage: lastPage.value,
            })
          }
        />
      }
    >
      <SelectField
        label="PDF"
        options={pdfOptions}
        value={documentId}
        onChange={setDocumentId}
      />
      <FieldRow>
        <NumberField
          label="First page"
          keyboardType="number-pad"
          value={firstPageText}
          error={firstPage.error}
          onChangeText={setFirstPageText}
        />
        <NumberField
          label="Last page"
          keyboardType="number-pad"
          value={lastPageText}
          error={lastPage.error}
          onChangeText={setLastPageText}
        />
      </FieldRow>
    </BottomSheet>
  );
}
