/** @returns {Promise<import('./schema').components['schemas']['NotificationResponse']>} */
export async function sendNotification(api, notification) {
  const { data } = await api.post('/notifications', notification);
  return data;
}

export async function putPushToken(api, { token, platform }) {
  await api.put('/push-token', { token, platform });
}
