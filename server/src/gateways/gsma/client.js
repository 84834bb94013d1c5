import { createResponseError, joinUrl, requestJson } from '../http.js';

/** Sends authenticated requests to paths under `baseUrl`, renewing the access token on a 401. */
export function createGsmaClient({ baseUrl, tokenUrl, clientId, clientSecret, apiKey, timeoutMs }) {
  const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  const apiKeyHeader = apiKey && { 'X-API-Key': apiKey };
  let accessToken = null;

  async function fetchAccessToken() {
    const response = await requestJson('GSMA token request', tokenUrl, {
      method: 'POST',
      headers: { ...apiKeyHeader, Authorization: `Basic ${credentials}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
      timeoutMs,
    });
    if (!response.body.access_token) throw createResponseError(response, 'access_token is missing');
    return response.body.access_token;
  }

  async function sendWithToken(operation, path, { headers, ...options }) {
    accessToken ??= await fetchAccessToken();
    return requestJson(`GSMA ${operation}`, joinUrl(baseUrl, path), {
      ...options,
      headers: { ...headers, ...apiKeyHeader, Authorization: `Bearer ${accessToken}` },
      timeoutMs,
    });
  }

  return {
    async sendRequest(operation, path, options = {}) {
      const response = await sendWithToken(operation, path, options);
      if (response.status !== 401) return response;

      accessToken = null;
      return sendWithToken(operation, path, options);
    },

    /** Converts a relative or absolute link to a path under `baseUrl`. */
    resolveLink(link) {
      const base = new URL(joinUrl(baseUrl, '/'));
      const { origin, pathname } = new URL(link, base);
      if (origin !== base.origin) {
        throw new Error(`GSMA link has origin ${origin}, expected ${base.origin}`);
      }
      return pathname.startsWith(base.pathname)
        ? pathname.slice(base.pathname.length - 1)
        : pathname;
    },
  };
}
