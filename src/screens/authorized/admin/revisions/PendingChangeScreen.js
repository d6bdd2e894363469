import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
} from '../../../../components';
import { describePendingChange } from '../../../../components/changes/pendingChangeText';
import { RemovedItemScreen } from '../../../../components/library/RemovedItemScreen';
import { selectContentItem } from '../../../../redux/slices/librarySlice';
import { formatDate } from '../../../../utils/dates';
import { ChangeNoteCard } from '../../changes/ChangeNoteCard';
import { VersionComparison } from '../../changes/comparison/VersionComparison';
import {
  DiscardPendingButton,
  PublishPendingButton,
} from './PendingChangeActions';
import { VersionBody } from './VersionBody';
import { ViewSelector } from './ViewSelector';

const SCREEN_TITLE = 'Pending change';

function StatusNotice({ item }) {
  const { status, holdReason, baseVersion } = item.pendingChange;
  if (status !== 'held') {
    return (
      <Notice
        tone="accent"
        icon={CalendarClock}
        message={`${describePendingChange(item.pendingChange)}. Crews don’t see it yet.`}
      />
    );
  }
  return (
    <Notice
      message={
        holdReason === 'referenceMissing'
          ? 'On hold. A dose or file that this change uses was removed or replaced. Edit the change to fix that.'
          : `On hold. This change was written for version ${baseVersion}, and the item is now at version ${item.version}. Check that it undoes no correction.`
      }
    />
  );
}

/** Route params: `{id}` of the item. */
export function PendingChangeScreen({ route, navigation }) {
  const { id } = route.params;
  const item = useSelector(state => selectContentItem(state, id));
  const [view, setView] = useState('changes');
  if (!item) {
    return <RemovedItemScreen title={SCREEN_TITLE} />;
  }
  if (!item.pendingChange) {
    return (
      <Screen title={SCREEN_TITLE} subtitle={item.title}>
        <EmptyState
          icon={CalendarCheck}
          title="Nothing pending"
          message="This change was published or discarded."
          actionLabel="See history"
          onAction={() => navigation.replace('Revisions', { id })}
        />
      </Screen>
    );
  }

  const { snapshot, status, publication, authorName, savedAt } =
    item.pendingChange;
  const openEditor = () =>
    navigation.navigate('ContentEditor', { id, editsPendingChange: true });
  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={item.title}
      actions={
        <>
          <IconButton icon={Pencil} label="Edit change" onPress={openEditor} />
          <DiscardPendingButton item={item} />
        </>
      }
      headerContent={<ViewSelector value={view} onChange={setView} />}
      footer={
        status === 'held' ? (
          <Button label="Review in the editor" onPress={openEditor} />
        ) : (
          <PublishPendingButton item={item} />
        )
      }
    >
      <StatusNotice item={item} />
      <ChangeNoteCard
        caption={`${authorName} · Saved ${formatDate(savedAt)}`}
        note={publication.changeNote}
      />
      {view === 'changes' ? (
        <VersionComparison
          previous={item}
          next={snapshot}
          previousLabel={item.status === 'published' ? 'Live' : 'Draft'}
          nextLabel="Pending"
          isPending
        />
      ) : (
        <VersionBody snapshot={snapshot} />
      )}
    </Screen>
  );
}
