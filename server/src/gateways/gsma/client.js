import { millisecondsInSecond } from 'date-fns/constants';
import { createJsonRequester, createResponseError, joinUrl } from '../http.js';

// A token is renewed after this share of its lifetime, so that none expires in flight.
const TOKEN_RENEWAL_RATIO = 0.9;

/** Sends authenticated requests to paths under `baseUrl`, and renews the access token. */
export function createGsmaClient({ baseUrl, tokenUrl, clientId, clientSecret, apiKey, timeoutMs }) {
  const requestJson = createJsonRequester({ timeoutMs });
  const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  const apiKeyHeader = apiKey && { 'X-API-Key': apiKey };
  let token = null;

  async function fetchToken() {
    const response = await requestJson('GSMA token request', tokenUrl, {
      method: 'POST',
      headers: { ...apiKeyHeader, Authorization: `Basic ${credentials}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    });
    const { access_token: accessToken, expires_in: lifetimeSeconds } = response.body;
    if (!accessToken) throw createResponseError(response, 'access_token is missing');

    const lifetimeMs = (lifetimeSeconds ?? Infinity) * millisecondsInSecond;
    return { accessToken, renewAtMs: Date.now() + lifetimeMs * TOKEN_RENEWAL_RATIO };
  }

  async function getAccessToken() {
    try {
      if (!token || token.renewAtMs <= Date.now()) token = await fetchToken();
      return token.accessToken;
    } catch (error) {
      // The request that needed the token never left.
      throw Object.assign(error, { isUnsent: true });
    }
  }

  /** Throws on a 401 with any body, and discards the token. */
  async function sendWithToken(operation, path, { headers, ...options }) {
    const authorization = `Bearer ${await getAccessToken()}`;
    try {
      const response = await requestJson(`GSMA ${operation}`, joinUrl(baseUrl, path), {
        ...options,
        headers: { ...headers, ...apiKeyHeader, Authorization: authorization },
      });
      if (response.status === 401) throw createResponseError(response, 'the token was refused');
      return response;
    } catch (error) {
      if (error.responseStatus === 401) token = null;
      throw error;
    }
  }

  return {
    async sendRequest(operation, path, options = {}) {
      try {
        return await sendWithToken(operation, path, options);
      } catch (error) {
        if (error.responseStatus !== 401 || error.isUnsent) throw error;
        return sendWithToken(operation, path, options);
      }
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
