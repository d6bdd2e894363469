import { useState } from 'react';
import { useSelector } from 'react-redux';
import { fetchContentItem } from '../../../../api/content';
import { RemovedItemScreen } from '../../../../components/library/RemovedItemScreen';
import { selectContentItem } from '../../../../redux/slices/librarySlice';
import { ContentEditor } from './ContentEditor';
import { createEmptyItem } from './contentForm';
import { useEditedRecord } from './useEditedRecord';

/** Route params: `{id, editsPendingChange?}` to edit an item, or `{type, mode}` to create one. */
export function ContentEditorScreen({ route: { params } }) {
  const cachedItem = useSelector(state => selectContentItem(state, params.id));
  const {
    record: item,
    formKey,
    reload,
  } = useEditedRecord(
    () => (params.id ? cachedItem : createEmptyItem(params)),
    fetchContentItem,
  );
  const [prefersPendingChange, setPrefersPendingChange] = useState(
    params.editsPendingChange,
  );
  if (!item) {
    return <RemovedItemScreen />;
  }

  // A held change lacks later corrections, so it opens only on request.
  const editsPendingChange =
    Boolean(item.pendingChange) &&
    (prefersPendingChange ?? item.pendingChange.status !== 'held');
  return (
    <ContentEditor
      key={`${formKey}:${editsPendingChange}`}
      item={item}
      editsPendingChange={editsPendingChange}
      reload={reload}
      onSwitchVersion={() => setPrefersPendingChange(!editsPendingChange)}
    />
  );
}
