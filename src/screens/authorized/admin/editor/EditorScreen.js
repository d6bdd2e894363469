import { FormProvider } from 'react-hook-form';
import { getErrorText } from '../../../../api/errors';
import {
  Button,
  ErrorNotice,
  Screen,
  ThemedText,
  UnsavedChangesGuard,
} from '../../../../components';

/**
 * The frame of every editor: its Save button, errors, conflict notice and
 * unsaved-changes guard. `editor` comes from useEditorSave, and `reload` from
 * useEditedRecord.
 */
export function EditorScreen({
  form,
  editor,
  reload,
  onSave,
  children,
  ...screenProps
}) {
  return (
    <Screen
      {...screenProps}
      scrollProps={{ ref: editor.scrollRef }}
      footer={
        <>
          <ErrorNotice message={reload.errorText ?? editor.errorText} />
          <Button
            label={editor.isUploading ? 'Uploading…' : 'Save'}
            disabled={editor.isUploading || editor.hasConflict}
            isLoading={editor.action.isRunning}
            onPress={editor.createSubmitHandler(onSave)}
          />
        </>
      }
    >
      {editor.hasConflict && (
        <ErrorNotice message={getErrorText({ code: 'version_conflict' })}>
          <ThemedText variant="secondary">
            Your edits are still here. Copy what you need: reloading replaces
            them.
          </ThemedText>
          <Button
            variant="dangerOutline"
            isCompact
            label="Reload"
            isLoading={reload.isRunning}
            onPress={reload.run}
          />
        </ErrorNotice>
      )}
      <FormProvider {...form}>{children}</FormProvider>
      <UnsavedChangesGuard hasChanges={editor.hasUnsavedChanges} />
    </Screen>
  );
}
