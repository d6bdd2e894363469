import { requestMagicLink } from '../../api/auth';
import { ErrorNotice, showToast } from '../../components';
import { ACCOUNT_TEXT_BY_CODE } from '../../components/account/errorTexts';
import { PasteLinkForm } from '../../components/account/PasteLinkForm';
import { useAction } from '../../hooks/useAction';
import { useApi } from '../../hooks/useApi';
import { useAppLinks } from '../../hooks/useAppLinks';
import { HeroScreen } from './HeroScreen';
import { PromptLink } from './PromptLink';

export function LinkSentScreen({ route }) {
  const { email } = route.params;
  const api = useApi();
  const { openLink } = useAppLinks();
  const resend = useAction(async () => {
    await requestMagicLink(api, email);
    showToast('New link sent');
  }, ACCOUNT_TEXT_BY_CODE);

  return (
    <HeroScreen
      hasBackButton
      title="Check your e-mail"
      message={`If ${email} has an account, a sign-in link is on its way. Open it on this phone within 10 minutes.`}
    >
      <PasteLinkForm onLink={openLink} />
      <ErrorNotice message={resend.errorText} />
      <PromptLink
        prompt="Nothing yet?"
        label="Send a new link"
        isLoading={resend.isRunning}
        onPress={() => resend.run()}
      />
    </HeroScreen>
  );
}
