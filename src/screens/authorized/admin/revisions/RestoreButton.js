import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { restoreRevision } from '../../../../api/revisions';
import { Button, showToast } from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { selectContentItem } from '../../../../redux/slices/librarySlice';
import { PublishReviewSheet } from '../editor/PublishReviewSheet';

/** Publishes `revision` as a new version, after the review. */
export function RestoreButton({ id, revision, latestRevision }) {
  const navigation = useNavigation();
  const item = useSelector(state => selectContentItem(state, id));
  const action = useAdminAction();
  // Fixed when the review opens, so that a version that syncs meanwhile is a conflict.
  const [changes, setChanges] = useState(null);

  function openReview() {
    const deletedItem = {
      id,
      status: 'draft',
      lastPublishedDoseRows: latestRevision.snapshot.doseRows,
    };
    action.clearError();
    setChanges([{ current: item ?? deletedItem, next: revision.snapshot }]);
  }

  async function restoreVersion({ publication }) {
    const version = changes[0].current.version ?? null;
    const { result } = await action.run(api =>
      restoreRevision(api, id, revision.version, { version, publication }),
    );
    if (result) {
      setChanges(null);
      showToast(`Restored as version ${result.version}`);
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        icon={RotateCcw}
        label="Restore this version"
        onPress={openReview}
      />
      <PublishReviewSheet
        isVisible={Boolean(changes)}
        changes={changes}
        initialChoice={{
          publication: { changeNote: `Restored version ${revision.version}.` },
        }}
        isSaving={action.isRunning}
        errorText={action.errorText}
        onConfirm={restoreVersion}
        onClose={() => setChanges(null)}
      />
    </>
  );
}
