import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { deleteAccount, leaveOrganization } from '../../../api/account';
import {
  ConfirmSheet,
  Notice,
  showToast,
  TextField,
} from '../../../components';
import { ACCOUNT_TEXT_BY_CODE } from '../../../components/account/errorTexts';
import { useAction } from '../../../hooks/useAction';
import { useApi } from '../../../hooks/useApi';
import { completeLeave, signOut } from '../../../redux/sessionThunks';
import { selectOrganization } from '../../../redux/slices/sessionSlice';

const CONFIRMATION_WORD = 'DELETE';

/**
 * Confirms `exit({deletesOrganization})`. When the server says that the user is
 * the only member, it asks again, for a typed word, so a double tap deletes nothing.
 */
function ExitSheet({ exit, confirmLabel, ...sheetProps }) {
  const organization = useSelector(selectOrganization);
  const [isOnlyMember, setIsOnlyMember] = useState(false);
  const [typedWord, setTypedWord] = useState('');
  const [typedWordError, setTypedWordError] = useState(null);

  const action = useAction(async () => {
    if (isOnlyMember && typedWord.trim().toUpperCase() !== CONFIRMATION_WORD) {
      setTypedWordError(`Type ${CONFIRMATION_WORD} to continue.`);
      return;
    }
    try {
      await exit({ deletesOrganization: isOnlyMember });
    } catch (error) {
      if (error.code !== 'only_member') {
        throw error;
      }
      setIsOnlyMember(true);
    }
  }, ACCOUNT_TEXT_BY_CODE);

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      confirmLabel={isOnlyMember ? 'Delete everything' : confirmLabel}
      isLoading={action.isRunning}
      errorText={action.errorText}
      onConfirm={() => action.run()}
    >
      {isOnlyMember && (
        <>
          <Notice
            role="alert"
            tone="danger"
            message={`You are the only member, so ${organization?.name ?? 'your organization'} is deleted too, with all of its content, PDFs and hospitals.`}
          />
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedWord}
            error={typedWordError}
            onChangeText={text => {
              setTypedWord(text);
              setTypedWordError(null);
            }}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </ConfirmSheet>
  );
}

export function LeaveSheet({ isVisible, onClose }) {
  const api = useApi();
  const dispatch = useDispatch();
  return (
    <ExitSheet
      {...{ isVisible, onClose }}
      title="Leave this organization?"
      message="Its library and door codes are removed from all of your devices. You’ll need an invite code to come back."
      confirmLabel="Leave"
      exit={async options => {
        await leaveOrganization(api, options);
        await dispatch(completeLeave());
      }}
    />
  );
}

export function DeleteAccountSheet({ isVisible, onClose }) {
  const api = useApi();
  const dispatch = useDispatch();
  return (
    <ExitSheet
      {...{ isVisible, onClose }}
      title="Delete your account?"
      message="Your name, e-mail address and pins are deleted for good, and you lose access to your organization’s library."
      confirmLabel="Delete my account"
      exit={async options => {
        await deleteAccount(api, options);
        await dispatch(signOut());
        showToast('Account deleted');
      }}
    />
  );
}
