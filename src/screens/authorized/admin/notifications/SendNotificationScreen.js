import Send from 'lucide-react-native/icons/send';
import { useMemo, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { sendNotification } from '../../../../api/notifications';
import {
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  Notice,
  Screen,
  SelectField,
  showToast,
  UnsavedChangesGuard,
} from '../../../../components';
import { getNextFieldProps } from '../../../../components/account/accountFields';
import { useFormAction } from '../../../../hooks/useAction';
import { useAdminWrite } from '../../../../hooks/useAdminWrite';
import { useLeaveAfterSave } from '../../../../hooks/useLeaveAfterSave';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { selectOrganization } from '../../../../redux/slices/sessionSlice';
import { requireText } from '../../../../utils/fieldRules';
import { createItemOptions } from '../itemOptions';

const NO_ITEM_OPTION = { value: null, label: 'No item' };

function TargetField({ control }) {
  const items = useSelector(selectContentItems);
  const options = useMemo(
    () => [NO_ITEM_OPTION, ...createItemOptions(items)],
    [items],
  );
  const { field, fieldState } = useController({
    control,
    name: 'targetItemId',
  });
  return (
    <SelectField
      label="Item to open"
      hint="Optional. A tap on the notification opens it."
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function SendNotificationScreen({ route }) {
  const runWrite = useAdminWrite();
  const organization = useSelector(selectOrganization);
  const { isLeaving, leave } = useLeaveAfterSave();
  const form = useForm({
    defaultValues: {
      title: '',
      body: '',
      targetItemId: route.params?.targetItemId ?? null,
    },
  });
  const { isDirty } = form.formState;
  // Sending the same text again, after a lost reply, must not notify twice.
  const idByText = useRef({}).current;
  const send = useFormAction(form, async notification => {
    const text = JSON.stringify(notification);
    idByText[text] ??= createUuid();
    await runWrite(api =>
      sendNotification(api, { ...notification, id: idByText[text] }),
    );
    showToast('Notification sent');
    leave();
  });

  return (
    <Screen
      title="Send a notification"
      subtitle={`To everyone in ${organization?.name}`}
      footer={
        <>
          <ErrorNotice message={send.errorText} />
          <Button
            icon={Send}
            label="Send"
            isLoading={send.isRunning || isLeaving}
            onPress={send.submit}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          rules={requireText('Enter a title.')}
          {...getNextFieldProps(form, 'body')}
        />
        <FormTextField
          multiline
          control={form.control}
          name="body"
          label="Message"
          hint="It can show on a locked phone. Leave out patient details."
        />
        <TargetField control={form.control} />
      </Card>
      <Notice message="Not for dispatch. A phone with the app closed or no signal may show this much later." />
      <UnsavedChangesGuard hasChanges={isDirty && !isLeaving} />
    </Screen>
  );
}
