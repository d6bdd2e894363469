/** @returns {import('./recordEntries').Entry[]} */
export function buildPageEntries(document) {
  return (document.pageTexts ?? []).map((text, pageIndex) => ({
    recordId: document.id,
    sha256: document.sha256,
    page: pageIndex + 1,
    title: '',
    keywords: '',
    text,
  }));
}
