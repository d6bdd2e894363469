import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { requestMagicLink, signInWithPassword } from '../../api/auth';
import { Button, ErrorNotice, Notice } from '../../components';
import {
  EmailField,
  getNextFieldProps,
  PasswordField,
} from '../../components/account/accountFields';
import { ACCOUNT_TEXT_BY_CODE } from '../../components/account/errorTexts';
import { useAction, useFormAction } from '../../hooks/useAction';
import { useApi } from '../../hooks/useApi';
import { useAppLinks } from '../../hooks/useAppLinks';
import { completeSignIn } from '../../redux/sessionThunks';
import { setFieldErrors } from '../../utils/formErrors';
import { HeroScreen } from './HeroScreen';
import { PromptLink } from './PromptLink';

export function SignInScreen({ navigation }) {
  const api = useApi();
  const dispatch = useDispatch();
  const { inviteCode, setIsPasswordResetRequested } = useAppLinks();
  const form = useForm({ defaultValues: { email: '', password: '' } });

  const signIn = useFormAction(
    form,
    async credentials => {
      sendLink.clearError();
      const tokens = await signInWithPassword(api, credentials);
      await dispatch(completeSignIn(tokens));
    },
    ACCOUNT_TEXT_BY_CODE,
  );

  const sendLink = useAction(async ({ isPasswordReset }) => {
    signIn.clearError();
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = form.getValues('email').trim();
    try {
      await requestMagicLink(api, email);
    } catch (error) {
      if (!error.fields?.email) {
        throw error;
      }
      setFieldErrors(form, error);
      return;
    }
    setIsPasswordResetRequested(isPasswordReset);
    navigation.navigate('LinkSent', { email });
  }, ACCOUNT_TEXT_BY_CODE);

  return (
    <HeroScreen title="Sign in">
      {inviteCode ? (
        <Notice
          tone="accent"
          message="Sign in or create an account to accept your invitation."
        />
      ) : null}
      <EmailField
        control={form.control}
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField control={form.control} onSubmitEditing={signIn.submit} />
      <ErrorNotice message={signIn.errorText ?? sendLink.errorText} />
      <Button
        label="Sign in"
        isLoading={signIn.isRunning}
        onPress={signIn.submit}
      />
      <Button
        variant="secondary"
        label="E-mail me a sign-in link"
        isLoading={sendLink.isRunning}
        onPress={() => sendLink.run({ isPasswordReset: false })}
      />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() =>
          navigation.navigate('CreateAccount', {
            email: form.getValues('email'),
          })
        }
      />
      <PromptLink
        prompt="Forgot your password?"
        label="Reset it"
        onPress={() => sendLink.run({ isPasswordReset: true })}
      />
    </HeroScreen>
  );
}
