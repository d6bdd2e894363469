/** @typedef {import('./schema').components['schemas']['ContentResponse']} ContentItem */

/** @returns {Promise<ContentItem>} */
export async function fetchContentItem(api, id) {
  const { data } = await api.get(`/content/${id}`);
  return data;
}

/** @returns {Promise<ContentItem>} */
export async function createContentItem(api, item) {
  const { data } = await api.post('/content', item);
  return data;
}

/**
 * Rejects with 'version_conflict' when `item.version` is stale.
 * @returns {Promise<ContentItem>}
 */
export async function updateContentItem(api, item) {
  const { data } = await api.put(`/content/${item.id}`, item);
  return data;
}

export async function deleteContentItem(api, id) {
  await api.delete(`/content/${id}`);
}
