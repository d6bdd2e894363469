import Send from 'lucide-react-native/icons/send';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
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
import { getContentType, MODE_LABELS } from '../../../../utils/contentTypes';
import { requireText } from '../../../../utils/fieldRules';
import { sortNaturally } from '../../../../utils/naturalSort';
import { joinDetails } from '../../../../utils/text';

function buildTargetOptions(items) {
  const itemOptions = sortNaturally(items, item => item.title).map(item => ({
    value: item.id,
    label: item.title,
    icon: getContentType(item).icon,
    description: joinDetails(
      getContentType(item).label,
      MODE_LABELS[item.mode],
      item.status === 'draft' && 'Draft',
    ),
  }));
  return [{ value: null, label: 'No item' }, ...itemOptions];
}

function TargetField({ control }) {
  const items = useSelector(selectContentItems);
  const options = useMemo(() => buildTargetOptions(items), [items]);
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
  const send = useFormAction(form, async notification => {
    await runWrite(api => sendNotification(api, notification));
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
