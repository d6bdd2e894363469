/** The `items` with a medication link whose `field` is one of `ids`. */
export function findLinkingProtocols(items, field, ids) {
  return items.filter(item =>
    item.medicationLinks.some(link => ids.includes(link[field])),
  );
}

export const joinTitles = items =>
  items
    .map(item => item.title)
    .sort()
    .join(', ');
