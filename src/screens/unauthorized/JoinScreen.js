import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { joinOrganization } from '../../api/organizations';
import { Button, ErrorNotice, FormTextField, Notice } from '../../components';
import { useAppLinks } from '../../hooks/useAppLinks';
import { selectWasRemoved } from '../../redux/slices/sessionSlice';
import { requireText } from '../../utils/fieldRules';
import { HeroScreen } from './HeroScreen';
import { PromptLink } from './PromptLink';
import { useMembershipAction } from './useMembershipAction';

export function JoinScreen({ navigation }) {
  const wasRemoved = useSelector(selectWasRemoved);
  const { inviteCode } = useAppLinks();
  const form = useForm({ defaultValues: { inviteCode: '' } });
  const join = useMembershipAction(form, joinOrganization);

  useEffect(() => {
    if (inviteCode) {
      form.setValue('inviteCode', inviteCode);
    }
  }, [form, inviteCode]);

  return (
    <HeroScreen
      isCompact={wasRemoved}
      title="Join your crew"
      message="Enter the invite code from your admin."
    >
      {wasRemoved && (
        <Notice message="You were removed from your organization or left it, so its library is no longer on this phone. To rejoin, ask an admin for the current code." />
      )}
      <FormTextField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        rules={requireText('Enter the invite code.')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={join.submit}
      />
      <ErrorNotice message={join.errorText} />
      <Button label="Join" isLoading={join.isRunning} onPress={join.submit} />
      <Button
        variant="secondary"
        label="Set up a new organization"
        onPress={() => navigation.navigate('CreateOrganization')}
      />
      <PromptLink
        prompt="Wrong account?"
        label="Manage or sign out"
        onPress={() => navigation.navigate('Account')}
      />
    </HeroScreen>
  );
}
