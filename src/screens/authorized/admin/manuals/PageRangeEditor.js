import { useState } from 'react';
import { formatInputText, parseInRange } from '../../../../calculators';
import { FieldRow } from '../../../../components';
import { NumberField } from '../../../../components/calculator/NumberField';
import { PagePreview } from './PagePreview';

/**
 * The state of a PageRangeEditor. `pages` is `{firstPage, lastPage}`, or null
 * while either field is invalid. The preview follows the number being typed.
 */
export function usePageRange(document, initialPages, initialPreviewPage) {
  const [texts, setTexts] = useState({
    firstPage: formatInputText(initialPages?.firstPage),
    lastPage: formatInputText(initialPages?.lastPage),
  });
  const [previewPage, setPreviewPage] = useState(
    initialPages?.firstPage ?? initialPreviewPage,
  );
  const parsePage = (text, min = 1) =>
    parseInRange(text, { min, max: document.pageCount, isInteger: true });
  const first = parsePage(texts.firstPage);
  const last = parsePage(texts.lastPage, first.value ?? 1);

  const getFieldProps = (name, { error }) => ({
    value: texts[name],
    error,
    keyboardType: 'number-pad',
    onChangeText(text) {
      setTexts({ ...texts, [name]: text });
      setPreviewPage(parsePage(text).value ?? previewPage);
    },
  });

  return {
    document,
    pages:
      first.value && last.value
        ? { firstPage: first.value, lastPage: last.value }
        : null,
    previewPage: Math.min(previewPage, document.pageCount),
    setPreviewPage,
    firstPageProps: getFieldProps('firstPage', first),
    lastPageProps: getFieldProps('lastPage', last),
  };
}

/** A page preview over the first and last page fields. `range` comes from usePageRange. */
export function PageRangeEditor({ range }) {
  return (
    <>
      <PagePreview
        document={range.document}
        page={range.previewPage}
        onChangePage={range.setPreviewPage}
      />
      <FieldRow>
        <NumberField label="First page" {...range.firstPageProps} />
        <NumberField label="Last page" {...range.lastPageProps} />
      </FieldRow>
    </>
  );
}
