/**
 * Sends one request and returns `{ operation, status, body }` for any status with a JSON body.
 * Errors name `operation` in place of the URL and the body, which can hold personal data.
 */
export async function requestJson(operation, url, { timeoutMs, json, headers, ...options }) {
  const response = await fetch(url, {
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
  const { status } = response;
  const text = await response.text();
  try {
    return { operation, status, body: JSON.parse(text) };
  } catch {
    throw createResponseError({ operation, status }, 'the body is not JSON');
  }
}

export function createResponseError({ operation, status }, detail) {
  return new Error(`${operation} returned HTTP ${status}: ${detail}`);
}

/** Appends `path` to `baseUrl`, keeping any path prefix of `baseUrl`. */
export function joinUrl(baseUrl, path) {
  return baseUrl.replace(/\/$/, '') + path;
}
