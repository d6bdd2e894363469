import { useState } from 'react';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  Notice,
  ProgressBar,
  showToast,
  TextField,
  ThemedText,
} from '../../../../components';
import { ACCOUNT_TEXT_BY_CODE } from '../../../../components/account/errorTexts';
import { useAction } from '../../../../hooks/useAction';
import { useApi } from '../../../../hooks/useApi';
import { formatCount } from '../../../../utils/text';
import {
  MAX_INVITATION_COUNT,
  parseAddressList,
  sendInvitations,
} from './invitations';

const NO_OUTCOME = { sentCount: 0, refusals: [] };

const formatSentText = count => `${formatCount(count, 'invitation')} sent`;

function getListError(addressCount) {
  if (addressCount === 0) {
    return 'Enter at least one e-mail address.';
  }
  return addressCount > MAX_INVITATION_COUNT
    ? `Invite at most ${MAX_INVITATION_COUNT} people at a time.`
    : null;
}

/** Stays mounted while closed, so that the typed list and a run in progress survive. */
export function InviteSheet({ isVisible, onClose }) {
  const api = useApi();
  const [text, setText] = useState('');
  const [listError, setListError] = useState(null);
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  const addresses = parseAddressList(text);

  const invite = useAction(async () => {
    setOutcome(NO_OUTCOME);
    setListError(getListError(addresses.length));
    if (getListError(addresses.length)) {
      return;
    }
    const { sentCount, refusals, unsentAddresses, error } =
      await sendInvitations(api, addresses, setProgress);
    const remainingAddresses = [
      ...refusals.map(({ address }) => address),
      ...unsentAddresses,
    ];
    setText(remainingAddresses.join('\n'));
    if (remainingAddresses.length === 0) {
      onClose();
      showToast(formatSentText(sentCount));
      return;
    }
    setOutcome({ sentCount, refusals });
    if (error) {
      throw error;
    }
  }, ACCOUNT_TEXT_BY_CODE);

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Invite by e-mail"
      onClose={onClose}
      footer={
        <>
          {invite.isRunning && (
            <ProgressBar label="Sending invitations" fraction={progress} />
          )}
          <ErrorNotice message={invite.errorText} />
          <Button
            label={
              addresses.length > 1
                ? `Send ${addresses.length} invitations`
                : 'Send invitation'
            }
            isLoading={invite.isRunning}
            onPress={() => invite.run()}
          />
        </>
      }
    >
      {outcome.sentCount > 0 && (
        <Notice
          tone="success"
          message={`${formatSentText(outcome.sentCount)}. The addresses below were not invited.`}
        />
      )}
      <TextField
        multiline
        label="E-mail addresses"
        hint="Type one, or paste a list. Each person gets the invite code."
        value={text}
        error={listError}
        readOnly={invite.isRunning}
        onChangeText={nextText => {
          setText(nextText);
          setListError(null);
        }}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {outcome.refusals.map(({ address, reason }) => (
        <ThemedText
          key={address}
          role="alert"
          variant="secondary"
          color="danger"
        >
          {address}: {reason}
        </ThemedText>
      ))}
    </BottomSheet>
  );
}
