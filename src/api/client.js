import axios from 'axios';
import { ApiError } from './errors';

export const TIMEOUT_MS = 15_000;

const isJsonObject = data => typeof data === 'object' && data !== null;

/** A Wi-Fi portal answers 200 too, with a page. */
function isServerSuccess({ status, data, headers }) {
  const contentType = headers['content-type'] ?? '';
  return (
    isJsonObject(data) ||
    contentType.startsWith('text/csv') ||
    ([202, 204].includes(status) && !data)
  );
}

function convertToApiError(error) {
  if (axios.isCancel(error)) {
    return new ApiError({ code: 'canceled', message: error.message });
  }
  const { status, data } = error.response ?? {};
  const isServerError =
    typeof data?.code === 'string' && typeof data.message === 'string';
  if (isServerError && status < 500) {
    return new ApiError({ ...data, status, config: error.config });
  }
  // A proxy's 413 has no JSON body.
  const tooLargeCode =
    error.config?.data instanceof FormData
      ? 'file_too_large'
      : 'payload_too_large';
  return new ApiError({
    code: status === 413 ? tooLargeCode : 'offline',
    message: error.message,
    status,
    config: error.config,
    serverCode: isServerError ? data.code : undefined,
  });
}

/** Returns an axios instance whose failures are all ApiErrors. */
function createHttpClient(baseUrl) {
  const client = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS });
  client.interceptors.response.use(
    response => {
      if (!isServerSuccess(response)) {
        throw new ApiError({
          code: 'offline',
          message: `${response.config.url} answered ${response.status} with an unexpected body`,
          config: response.config,
        });
      }
      return response;
    },
    error => {
      throw axios.isAxiosError(error) ? convertToApiError(error) : error;
    },
  );
  return client;
}

export const getAuthorizationHeaders = tokens =>
  tokens ? { Authorization: `Bearer ${tokens.sessionToken}` } : {};

/**
 * Returns the axios client of the API. A request carries the stored session
 * token, unless it has an Authorization header of its own, and rejects with an
 * ApiError.
 *
 * @param {(error: ApiError) => void} options.onError Called for each failed
 *   request of the user who is still signed in.
 */
export function createApiClient({ baseUrl, tokenStore, onError }) {
  const api = createHttpClient(baseUrl);
  // Has no authentication interceptors, so a refresh or a retry cannot recurse.
  const plainClient = createHttpClient(baseUrl);
  let refreshPromise = null;

  const isCurrentUser = async tokens =>
    (await tokenStore.getTokens())?.refreshToken === tokens?.refreshToken;

  async function refreshTokens(tokens) {
    const { data } = await plainClient.post('/auth/refresh', {
      refreshToken: tokens.refreshToken,
    });
    if (!data.sessionToken || !data.refreshToken) {
      throw new ApiError({
        code: 'offline',
        message: '/auth/refresh answered without tokens',
      });
    }
    if (await isCurrentUser(tokens)) {
      // The copy in memory serves this launch if the keychain write fails.
      await tokenStore.saveTokens(data).catch(() => {});
    }
  }

  async function retryAfterRefresh(error) {
    const refusedTokens = error.config?.storedTokens;
    if (error.code !== 'token_invalid' || !refusedTokens) {
      throw error;
    }
    const tokens = await tokenStore.getTokens();
    if (tokens?.sessionToken === refusedTokens.sessionToken) {
      refreshPromise ??= refreshTokens(tokens).finally(() => {
        refreshPromise = null;
      });
      await refreshPromise;
    }
    if (!(await isCurrentUser(refusedTokens))) {
      throw error;
    }
    error.config.headers.set(
      getAuthorizationHeaders(await tokenStore.getTokens()),
    );
    return plainClient.request(error.config);
  }

  api.interceptors.request.use(async config => {
    if (!config.headers.has('Authorization')) {
      config.storedTokens = await tokenStore.getTokens();
      config.headers.set(getAuthorizationHeaders(config.storedTokens));
    }
    return config;
  });

  api.interceptors.response.use(undefined, async firstError => {
    const storedTokens = firstError.config?.storedTokens;
    try {
      return await retryAfterRefresh(firstError);
    } catch (error) {
      if (storedTokens !== undefined && (await isCurrentUser(storedTokens))) {
        onError(error);
      }
      throw error;
    }
  });

  return api;
}
