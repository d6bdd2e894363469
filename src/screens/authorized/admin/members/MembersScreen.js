import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { fetchMembers } from '../../../../api/members';
import {
  Button,
  EmptyState,
  GroupLabel,
  RowList,
  Screen,
  SearchField,
  LoadingState,
} from '../../../../components';
import { useServerData } from '../../../../hooks/useServerData';
import { useSyncRefresh } from '../../../../hooks/useSyncRefresh';
import { selectOrganization } from '../../../../redux/slices/sessionSlice';
import { formatCount } from '../../../../utils/text';
import { InviteCodeCard } from './InviteCodeCard';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

const MAX_UNSEARCHED_MEMBERS = 8;

function filterMembers(members, query) {
  const lowercaseQuery = query.trim().toLowerCase();
  return members.filter(({ displayName, email }) =>
    `${displayName} ${email}`.toLowerCase().includes(lowercaseQuery),
  );
}

function RosterPlaceholder({ data: members, ...loadState }) {
  if (members) {
    return (
      <EmptyState
        icon={SearchX}
        title="No match"
        message="Try another name or e-mail address."
      />
    );
  }
  return <LoadingState errorTitle="Can’t load the roster" {...loadState} />;
}

export function MembersScreen() {
  const organization = useSelector(selectOrganization);
  const roster = useServerData(fetchMembers);
  const refresh = useSyncRefresh();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  const members = roster.data ?? [];
  const selectedMember = members.find(({ id }) => id === selectedId);

  const header = organization && !query && (
    <>
      <InviteCodeCard organization={organization} />
      <GroupLabel>Roster</GroupLabel>
    </>
  );

  return (
    <Screen
      title="Members"
      subtitle={roster.data && formatCount(members.length, 'member')}
      isScrollable={false}
      headerContent={
        (members.length > MAX_UNSEARCHED_MEMBERS || query !== '') && (
          <SearchField
            label="Search members"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <Button
          icon={UserPlus}
          label="Invite by e-mail"
          onPress={() => setIsInviteVisible(true)}
        />
      }
    >
      <RowList
        header={header}
        items={filterMembers(members, query)}
        renderRow={member => (
          <MemberRow member={member} onPress={() => setSelectedId(member.id)} />
        )}
        empty={<RosterPlaceholder {...roster} />}
        {...refresh}
      />
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedId(null)}
        />
      )}
      <InviteSheet
        isVisible={isInviteVisible}
        onClose={() => setIsInviteVisible(false)}
      />
    </Screen>
  );
}
