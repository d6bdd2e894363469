import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { fetchAccount } from '../../../api/account';
import { getErrorText } from '../../../api/errors';
import {
  Button,
  ErrorNotice,
  ListRow,
  LoadingCards,
  RowGroup,
  Screen,
} from '../../../components';
import { SignOutSheet } from '../../../components/account/SignOutSheet';
import { useServerData } from '../../../hooks/useServerData';
import { selectOrganization } from '../../../redux/slices/sessionSlice';
import { NameSheet } from './NameSheet';
import { DeleteAccountSheet, LeaveSheet } from './exitSheets';
import { PasswordSheet } from './PasswordSheet';

const SHEETS = {
  name: NameSheet,
  password: PasswordSheet,
  leave: LeaveSheet,
  signOut: SignOutSheet,
  delete: DeleteAccountSheet,
};

/** Also reachable from Join, where there is no organization. */
export function AccountScreen() {
  const organization = useSelector(selectOrganization);
  const { data: account, error, reload } = useServerData(fetchAccount);
  const [sheetName, setSheetName] = useState(null);
  const Sheet = SHEETS[sheetName];

  const closeSheet = () => {
    setSheetName(null);
    reload();
  };

  return (
    <Screen title="Account">
      {!account && !error && <LoadingCards count={2} />}
      {!account && error && (
        <ErrorNotice message={getErrorText(error)}>
          <Button
            isCompact
            variant="dangerOutline"
            label="Try again"
            onPress={reload}
          />
        </ErrorNotice>
      )}
      {account && (
        <RowGroup label="Profile">
          <ListRow
            icon={UserRound}
            title="Name"
            subtitle={account.displayName}
            onPress={() => setSheetName('name')}
          />
          <ListRow icon={Mail} title="E-mail" subtitle={account.email} />
          <ListRow
            icon={KeyRound}
            title={account.hasPassword ? 'Change password' : 'Set a password'}
            subtitle={account.hasPassword ? null : 'You sign in by e-mail link'}
            onPress={() => setSheetName('password')}
          />
        </RowGroup>
      )}
      <RowGroup label="Access">
        <ListRow
          icon={LogOut}
          title="Sign out"
          onPress={() => setSheetName('signOut')}
        />
        {organization && (
          <ListRow
            icon={DoorOpen}
            tone="danger"
            title="Leave organization"
            subtitle={organization.name}
            onPress={() => setSheetName('leave')}
          />
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete account"
          onPress={() => setSheetName('delete')}
        />
      </RowGroup>
      {Sheet && <Sheet isVisible account={account} onClose={closeSheet} />}
    </Screen>
  );
}
