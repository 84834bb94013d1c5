import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { executeStatement, sql } from '../../src/db/sql.js';
import { createPasswordClient, INCORRECT_CODE, NEW_PASSWORD } from '../support/passwords.js';
import { repeatRequest } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer({ config: { isRateLimitEnabled: true } });
const { context, createUser } = testServer;
const { requestReset, requestCode, confirmReset, logIn } = createPasswordClient(testServer);

// Every test sends from the same IP address.
beforeEach(async () => {
  await executeStatement(context, sql`DELETE FROM rate_limits`);
});

describe('password rate limits', () => {
  it('allow 5 reset requests for an address, even an unknown one', async () => {
    await repeatRequest(5, () => requestReset('nobody@boab.test').expect(204));

    expect((await requestReset('Nobody@boab.test')).status).toBe(429);
  });

  it('allow 30 reset requests from an IP address', async () => {
    await repeatRequest(30, (index) => requestReset(`user${index}@boab.test`).expect(204));

    expect((await requestReset('last@boab.test')).status).toBe(429);
  });

  it('allow 50 code attempts from an IP address', async () => {
    await repeatRequest(50, (index) =>
      confirmReset(`user${index}@boab.test`, INCORRECT_CODE).expect(422),
    );

    expect((await confirmReset('last@boab.test', INCORRECT_CODE)).status).toBe(429);
  });

  it('allow 10 attempts at the current password', async () => {
    const user = await createUser();
    const changePassword = (currentPassword) =>
      user.put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
    await repeatRequest(10, () => changePassword('incorrect').expect(422));

    expect((await changePassword(TEST_PASSWORD)).status).toBe(429);
  });

  it('clear the sign-in limit after a reset', async () => {
    const { email } = await createUser();
    await repeatRequest(10, () => logIn(email, 'incorrect').expect(401));

    await confirmReset(email, await requestCode(email)).expect(204);

    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  });
});
