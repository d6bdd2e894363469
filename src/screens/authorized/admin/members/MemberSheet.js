import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { changeMemberRole, removeMember } from '../../../../api/members';
import {
  BottomSheet,
  Button,
  ConfirmSheet,
  showToast,
} from '../../../../components';
import { ACCOUNT_TEXT_BY_CODE } from '../../../../components/account/errorTexts';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { selectMember } from '../../../../redux/slices/sessionSlice';
import { MemberRow } from './MemberRow';

const TEXT_BY_CODE = {
  ...ACCOUNT_TEXT_BY_CODE,
  not_found: 'This person is no longer a member.',
};

function buildActions({ id, displayName, role }, isSelf) {
  const promotion = {
    icon: Shield,
    label: 'Make admin',
    title: `Make ${displayName} an admin?`,
    message:
      'Admins can change and publish every dose and protocol, send notifications and manage members.',
    confirmLabel: 'Yes, make admin',
    successText: `${displayName} is now an admin`,
    write: api => changeMemberRole(api, id, 'admin'),
  };
  const demotion = {
    icon: ShieldOff,
    label: 'Remove admin role',
    title: isSelf ? 'Give up your admin role?' : `Demote ${displayName}?`,
    message: isSelf
      ? 'You lose the admin tools and drafts. Only another admin can give them back.'
      : 'They keep the published library, and lose the admin tools and drafts.',
    confirmLabel: 'Yes, remove the role',
    successText: `${displayName} is no longer an admin`,
    write: api => changeMemberRole(api, id, 'member'),
  };
  const removal = {
    icon: UserMinus,
    isDestructive: true,
    label: 'Remove from organization',
    title: `Remove ${displayName}?`,
    message:
      'The library and door codes are erased from their phone the next time it connects. The invite code changes, so earlier invitations stop working.',
    confirmLabel: 'Remove member',
    successText: `${displayName} was removed`,
    write: api => removeMember(api, id),
  };
  const roleChange = role === 'admin' ? demotion : promotion;
  return isSelf ? [roleChange] : [roleChange, removal];
}

export function MemberSheet({ member, onClose }) {
  const isSelf = useSelector(selectMember)?.id === member.id;
  const adminAction = useAdminAction(TEXT_BY_CODE);
  const [pendingAction, setPendingAction] = useState(null);

  const confirmAction = async () => {
    const { error } = await adminAction.run(pendingAction.write);
    if (!error) {
      onClose();
      showToast(pendingAction.successText);
    }
  };

  if (pendingAction) {
    return (
      <ConfirmSheet
        isVisible
        title={pendingAction.title}
        message={pendingAction.message}
        confirmLabel={pendingAction.confirmLabel}
        isDestructive={pendingAction.isDestructive}
        isLoading={adminAction.isRunning}
        errorText={adminAction.errorText}
        onConfirm={confirmAction}
        onClose={() => setPendingAction(null)}
      />
    );
  }
  return (
    <BottomSheet isVisible title="Member" onClose={onClose}>
      <MemberRow member={member} />
      {buildActions(member, isSelf).map(action => (
        <Button
          key={action.label}
          variant={action.isDestructive ? 'dangerOutline' : 'secondary'}
          icon={action.icon}
          label={action.label}
          onPress={() => {
            adminAction.clearError();
            setPendingAction(action);
          }}
        />
      ))}
    </BottomSheet>
  );
}
