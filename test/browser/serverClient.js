import { randomUUID } from 'node:crypto';

/** Creates `get`, `post`, `put` and `delete` functions that return the body and throw on an error. */
function createHttpClient(baseUrl, token) {
  const createMethod = (method) => async (path, body) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Idempotency-Key': randomUUID(),
        // A pooled socket can be closed by the server's keep-alive timeout as it is reused.
        Connection: 'close',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    delete: createMethod('DELETE'),
  };
}

/** Controls the stand-in server at `url`. */
export function createServerClient({ url, databaseUrl }) {
  const client = createHttpClient(url);

  /** Resolves to the user's fields and token, with HTTP functions that act as that user. */
  async function createUser(attributes) {
    const { token, user } = await client.post('/test/users', {
      kycStatus: 'approved',
      legalName: 'Amina Okello',
      ...attributes,
    });
    return { ...user, session: { token, user }, ...createHttpClient(url, token) };
  }

  return {
    url,
    databaseUrl,
    createUser,
    createOperator: () => createUser({ role: 'operator', legalName: 'Priya Nair' }),
    runJobs: () => client.post('/test/jobs'),
    setClock: (date) => client.put('/test/clock', { now: new Date(date).toISOString() }),
    setPrice: (asset, aud) => client.put('/test/prices', { asset, aud }),
    setCurrencyRate: (currency, midRate) =>
      client.put('/test/currency-rates', { currency, midRate }),
    setPayoutOutcome: (outcome) => client.put('/test/payouts', { outcome }),
    setFundingOutcome: (fundingId, outcome) =>
      client.put(`/test/fundings/${fundingId}`, { outcome }),
    addBankCredit: (credit) => client.post('/test/bank-credits', credit),
    listEmails: async () => (await client.get('/test/emails')).items,
  };
}
