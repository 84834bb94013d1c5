import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';

const MINIMUM_PAUSE_MS = millisecondsInSecond;
const MAXIMUM_PAUSE_MS = millisecondsInHour;

// Each of these ends a request before a connection exists.
const CONNECTION_ERROR_CODES = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'UND_ERR_CONNECT_TIMEOUT',
];

/**
 * Returns `requestJson(operation, url, options)` for one provider. It sends one request and returns
 * `{ operation, status, body }` for any status with a JSON body, except 429: that pauses every
 * request for the time in Retry-After.
 *
 * An error has `isUnsent` if the request never left, and `retryAfterMs` during a pause. It names
 * `operation` in place of the URL and the body, which can hold personal data.
 */
export function createJsonRequester({ timeoutMs }) {
  let pausedUntilMs = 0;

  function assertNotPaused(operation) {
    const retryAfterMs = pausedUntilMs - Date.now();
    if (retryAfterMs <= 0) return;
    const error = new Error(`${operation} is paused for ${retryAfterMs} ms after HTTP 429`);
    throw Object.assign(error, { isUnsent: true, retryAfterMs });
  }

  return async function requestJson(operation, url, options) {
    assertNotPaused(operation);
    const response = await sendRequest(url, { ...options, timeoutMs });
    const { status, headers } = response;
    const text = await response.text();
    if (status !== 429) return { operation, status, body: parseBody({ operation, status }, text) };

    const retryAfterMs = parseRetryAfterMs(headers.get('Retry-After'));
    pausedUntilMs = Math.max(pausedUntilMs, Date.now() + retryAfterMs);
    const error = createResponseError({ operation, status }, 'too many requests');
    throw Object.assign(error, { retryAfterMs });
  };
}

export function createResponseError({ operation, status }, detail) {
  const error = new Error(`${operation} returned HTTP ${status}: ${detail}`);
  return Object.assign(error, { responseStatus: status });
}

/** Appends `path` to `baseUrl`, keeping any path prefix of `baseUrl`. */
export function joinUrl(baseUrl, path) {
  return baseUrl.replace(/\/$/, '') + path;
}

async function sendRequest(url, { timeoutMs, json, headers, ...options }) {
  try {
    return await fetch(url, {
      body: JSON.stringify(json),
      ...options,
      headers: {
        Accept: 'application/json',
        ...(json && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
  } catch (error) {
    throw Object.assign(error, { isUnsent: CONNECTION_ERROR_CODES.includes(error.cause?.code) });
  }
}

function parseBody(response, text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createResponseError(response, 'the body is not JSON');
  }
}

/** `header` is a number of seconds, an HTTP date or null. */
function parseRetryAfterMs(header) {
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * millisecondsInSecond
    : Date.parse(header) - Date.now();
  return Math.min(Math.max(delayMs || 0, MINIMUM_PAUSE_MS), MAXIMUM_PAUSE_MS);
}
