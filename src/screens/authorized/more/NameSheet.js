import { useForm } from 'react-hook-form';
import { updateAccount } from '../../../api/account';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  showToast,
} from '../../../components';
import { DisplayNameField } from '../../../components/account/accountFields';
import { useFormAction } from '../../../hooks/useAction';
import { useAdminWrite } from '../../../hooks/useAdminWrite';

export function NameSheet({ account, onClose }) {
  const runWrite = useAdminWrite();
  const form = useForm({ defaultValues: { displayName: account.displayName } });
  const save = useFormAction(form, async values => {
    await runWrite(api => updateAccount(api, values));
    onClose();
    showToast('Name saved');
  });

  return (
    <BottomSheet isVisible title="Your name" onClose={onClose}>
      <DisplayNameField
        autoFocus
        control={form.control}
        hint="Your admins see it in the roster."
        onSubmitEditing={save.submit}
      />
      <ErrorNotice message={save.errorText} />
      <Button
        label="Save name"
        isLoading={save.isRunning}
        onPress={save.submit}
      />
    </BottomSheet>
  );
}
