export async function putPin(api, { id, ...fields }, signal) {
  await api.put(`/pins/${id}`, fields, { signal });
}

export async function deletePin(api, { id }, signal) {
  await api.delete(`/pins/${id}`, { signal });
}

export async function putAcknowledgement(
  api,
  { contentItemId, version },
  signal,
) {
  await api.put(
    `/content/${contentItemId}/acknowledgements/${version}`,
    undefined,
    { signal },
  );
}
