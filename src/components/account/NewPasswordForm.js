import { useForm } from 'react-hook-form';
import { changePassword } from '../../api/account';
import { useFormAction } from '../../hooks/useAction';
import { useApi } from '../../hooks/useApi';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { ThemedText } from '../ThemedText';
import { showToast } from '../ToastHost';
import { getNextFieldProps, PasswordField } from './accountFields';

const TEXT_BY_CODE = {
  password_incorrect: 'Too much time has passed. Get a new sign-in link.',
};

/** The body of a sheet that replaces the password. */
export function NewPasswordForm({ requiresCurrentPassword, onSaved }) {
  const api = useApi();
  const form = useForm({
    defaultValues: {
      ...(requiresCurrentPassword && { currentPassword: '' }),
      newPassword: '',
    },
  });
  const save = useFormAction(
    form,
    async passwords => {
      await changePassword(api, passwords);
      onSaved();
      showToast('Password saved');
    },
    TEXT_BY_CODE,
  );

  return (
    <>
      {requiresCurrentPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          {...getNextFieldProps(form, 'newPassword')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={save.submit}
      />
      <ThemedText variant="secondary" color="textMuted">
        Your other phones and tablets will be signed out.
      </ThemedText>
      <ErrorNotice message={save.errorText} />
      <Button
        label="Save password"
        isLoading={save.isRunning}
        onPress={save.submit}
      />
    </>
  );
}
