import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../../components';
import { selectMember } from '../../../../redux/slices/sessionSlice';
import { formatTimeAgo } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';

export function MemberRow({ member, onPress }) {
  const isSelf = useSelector(selectMember)?.id === member.id;
  const isAdmin = member.role === 'admin';
  const details = joinDetails(
    isAdmin ? 'Admin' : 'Member',
    member.lastSyncedAt
      ? `Synced ${formatTimeAgo(member.lastSyncedAt)}`
      : 'Never synced',
  );
  return (
    <ListRow
      icon={isAdmin ? Shield : UserRound}
      tone={isAdmin ? 'accent' : 'neutral'}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={`${member.email}\n${details}`}
      onPress={onPress}
    />
  );
}
