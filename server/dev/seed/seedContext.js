import { createApp } from '../../src/app.js';
import { executeStatement, sql } from '../../src/db/sql.js';
import { createApiClient } from '../apiClient.js';
import { TEST_PASSWORD } from '../testLogins.js';
import { runReplayJobs } from './jobs.js';

const DEVICE = { id: '00000000-0000-4000-8000-000000000000', model: 'iPhone 15' };

/** Returns the argument of every seed step: `context`, and functions that call the API. */
export function createSeedContext(context) {
  const app = createApp({ ...context, config: { ...context.config, isRateLimitEnabled: false } });

  async function startSession(path, { email }) {
    const { token } = await createSeedClient(app).post(path, {
      email,
      password: TEST_PASSWORD,
      device: DEVICE,
    });
    return createSeedClient(app, token);
  }

  return {
    context,
    async signUp(login) {
      const client = await startSession('/auth/signup', login);
      await executeStatement(
        context,
        sql`UPDATE users SET is_email_confirmed = true WHERE email = ${login.email}`,
      );
      return client;
    },
    signIn: (login) => startSession('/auth/login', login),

    /** Pays `amountAud` by card into the wallet of `client`. */
    async fundWallet(client, amountAud) {
      const { processorRef } = await client.post('/fundings', { amountAud });
      context.gateways.funding.approvePayment(processorRef);
      await runReplayJobs(context);
    },
  };
}

/** Creates an API client whose methods return the response body, and throw on an error status. */
function createSeedClient(app, token) {
  const methods = Object.entries(createApiClient(app, token)).map(([method, sendRequest]) => [
    method,
    async (path, body) => {
      const response = await sendRequest(path, body);
      if (!response.ok) throw new Error(`Seed request ${method} ${path} failed: ${response.text}`);
      return response.body;
    },
  ]);
  return Object.fromEntries(methods);
}
