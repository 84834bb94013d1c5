import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { queryRows, sql } from '../../src/db/sql.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, anonymousClient, createClient, createUser, runJobs } =
  await startTestServer();

function logIn(email, password = TEST_PASSWORD) {
  return anonymousClient.post('/auth/login', { email, password });
}

function selectSessions(user) {
  return queryRows(context, sql`SELECT token_hash FROM sessions WHERE user_id = ${user.id}`);
}

describe('POST /auth/login', () => {
  it('ignores the case and outer spaces of the email address', async () => {
    const user = await createUser({ email: 'amina@example.com' });

    const { body } = await logIn(' Amina@Example.com ').expect(200);

    expect((await createClient(body.token).get('/me')).body.id).toBe(user.id);
  });

  it('accepts a password whose accents are encoded differently', async () => {
    const user = await createUser({ password: 'été à Dakar'.normalize('NFC') });

    expect((await logIn(user.email, 'été à Dakar'.normalize('NFD'))).status).toBe(200);
  });

  it('responds identically for a wrong password as for an unknown address', async () => {
    const user = await createUser();

    const { body } = await logIn(user.email, 'wrong password').expect(401);

    expect(body).toEqual((await logIn('unknown@example.com').expect(401)).body);
  });

  it('signs in a frozen account', async () => {
    const user = await createUser({ isFrozen: true });

    expect((await logIn(user.email)).body.user.isFrozen).toBe(true);
  });
});

describe('POST /auth/logout', () => {
  it('revokes only the current session', async () => {
    const user = await createUser();
    const otherDevice = createClient((await logIn(user.email)).body.token);

    await user.post('/auth/logout').expect(204);

    expect((await user.get('/me')).status).toBe(401);
    expect((await otherDevice.get('/me')).status).toBe(200);
  });
});

describe('a session', () => {
  it('is stored without its token', async () => {
    const user = await createUser();

    const [session] = await selectSessions(user);

    expect(session.tokenHash).not.toContain(user.token);
  });

  it('expires after 30 idle days', async () => {
    const user = await createUser();

    clock.advanceBy({ days: 30 });

    expect((await user.get('/me')).body.code).toBe('unauthenticated');
  });

  it('is extended by use', async () => {
    const user = await createUser();
    clock.advanceBy({ days: 29 });
    await user.get('/me').expect(200);

    clock.advanceBy({ days: 29 });

    expect((await user.get('/me')).status).toBe(200);
  });

  it('is pruned once it has expired', async () => {
    const user = await createUser();
    clock.advanceBy({ days: 30 });

    await runJobs();

    expect(await selectSessions(user)).toEqual([]);
  });

  it.each(['', 'Bearer', 'Bearer unknown', 'Basic YTpi'])(
    'is not found for the header %j',
    async (header) => {
      expect((await anonymousClient.get('/me').set('Authorization', header)).status).toBe(401);
    },
  );
});
