/** Whether `stored` has every value of `sent`. The server trims strings and adds keys. */
export function containsValues(stored, sent) {
  if (typeof sent === 'string') {
    return typeof stored === 'string' && stored.trim() === sent.trim();
  }
  if (typeof sent !== 'object' || sent === null) {
    return (stored ?? null) === (sent ?? null);
  }
  if (!stored || (Array.isArray(sent) && stored.length !== sent.length)) {
    return false;
  }
  return Object.keys(sent).every(key => containsValues(stored[key], sent[key]));
}
