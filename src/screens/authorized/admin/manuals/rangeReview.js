// The list is ordered by the server's finding, so that a row stays put once it is reviewed.
const FINDING_ORDER = ['notFound', 'changed', 'identical'];

function getFinding({ proposedPages, isTextIdentical }) {
  if (!proposedPages) {
    return 'notFound';
  }
  return isTextIdentical ? 'identical' : 'changed';
}

/**
 * Combines the server's matches with the admin's decisions.
 *
 * @param {Record<string, object | null>} decisions By row id: the chosen pages,
 *   or null for a section that the new edition lacks.
 * @returns {object[]} The matches with `id`, `pages`, and a `status`: a finding,
 *   'checked' or 'removed'.
 */
export function listReviewRows(matches, decisions) {
  return FINDING_ORDER.flatMap(finding =>
    matches
      .filter(match => getFinding(match) === finding)
      .map(match => {
        const id = `${match.contentItemId}:${match.rangeIndex}`;
        if (!(id in decisions)) {
          return { ...match, id, pages: match.proposedPages, status: finding };
        }
        const pages = decisions[id];
        return { ...match, id, pages, status: pages ? 'checked' : 'removed' };
      }),
  );
}

export const countRows = (rows, status) =>
  rows.filter(row => row.status === status).length;
