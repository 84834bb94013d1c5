import axios from 'axios';
import { connectivityChanged } from '../features/networkSlice';
import { selectToken, sessionEnded } from '../features/sessionSlice';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl) {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/** The server words statements and notifications in the language of the request. */
export function sendLanguageHeader(httpClient, i18n) {
  const setHeader = (language) => {
    httpClient.defaults.headers.common['Accept-Language'] = language;
  };
  setHeader(i18n.language);
  i18n.on('languageChanged', setHeader);
}

function toApiError({ response, code }, elapsedMs) {
  if (response) {
    const { code: errorCode = 'unknown', params = {} } = response.data ?? {};
    return { status: response.status, code: errorCode, params };
  }
  const errorCodes = { ETIMEDOUT: 'timeout', ERR_CANCELED: 'cancelled' };
  // React Native on Android reports an expired timeout as a network error.
  const networkErrorCode = elapsedMs >= REQUEST_TIMEOUT_MS ? 'timeout' : 'offline';
  return { status: null, code: errorCodes[code] ?? networkErrorCode, params: {} };
}

/**
 * Sends an axios request config with the session token. An error is `{ status, code, params }`,
 * where `status` is null if no response arrived.
 */
export async function baseQuery(request, { dispatch, getState, signal, extra }) {
  const token = selectToken(getState());
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers };
  const startedAtMs = Date.now();
  const result = await extra.httpClient.request({ ...request, headers, signal }).then(
    (response) => ({ data: response.data ?? null }),
    (error) => ({ error: toApiError(error, Date.now() - startedAtMs) }),
  );

  // The response of an ended session must not reach the state of the next one.
  if (selectToken(getState()) !== token) {
    return { error: { status: null, code: 'cancelled', params: {} } };
  }

  const hasResponse = result.error?.status !== null;
  if (hasResponse) dispatch(connectivityChanged(true));
  if (result.error?.code === 'offline') dispatch(connectivityChanged(false));
  if (token && result.error?.status === 401) {
    dispatch(sessionEnded(result.error.params.reason ?? 'expired'));
  }
  return result;
}
