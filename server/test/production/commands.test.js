import { describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { runScript } from '../support/processes.js';
import { enableSecondFactor, logIn } from '../support/security.js';
import { startIsolatedServer } from '../support/testServer.js';

function runCommand(name, { databaseUrl }, scriptArguments) {
  const environment = { DATABASE_URL: databaseUrl };
  return runScript(`src/commands/${name}.js`, { environment, scriptArguments });
}

describe('migrate', () => {
  it('makes an empty database ready', async () => {
    const server = await startIsolatedServer();
    await executeStatement(server.context, sql`DROP SCHEMA public CASCADE`);
    await executeStatement(server.context, sql`CREATE SCHEMA public`);

    const { exitCode } = await runCommand('migrate', server);

    expect(exitCode).toBe(0);
    expect((await server.anonymousClient.get('/ready')).status).toBe(200);
  });
});

describe('operator:grant', () => {
  it('gives an account the operator role', async () => {
    const server = await startIsolatedServer();
    const user = await server.createUser({ email: 'staff@example.com' });

    await runCommand('grantOperator', server, ['Staff@Example.com']);

    expect((await user.get('/me')).body.role).toBe('operator');
  });

  it('fails and names an unknown address', async () => {
    const result = await runCommand('grantOperator', await startIsolatedServer(), [
      'x@example.com',
    ]);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('x@example.com') });
  });
});

describe('operator:revoke', () => {
  it("closes the console to the operator's sessions", async () => {
    const server = await startIsolatedServer();
    const operator = await server.createOperator();

    await runCommand('revokeOperator', server, [operator.email]);

    expect((await operator.get('/operator/audit-log')).body.code).toBe('operator_required');
  });
});

describe('second-factor:reset', () => {
  it('signs the user out and lets them in with their password', async () => {
    const server = await startIsolatedServer();
    const user = await server.createUser();
    await enableSecondFactor(server, user);

    await runCommand('resetSecondFactor', server, [user.email]);

    expect((await user.get('/me')).status).toBe(401);
    expect((await logIn(server, user)).status).toBe(200);
  });
});

describe('ept:set', () => {
  it("moves EPT past the console's limit, which then starts from the new price", async () => {
    const server = await startIsolatedServer();
    const operator = await server.createOperator();
    await operator.put('/operator/prices/EPT', { aud: '0.5' }).expect(200);

    await runCommand('setPlatformPrice', server, [operator.email, '2']);

    const { body } = await operator.get('/operator/prices/EPT/limits');
    expect(body).toMatchObject({ minimumAud: '1.5', maximumAud: '2.5' });
  });

  it("fails and names an address that is not an operator's", async () => {
    const server = await startIsolatedServer();
    const { email } = await server.createUser();

    const result = await runCommand('setPlatformPrice', server, [email, '2']);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(email) });
  });
});

describe('ledger:verify', () => {
  it('succeeds on a consistent ledger', async () => {
    const server = await startIsolatedServer();
    await server.createUser({ balances: { AUD: '200' } });

    expect((await runCommand('verifyLedger', server)).exitCode).toBe(0);
  });

  it('fails and names the user whose balance differs', async () => {
    const server = await startIsolatedServer();
    const user = await server.createUser({ balances: { AUD: '200' } });
    await executeStatement(server.context, sql`UPDATE balances SET amount = amount * 2`);

    const result = await runCommand('verifyLedger', server);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(user.id) });
  });
});
