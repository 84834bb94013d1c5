import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { createApp } from '../../src/app.js';
import { queryRows, sql } from '../../src/db/sql.js';
import { repeatRequest } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const { context, anonymousClient, createUser } = await startTestServer({
  config: { isRateLimitEnabled: true, trustedProxyCount: 1, userRequestsPerMinute: 3 },
});

function logIn({ email }, password) {
  return anonymousClient.post('/auth/login', { email, password });
}

function signUp(email, forwardedFor) {
  const request = anonymousClient.post('/auth/signup', { email, password: TEST_PASSWORD });
  return request.set('X-Forwarded-For', forwardedFor);
}

function readCounters() {
  return queryRows(context, sql`SELECT key, points FROM rate_limits ORDER BY key`);
}

it('limits estimates to 120 a minute for each address', async () => {
  const requestEstimate = (address) =>
    anonymousClient.get('/estimates?countryCode=KE&sendAud=100').set('X-Forwarded-For', address);
  await repeatRequest(120, () => requestEstimate('203.0.113.50').expect(200));

  const responses = [await requestEstimate('203.0.113.50'), await requestEstimate('203.0.113.51')];

  expect(responses.map(({ status }) => status)).toEqual([429, 200]);
});

describe('the sign-in limit', () => {
  it('refuses even the right password after 10 wrong ones', async () => {
    const user = await createUser();
    await repeatRequest(10, () => logIn(user, 'wrong').expect(401));

    const { body, headers } = await logIn(user, TEST_PASSWORD).expect(429);

    expect(body).toMatchObject({
      code: 'rate_limited',
      params: { retryAfterSeconds: Number(headers['retry-after']) },
    });
  });

  it('is shared between API instances', async () => {
    const user = await createUser();
    await repeatRequest(10, () => logIn(user, 'wrong').expect(401));
    const credentials = { email: user.email, password: TEST_PASSWORD };

    const response = await createApiClient(createApp(context)).post('/auth/login', credentials);

    expect(response.status).toBe(429);
  });

  it('starts again after a successful sign-in', async () => {
    const user = await createUser();
    await repeatRequest(9, () => logIn(user, 'wrong'));
    await logIn(user, TEST_PASSWORD).expect(200);

    expect((await logIn(user, 'wrong')).status).toBe(401);
  });
});

describe('the sign-up limit', () => {
  it('counts by the address that the proxy reports, not one that the client adds', async () => {
    await repeatRequest(20, (index) =>
      signUp(`user${index}@example.com`, `198.51.100.${index}, 203.0.113.1`).expect(201),
    );

    expect((await signUp('last@example.com', '198.51.100.99, 203.0.113.1')).status).toBe(429);
    expect((await signUp('last@example.com', '203.0.113.2')).status).toBe(201);
  });

  it('refuses without a database write', async () => {
    await repeatRequest(20, (index) => signUp(`other${index}@example.com`, '203.0.113.3'));
    const counters = await readCounters();

    await signUp('refused@example.com', '203.0.113.3').expect(429);

    expect(await readCounters()).toEqual(counters);
  });
});

describe('the per-user limit', () => {
  async function createUserAtLimit() {
    const user = await createUser();
    await repeatRequest(3, () => user.get('/me').expect(200));
    return user;
  }

  it('allows and refuses requests without a database write', async () => {
    const counters = await readCounters();
    const user = await createUserAtLimit();

    await user.get('/me').expect(429);

    expect(await readCounters()).toEqual(counters);
  });

  it('does not affect another user', async () => {
    await createUserAtLimit();
    const otherUser = await createUser();

    expect((await otherUser.get('/me')).status).toBe(200);
  });

  it('starts again after a minute', async () => {
    const user = await createUserAtLimit();

    // rate-limiter-flexible reads the system time, not the injected clock.
    vi.setSystemTime(Date.now() + 60_000);
    onTestFinished(() => vi.useRealTimers());

    expect((await user.get('/me')).status).toBe(200);
  });
});
