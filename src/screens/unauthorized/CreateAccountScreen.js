import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { registerAccount } from '../../api/auth';
import { Button, ErrorNotice } from '../../components';
import {
  DisplayNameField,
  EmailField,
  getNextFieldProps,
  PasswordField,
} from '../../components/account/accountFields';
import { useFormAction } from '../../hooks/useAction';
import { useApi } from '../../hooks/useApi';
import { completeSignIn } from '../../redux/sessionThunks';
import { HeroScreen } from './HeroScreen';
import { PromptLink } from './PromptLink';

export function CreateAccountScreen({ navigation, route }) {
  const api = useApi();
  const dispatch = useDispatch();
  const form = useForm({
    defaultValues: {
      displayName: '',
      email: route.params?.email ?? '',
      password: '',
    },
  });
  const create = useFormAction(form, async registration => {
    const tokens = await registerAccount(api, registration);
    await dispatch(completeSignIn(tokens));
  });

  return (
    <HeroScreen
      isCompact
      hasBackButton
      title="Create an account"
      message="Next, you’ll join your agency or set one up."
    >
      <DisplayNameField
        control={form.control}
        {...getNextFieldProps(form, 'email')}
      />
      <EmailField
        control={form.control}
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField
        isNew
        control={form.control}
        onSubmitEditing={create.submit}
      />
      <ErrorNotice message={create.errorText} />
      <Button
        label="Create account"
        isLoading={create.isRunning}
        onPress={create.submit}
      />
      <PromptLink
        prompt="Have an account?"
        label="Sign in"
        onPress={() => navigation.goBack()}
      />
    </HeroScreen>
  );
}
