import { BottomSheet, Button, FieldMessage } from '../../../../components';
import { formatPages } from '../../../../utils/pageRanges';
import { PageRangeEditor, usePageRange } from './PageRangeEditor';

/** Sets an item's pages in the new edition. `onDecide` gets them, or null when it has none. */
export function RangeMatchSheet({ replacement, row, onDecide, onClose }) {
  const range = usePageRange(
    replacement,
    row.pages,
    row.currentPages.firstPage,
  );
  return (
    <BottomSheet
      isVisible
      title={row.title}
      footer={
        <>
          <Button
            label="Use these pages"
            disabled={!range.pages}
            onPress={() => onDecide(range.pages)}
          />
          <Button
            variant="text"
            label="It’s not in this edition"
            onPress={() => onDecide(null)}
          />
        </>
      }
      onClose={onClose}
    >
      <PageRangeEditor range={range} />
      <FieldMessage
        hint={`${formatPages(row.currentPages)} in the current edition.`}
      />
    </BottomSheet>
  );
}
