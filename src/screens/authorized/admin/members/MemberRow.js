import UserRound from 'lucide-react-native/icons/user-round';
import { useSelector } from 'react-redux';
import { Badge, ListRow } from '../../../../components';
import { selectMember } from '../../../../redux/slices/sessionSlice';
import { formatTimeAgo } from '../../../../utils/dates';

export function MemberRow({ member, onPress }) {
  const isSelf = useSelector(selectMember)?.id === member.id;
  const syncText = member.lastSyncedAt
    ? `Synced ${formatTimeAgo(member.lastSyncedAt)}`
    : 'Never synced';
  return (
    <ListRow
      icon={UserRound}
      tone={member.lastSyncedAt ? 'accent' : 'neutral'}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={`${member.email}\n${syncText}`}
      trailing={
        member.role === 'admin' ? (
          <Badge tone="accent" label="Admin" />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
