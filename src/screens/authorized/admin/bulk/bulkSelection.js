/** Which of the selected items each bulk action applies to. */

// A scheduled change keeps its time, and one on hold needs its own review.
const hasPublishableChange = item => item.pendingChange?.status === 'draft';

export const isPublishable = item =>
  hasPublishableChange(item) ||
  (item.status === 'draft' && !item.pendingChange);

export function listAffectedItems(action, items) {
  if (action === 'publish') {
    return items.filter(isPublishable);
  }
  return action === 'unpublish'
    ? items.filter(item => item.status === 'published')
    : items;
}

/** The `changes` of PublishReviewSheet. */
export const listPublishChanges = items =>
  items.map(item => ({
    current: item,
    next: item.pendingChange?.snapshot ?? item,
  }));

/** The `items` of a bulk request, which name the versions that the admin saw. */
export const listItemVersions = items =>
  items.map(({ id, version, pendingChange }) => ({
    id,
    version,
    pendingChangeSavedAt: pendingChange?.savedAt,
  }));

/** One publication replaces those of the items' pending changes, so it starts from them all. */
export function mergePendingPublications(items) {
  const entries = items
    .filter(item => item.pendingChange)
    .map(({ title, pendingChange }) => ({
      title,
      ...pendingChange.publication,
    }));
  return {
    changeNote: entries
      .filter(entry => entry.changeNote)
      .map(({ title, changeNote }) =>
        items.length > 1 ? `${title}: ${changeNote}` : changeNote,
      )
      .join('\n'),
    requiresAcknowledgement: entries.some(
      entry => entry.requiresAcknowledgement,
    ),
    notifyMembers: entries.some(entry => entry.notifyMembers),
  };
}
