/** Returns `sendRequest(method, path, body?)`, which throws on any error status. */
function createHttpClient(apiUrl, sessionToken) {
  return async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      const message = `${method} ${path} returned ${response.status}: ${text}`;
      throw Object.assign(new Error(message), { status: response.status });
    }
    return text ? JSON.parse(text) : null;
  };
}

function buildUpload({ bytes, fileName, mediaType, ...fields }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([bytes], { type: mediaType }), fileName);
  return form;
}

module.exports = { buildUpload, createHttpClient };
