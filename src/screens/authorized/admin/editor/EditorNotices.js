import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Button, Notice } from '../../../../components';
import { formatDateAndTime } from '../../../../utils/dates';

function formatChangeNoun({ status, effectiveAt }) {
  if (status === 'held') {
    return 'a held change, written before the live version last changed';
  }
  return effectiveAt
    ? `a change scheduled for ${formatDateAndTime(effectiveAt)}`
    : 'a pending change';
}

/** Says which of an item's two versions the form holds, and offers the other. */
export function PendingChangeNotice({
  item,
  editsPendingChange,
  canSwitch,
  onSwitch,
}) {
  const changeText = formatChangeNoun(item.pendingChange);
  const isLive = item.status === 'published';
  const currentText = isLive ? 'the live version' : 'the draft';
  const crewText = isLive
    ? `Crews see version ${item.version}.`
    : 'This item is not published.';
  return (
    <Notice
      icon={CalendarClock}
      message={
        editsPendingChange
          ? `You are editing ${changeText}. ${crewText}`
          : `You are editing ${currentText}. This item also has ${changeText}. ${isLive ? 'Publishing now holds that change; saving for later replaces it.' : 'Saving holds that change.'}`
      }
    >
      {canSwitch && (
        <Button
          variant="secondary"
          isCompact
          label={editsPendingChange ? `Edit ${currentText}` : 'Edit the change'}
          onPress={onSwitch}
        />
      )}
    </Notice>
  );
}

export function RemovedLinksNotice({ removedLinks }) {
  const titles = new Set(
    removedLinks.map(link => link.medicationTitle ?? 'a medication'),
  );
  return (
    <Notice
      message={`A dose of ${[...titles].join(', ')} was deleted from this protocol. Link its replacement, if there is one, before you save.`}
    />
  );
}
