import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import {
  discardPendingChange,
  publishPendingChange,
  savePendingChange,
} from '../../../../api/revisions';
import {
  Button,
  ConfirmSheet,
  IconButton,
  showToast,
} from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { formatDateAndTime } from '../../../../utils/dates';
import { PublishReviewSheet } from '../editor/PublishReviewSheet';

function sendChoice(api, item, { publication, effectiveAt, isDeferred }) {
  const { id, version, pendingChange } = item;
  const { snapshot, savedAt } = pendingChange;
  if (!isDeferred) {
    return publishPendingChange(api, id, { savedAt, publication });
  }
  const identity = { id, version, replacesSavedAt: savedAt };
  return savePendingChange(api, {
    ...snapshot,
    ...identity,
    publication,
    effectiveAt,
  });
}

function describeChoice({ effectiveAt, isDeferred }) {
  if (effectiveAt) {
    return `Scheduled for ${formatDateAndTime(effectiveAt)}`;
  }
  return isDeferred ? 'Saved as pending' : 'Published';
}

/** Publishes or reschedules the pending change of `item`, after the review. */
export function PublishPendingButton({ item }) {
  const navigation = useNavigation();
  const action = useAdminAction();
  // Fixed when the review opens, so that an edit that syncs meanwhile is a conflict.
  const [changes, setChanges] = useState(null);

  function openReview() {
    action.clearError();
    setChanges([{ current: item, next: item.pendingChange.snapshot }]);
  }

  async function confirmChoice(choice) {
    const { error } = await action.run(api =>
      sendChoice(api, changes[0].current, choice),
    );
    if (!error) {
      setChanges(null);
      showToast(describeChoice(choice));
      navigation.goBack();
    }
  }

  return (
    <>
      <Button label="Publish or schedule" onPress={openReview} />
      <PublishReviewSheet
        isVisible={Boolean(changes)}
        changes={changes}
        initialChoice={item.pendingChange}
        canSchedule
        isSaving={action.isRunning}
        errorText={action.errorText}
        onConfirm={confirmChoice}
        onClose={() => setChanges(null)}
      />
    </>
  );
}

export function DiscardPendingButton({ item }) {
  const navigation = useNavigation();
  const action = useAdminAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardChange() {
    const { error } = await action.run(api =>
      discardPendingChange(api, item.id, item.pendingChange.savedAt),
    );
    if (!error) {
      setIsConfirming(false);
      showToast('Change discarded');
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label="Discard change"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this change?"
        message={`The unpublished edits by ${item.pendingChange.authorName} are lost. ${item.title} stays as it is now.`}
        confirmLabel="Discard"
        isDestructive
        isLoading={action.isRunning}
        errorText={action.errorText}
        onConfirm={discardChange}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
