import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchAccount } from '../../api/account';
import { verifyMagicLink } from '../../api/auth';
import { useAction } from '../../hooks/useAction';
import { useApi } from '../../hooks/useApi';
import { completeSignIn } from '../../redux/sessionThunks';
import { selectSessionStatus } from '../../redux/slices/sessionSlice';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { BottomSheet } from '../modals/BottomSheet';
import { ThemedText } from '../ThemedText';
import { ACCOUNT_TEXT_BY_CODE } from './errorTexts';
import { NewPasswordForm } from './NewPasswordForm';

/**
 * Signs in with the `token` of a magic link, then offers a new password when
 * one was asked for or the account has none.
 */
export function SignInLinkSheet({ token, isPasswordResetRequested, onClose }) {
  const api = useApi();
  const dispatch = useDispatch();
  const sessionStatus = useSelector(selectSessionStatus);
  // Another account's link would wipe the open library, so it needs a tap.
  const [needsConfirmation] = useState(sessionStatus === 'ready');
  const [account, setAccount] = useState(null);
  // The link works once, so a retry after a later step reuses its tokens.
  const tokensRef = useRef(null);

  const signIn = useAction(async () => {
    tokensRef.current ??= await verifyMagicLink(api, token);
    await dispatch(completeSignIn(tokensRef.current));
    const signedInAccount = await fetchAccount(api);
    if (isPasswordResetRequested || !signedInAccount.hasPassword) {
      setAccount(signedInAccount);
    } else {
      onClose();
    }
  }, ACCOUNT_TEXT_BY_CODE);

  const startSignIn = useEffectEvent(() => signIn.run());
  useEffect(() => {
    if (!needsConfirmation) {
      startSignIn();
    }
  }, [needsConfirmation]);

  if (account) {
    return (
      <BottomSheet isVisible title="Choose a new password" onClose={onClose}>
        <ThemedText>
          You are signed in as {account.email}.
          {account.hasPassword
            ? ''
            : ' To protect your account, its earlier password no longer works.'}
        </ThemedText>
        <NewPasswordForm onSaved={onClose} />
        <Button variant="text" label="Not now" onPress={onClose} />
      </BottomSheet>
    );
  }

  const isLinkRefused = signIn.error?.code?.startsWith('magic_link_');
  return (
    <BottomSheet isVisible title="Sign in with a link" onClose={onClose}>
      <ErrorNotice message={signIn.errorText} />
      {needsConfirmation && !signIn.error && (
        <ThemedText>
          Continue only if you asked for this link. A link for another account
          signs you out and removes the library from this phone.
        </ThemedText>
      )}
      {isLinkRefused ? (
        <>
          <ThemedText>Ask for a new link, and open it right away.</ThemedText>
          <Button label="OK" onPress={onClose} />
        </>
      ) : (
        <Button
          label={getActionLabel(signIn)}
          isLoading={signIn.isRunning}
          onPress={() => signIn.run()}
        />
      )}
    </BottomSheet>
  );
}

function getActionLabel({ isRunning, error }) {
  if (isRunning) {
    return 'Signing in';
  }
  return error ? 'Try again' : 'Continue';
}
