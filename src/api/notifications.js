/** @returns {Promise<import('./schema').components['schemas']['NotificationResponse']>} */
export async function sendNotification(api, { title, body, targetItemId }) {
  const { data } = await api.post('/notifications', {
    title,
    body,
    targetItemId,
  });
  return data;
}

export async function putPushToken(api, { token, platform }) {
  await api.put('/push-token', { token, platform });
}
