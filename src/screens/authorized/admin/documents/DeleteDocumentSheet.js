import { deleteDocument } from '../../../../api/documents';
import {
  BottomSheet,
  Button,
  ConfirmSheet,
  Notice,
  ThemedText,
} from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { formatCount } from '../../../../utils/text';
import { joinTitles } from '../editor/linkedProtocols';

/** Mount it to open it. `usage` is the result of findDocumentUsage. */
export function DeleteDocumentSheet({ document, usage, onDeleted, onClose }) {
  const deletion = useAdminAction();
  const { rangeItems, attachingItems } = usage;

  if (rangeItems.length > 0) {
    return (
      <BottomSheet
        isVisible
        title="This PDF is in use"
        footer={<Button label="OK" onPress={onClose} />}
        onClose={onClose}
      >
        <ThemedText>
          Its pages belong to {formatCount(rangeItems.length, 'item')}. Delete
          those first, or replace the PDF with a new edition.
        </ThemedText>
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={`Delete ${document.title}?`}
      message="This removes the PDF from every phone, with its pins."
      confirmLabel="Delete"
      isLoading={deletion.isRunning}
      errorText={deletion.errorText}
      onConfirm={() =>
        deletion.run(async api => {
          await deleteDocument(api, document.id);
          onDeleted();
        })
      }
      onClose={onClose}
    >
      {attachingItems.length > 0 && (
        <Notice message={`It is attached to ${joinTitles(attachingItems)}.`} />
      )}
    </ConfirmSheet>
  );
}
