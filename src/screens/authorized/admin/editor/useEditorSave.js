import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { showToast } from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { useLeaveAfterSave } from '../../../../hooks/useLeaveAfterSave';
import { setFieldErrors } from '../../../../utils/formErrors';

/**
 * The saving, deleting and conflict handling that every editor shares.
 *
 * @param {object} form From useForm.
 * @param {object} options `id` and `isNew` of the record, and:
 * @param {string} options.routeName The record's detail screen.
 * @param {boolean} [options.isUploading]
 * @param {(path: string, values: object) => string} [options.getFormPath] Maps a server field path to the form's.
 */
export function useEditorSave(
  form,
  { routeName, id, isNew, isUploading = false, getFormPath = path => path },
) {
  const navigation = useNavigation();
  const action = useAdminAction();
  const { isLeaving, leave } = useLeaveAfterSave();
  const scrollRef = useRef(null);
  const unansweredRequestRef = useRef(null);
  const [hasConflict, setHasConflict] = useState(false);
  const { isDirty, errors } = form.formState;
  const hasFieldErrors = Object.keys(errors).length > 0;
  const isActionErrorResolved =
    !hasFieldErrors && Object.keys(action.error?.fields ?? {}).length > 0;

  /** Returns a press handler that validates the form, then calls `onValid(values)`. */
  const createSubmitHandler = onValid => () => {
    // A server error on a path without an input would otherwise block every later save.
    form.clearErrors();
    action.clearError();
    return form.handleSubmit(onValid)();
  };

  /** A request that is repeated after a lost reply conflicts with its own first attempt. */
  async function sendRequest(api, { request, write, isStored }) {
    const requestText = JSON.stringify(request);
    try {
      await write(api);
    } catch (error) {
      if (error.code === 'offline') {
        unansweredRequestRef.current = requestText;
      }
      const isRepeatConflict =
        error.code === 'version_conflict' &&
        unansweredRequestRef.current === requestText;
      if (!isRepeatConflict || !(await isStored(api))) {
        throw error;
      }
    }
  }

  /**
   * @param {object} save
   * @param {object} save.request What the admin chose to save.
   * @param {(api: object) => Promise} save.write
   * @param {(api: object) => Promise<boolean>} save.isStored Whether the server holds `request`.
   * @param {string} save.successMessage
   */
  async function saveRecord({ successMessage, ...save }) {
    const values = form.getValues();
    const { error } = await action.run(api => sendRequest(api, save));
    if (!error) {
      showToast(successMessage);
      leave(isNew ? StackActions.replace(routeName, { id }) : undefined);
    } else if (error.code === 'version_conflict') {
      action.clearError();
      setHasConflict(true);
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      const fields = Object.entries(error.fields ?? {}).map(
        ([path, message]) => [getFormPath(path, values), message],
      );
      setFieldErrors(form, { fields: Object.fromEntries(fields) });
    }
  }

  async function deleteRecord(write) {
    const { error } = await action.run(write);
    if (!error) {
      const previousRoute = navigation.getState().routes.at(-2);
      const isOverDetail =
        previousRoute.name === routeName && previousRoute.params.id === id;
      showToast('Deleted');
      leave(StackActions.pop(isOverDetail ? 2 : 1));
    }
  }

  return {
    createSubmitHandler,
    saveRecord,
    deleteRecord,
    action,
    hasConflict,
    scrollRef,
    isUploading,
    hasUnsavedChanges: (isDirty || isUploading) && !isLeaving,
    errorText:
      (isActionErrorResolved ? null : action.errorText) ??
      (hasFieldErrors ? 'Check the marked fields.' : null),
  };
}
