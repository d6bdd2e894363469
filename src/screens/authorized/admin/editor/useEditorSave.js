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
 * @param {{routeName: string, id: string, isNew: boolean}} record `routeName` is its detail screen.
 */
export function useEditorSave(form, { routeName, id, isNew }) {
  const navigation = useNavigation();
  const action = useAdminAction();
  const { isLeaving, leave } = useLeaveAfterSave();
  const scrollRef = useRef(null);
  const [hasConflict, setHasConflict] = useState(false);
  const { isDirty, errors } = form.formState;

  /** Returns a press handler that validates the form, then calls `onValid(values)`. */
  const createSubmitHandler = onValid => () => {
    // A server error on a path without an input would otherwise block every later save.
    form.clearErrors();
    action.clearError();
    return form.handleSubmit(onValid)();
  };

  /** Resolves to the ApiError, or to undefined once the editor is closing. */
  async function saveRecord(write, successMessage) {
    const { error } = await action.run(write);
    if (!error) {
      showToast(successMessage);
      leave(isNew ? StackActions.replace(routeName, { id }) : undefined);
    } else if (error.code === 'version_conflict') {
      action.clearError();
      setHasConflict(true);
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      setFieldErrors(form, error);
    }
    return error;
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
    hasUnsavedChanges: isDirty && !isLeaving,
    errorText:
      action.errorText ??
      (Object.keys(errors).length > 0 ? 'Check the marked fields.' : null),
  };
}
