import { useNavigation } from '@react-navigation/native';
import { requestMagicLink } from '../../../api/auth';
import { BottomSheet, Button, ErrorNotice } from '../../../components';
import { ACCOUNT_TEXT_BY_CODE } from '../../../components/account/errorTexts';
import { NewPasswordForm } from '../../../components/account/NewPasswordForm';
import { useAction } from '../../../hooks/useAction';
import { useApi } from '../../../hooks/useApi';
import { useAppLinks } from '../../../hooks/useAppLinks';

export function PasswordSheet({ account, onClose }) {
  const api = useApi();
  const navigation = useNavigation();
  const { setIsPasswordResetRequested } = useAppLinks();
  const sendLink = useAction(async () => {
    await requestMagicLink(api, account.email);
    setIsPasswordResetRequested(true);
    onClose();
    navigation.navigate('LinkSent', { email: account.email });
  }, ACCOUNT_TEXT_BY_CODE);

  return (
    <BottomSheet
      isVisible
      title={account.hasPassword ? 'Change password' : 'Set a password'}
      onClose={onClose}
    >
      <NewPasswordForm
        requiresCurrentPassword={account.requiresCurrentPassword}
        onSaved={onClose}
      />
      <ErrorNotice message={sendLink.errorText} />
      {account.requiresCurrentPassword && (
        <Button
          variant="text"
          label="Forgot it? E-mail me a link"
          isLoading={sendLink.isRunning}
          onPress={() => sendLink.run()}
        />
      )}
    </BottomSheet>
  );
}
