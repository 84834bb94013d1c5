import { describe, expect, it } from 'vitest';
import { enableSecondFactor, getChallenge, logIn, REAUTHENTICATION } from '../support/security.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ config: { isStaffSecondFactorRequired: true } });
const { anonymousClient, clock, createClient, createOperator } = server;

const openConsole = (client) => client.get('/operator/audit-log');

/** Returns an operator whose session has had only the password. */
async function logInOperator() {
  const { email } = await createOperator();
  const { body } = await logIn(server, { email }).expect(200);
  return { ...body.user, ...createClient(body.token) };
}

describe('console access in production', () => {
  it('starts when the operator sets up a second factor', async () => {
    const operator = await logInOperator();
    expect((await openConsole(operator)).body.code).toBe('console_locked');

    await enableSecondFactor(server, operator);

    expect((await openConsole(operator)).status).toBe(200);
  });

  it('cannot be verified without a second factor', async () => {
    const operator = await logInOperator();

    await operator.post('/me/second-factor/verify', { code: '123456' }).expect(409);

    expect((await openConsole(operator)).status).toBe(403);
  });

  it('lapses 12 hours after a two-step sign-in, and a code renews it', async () => {
    const operator = await logInOperator();
    const { recoveryCodes } = await enableSecondFactor(server, operator);
    const secondStep = { challenge: await getChallenge(server, operator), code: recoveryCodes[0] };
    const { body } = await anonymousClient.post('/auth/login/second-factor', secondStep);
    const client = createClient(body.token);

    clock.advanceBy({ hours: 11, minutes: 59 });
    await openConsole(client).expect(200);
    clock.advanceBy({ minutes: 1 });
    await openConsole(client).expect(403);
    await client.post('/me/second-factor/verify', { code: recoveryCodes[1] }).expect(204);

    expect((await openConsole(client)).status).toBe(200);
    expect((await openConsole(operator)).status).toBe(403);
  });

  it('keeps an operator from turning the second factor off', async () => {
    const operator = await logInOperator();
    const [code] = (await enableSecondFactor(server, operator)).recoveryCodes;

    const { body } = await operator.post('/me/second-factor/disable', {
      ...REAUTHENTICATION,
      code,
    });

    expect(body.code).toBe('second_factor_mandatory');
  });

  it('ends when the operator is frozen', async () => {
    const [operator, colleague] = [await createOperator(), await createOperator()];

    await colleague
      .post(`/operator/customers/${operator.id}/freeze`, { reason: 'Review' })
      .expect(200);

    expect((await operator.put('/operator/prices/EPT', { aud: '0.5' })).body.code).toBe(
      'operator_frozen',
    );
  });
});
