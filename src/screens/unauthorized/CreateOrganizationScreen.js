import { useForm } from 'react-hook-form';
import { createOrganization } from '../../api/organizations';
import { Button, ErrorNotice, FormTextField } from '../../components';
import { requireText } from '../../utils/fieldRules';
import { HeroScreen } from './HeroScreen';
import { useMembershipAction } from './useMembershipAction';

export function CreateOrganizationScreen() {
  const form = useForm({ defaultValues: { name: '' } });
  const create = useMembershipAction(form, createOrganization);

  return (
    <HeroScreen
      hasBackButton
      title="New organization"
      message="You’ll be its admin: add your protocols, then invite your crew."
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Organization name"
        placeholder="Cedar County Fire Rescue"
        rules={requireText('Enter your agency’s name.')}
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={create.submit}
      />
      <ErrorNotice message={create.errorText} />
      <Button
        label="Create organization"
        isLoading={create.isRunning}
        onPress={create.submit}
      />
    </HeroScreen>
  );
}
