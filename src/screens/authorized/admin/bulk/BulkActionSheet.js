import { useMemo } from 'react';
import { applyBulkAction } from '../../../../api/imports';
import { showToast } from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { formatCount } from '../../../../utils/text';
import { ImpactSheet } from '../editor/ImpactSheet';
import { PublishReviewSheet } from '../editor/PublishReviewSheet';
import {
  listItemVersions,
  listPublishChanges,
  mergePendingPublications,
} from './bulkSelection';
import { CategorySheet } from './CategorySheet';

const RESULT_VERBS = {
  publish: 'published',
  unpublish: 'unpublished',
  setCategory: 'updated',
  delete: 'deleted',
};
const STALE_SELECTION_TEXT =
  'Someone changed one of these items, so nothing was saved. Close this and try again.';
const ERROR_TEXTS = {
  version_conflict: STALE_SELECTION_TEXT,
  not_found: STALE_SELECTION_TEXT,
};

/**
 * Confirms and applies `action` to `items` as they were when it opened, so that
 * a sync cannot change what the admin reviews. Mount it to open it.
 */
export function BulkActionSheet({
  action,
  items,
  categories,
  onDone,
  onClose,
}) {
  const write = useAdminAction(ERROR_TEXTS);
  const changes = useMemo(() => listPublishChanges(items), [items]);
  const sheetProps = { errorText: write.errorText, onClose };

  async function applyAction(fields) {
    const { result } = await write.run(api =>
      applyBulkAction(api, {
        action,
        items: listItemVersions(items),
        ...fields,
      }),
    );
    if (result) {
      showToast(
        `${formatCount(result.changedCount, 'item')} ${RESULT_VERBS[action]}`,
      );
      onDone();
    }
  }

  if (action === 'publish') {
    return (
      <PublishReviewSheet
        {...sheetProps}
        isVisible
        changes={changes}
        initialChoice={{ publication: mergePendingPublications(items) }}
        isSaving={write.isRunning}
        onConfirm={({ publication }) => applyAction({ publication })}
      />
    );
  }
  if (action === 'setCategory') {
    return (
      <CategorySheet
        {...sheetProps}
        items={items}
        categories={categories}
        isLoading={write.isRunning}
        onConfirm={category => applyAction({ category })}
      />
    );
  }
  return (
    <ImpactSheet
      {...sheetProps}
      isVisible
      action={action}
      items={items}
      isLoading={write.isRunning}
      onConfirm={() => applyAction()}
    />
  );
}
