import { useSelector } from 'react-redux';
import { updateOrganization } from '../../../api/organizations';
import {
  Button,
  ErrorNotice,
  Screen,
  showToast,
  UnsavedChangesGuard,
} from '../../../components';
import { useFormAction } from '../../../hooks/useAction';
import { useAdminWrite } from '../../../hooks/useAdminWrite';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { selectOrganization } from '../../../redux/slices/sessionSlice';

/**
 * The frame of a `form` that edits the organization. Save sends
 * `buildChanges(values)`, then leaves. Other props go to Screen.
 */
export function SettingsScreen({
  form,
  buildChanges,
  successMessage,
  children,
  ...screenProps
}) {
  const id = useSelector(state => selectOrganization(state)?.id);
  const runWrite = useAdminWrite();
  const { isLeaving, leave } = useLeaveAfterSave();
  const { isDirty } = form.formState;
  const save = useFormAction(form, async values => {
    await runWrite(api =>
      updateOrganization(api, { id, ...buildChanges(values) }),
    );
    showToast(successMessage);
    leave();
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <ErrorNotice message={save.errorText} />
          <Button
            label="Save"
            disabled={!isDirty}
            isLoading={save.isRunning}
            onPress={save.submit}
          />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard hasChanges={isDirty && !isLeaving} />
    </Screen>
  );
}
