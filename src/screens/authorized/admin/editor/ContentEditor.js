import Eye from 'lucide-react-native/icons/eye';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  createContentItem,
  deleteContentItem,
  fetchContentItem,
  updateContentItem,
} from '../../../../api/content';
import { savePendingChange } from '../../../../api/revisions';
import { BottomSheet, IconButton } from '../../../../components';
import { useTheme } from '../../../../hooks/useTheme';
import { radius, spacing } from '../../../../styles';
import { getContentType } from '../../../../utils/contentTypes';
import { ContentBody } from '../../library/ContentBody';
import { containsValues } from './containsValues';
import { ContentFields } from './ContentFields';
import { createFormValues, createSnapshot, getFormPath } from './contentForm';
import { PendingChangeNotice, RemovedLinksNotice } from './EditorNotices';
import { EditorScreen } from './EditorScreen';
import { UploadCountContext } from './fields/uploadTracker';
import { ImpactSheet } from './ImpactSheet';
import { PublishReviewSheet } from './PublishReviewSheet';
import { useEditorSave } from './useEditorSave';

/** The form for `item`, which has no `version` when it is new. */
export function ContentEditor({
  item,
  editsPendingChange,
  reload,
  onSwitchVersion,
}) {
  const { id, version, pendingChange } = item;
  const isNew = version === undefined;
  const isLive = item.status === 'published';
  const { colors } = useTheme();
  const [defaultValues] = useState(() =>
    createFormValues(editsPendingChange ? pendingChange.snapshot : item),
  );
  const form = useForm({ defaultValues });
  const [uploadCount, setUploadCount] = useState(0);
  const editor = useEditorSave(form, {
    routeName: 'ContentDetail',
    id,
    isNew,
    getFormPath,
    isUploading: uploadCount > 0,
  });
  // {name: 'preview' | 'publish' | 'unpublish' | 'delete', snapshot} while a sheet is open.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  async function saveItem(save) {
    await editor.saveRecord(save);
    closeSheet();
  }

  function updateItem(api, fields) {
    const replacesSavedAt = editsPendingChange ? pendingChange.savedAt : null;
    return updateContentItem(api, { ...fields, version, replacesSavedAt });
  }

  function saveNow(snapshot, successMessage, publication) {
    const fields = { ...snapshot, id, publication };
    return saveItem({
      request: fields,
      write: api => (isNew ? createContentItem : updateItem)(api, fields),
      isStored: async api =>
        containsValues(await fetchContentItem(api, id), snapshot),
      successMessage,
    });
  }

  function saveAsPending(snapshot, publication, effectiveAt) {
    const replacesSavedAt = pendingChange?.savedAt ?? null;
    const change = {
      ...snapshot,
      id,
      version,
      publication,
      effectiveAt,
      replacesSavedAt,
    };
    return saveItem({
      request: change,
      write: api => savePendingChange(api, change),
      isStored: async api =>
        containsValues(await fetchContentItem(api, id), {
          version,
          pendingChange: { snapshot, publication, effectiveAt },
        }),
      successMessage: effectiveAt
        ? 'Change scheduled'
        : 'Saved as a pending change',
    });
  }

  const confirmReview = ({ publication, effectiveAt, isDeferred }) =>
    isDeferred
      ? saveAsPending(sheet.snapshot, publication, effectiveAt)
      : saveNow(sheet.snapshot, 'Published', publication);

  function startSave(values) {
    const snapshot = createSnapshot(values);
    if (values.isPublished || isLive) {
      setSheet({
        name: values.isPublished ? 'publish' : 'unpublish',
        snapshot,
      });
    } else {
      saveNow(snapshot, 'Draft saved');
    }
  }

  async function deleteItem() {
    await editor.deleteRecord(api => deleteContentItem(api, id));
    closeSheet();
  }

  return (
    <EditorScreen
      {...{ form, editor, reload }}
      title={`${isNew ? 'New' : 'Edit'} ${getContentType(item).noun}`}
      subtitle={isNew ? null : `Version ${version}`}
      onSave={startSave}
      actions={
        <>
          <IconButton
            icon={Eye}
            label="Preview item"
            onPress={() =>
              setSheet({
                name: 'preview',
                snapshot: createSnapshot(form.getValues()),
              })
            }
          />
          {!isNew && (
            <IconButton
              icon={Trash2}
              label="Delete item"
              onPress={() => setSheet({ name: 'delete' })}
            />
          )}
        </>
      }
    >
      {pendingChange && (
        <PendingChangeNotice
          item={item}
          editsPendingChange={editsPendingChange}
          canSwitch={!editor.hasUnsavedChanges}
          onSwitch={onSwitchVersion}
        />
      )}
      {item.removedMedicationLinks?.length > 0 && (
        <RemovedLinksNotice removedLinks={item.removedMedicationLinks} />
      )}
      <UploadCountContext value={setUploadCount}>
        <ContentFields type={item.type} />
      </UploadCountContext>

      <PublishReviewSheet
        isVisible={sheet?.name === 'publish'}
        changes={[{ current: isNew ? null : item, next: sheet?.snapshot }]}
        initialChoice={editsPendingChange ? pendingChange : null}
        canSchedule={isLive}
        isSaving={editor.action.isRunning}
        onConfirm={confirmReview}
        onClose={closeSheet}
      />
      <ImpactSheet
        isVisible={['unpublish', 'delete'].includes(sheet?.name)}
        action={sheet?.name}
        items={[item]}
        isLoading={editor.action.isRunning}
        onConfirm={
          sheet?.name === 'delete'
            ? deleteItem
            : () => saveNow(sheet.snapshot, 'Unpublished')
        }
        onClose={closeSheet}
      />
      {sheet?.name === 'preview' && (
        <BottomSheet
          isVisible
          title={`Preview: ${sheet.snapshot.title || 'Untitled'}`}
          onClose={closeSheet}
        >
          <View style={[styles.preview, { backgroundColor: colors.page }]}>
            <ContentBody item={{ ...sheet.snapshot, id }} />
          </View>
        </BottomSheet>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  // Links in the preview would open screens behind the sheet.
  preview: {
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
