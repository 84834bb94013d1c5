import { beforeEach, describe, expect, it, vi } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/testServer.js';

const IDENTITY = {
  legalName: 'Amina Otieno',
  dob: '1991-03-14',
  address: { line1: '18 Kildare Road', suburb: 'Blacktown', state: 'NSW', postcode: '2148' },
  docType: 'passport',
  docNumber: 'PA9182736',
};

let logLines = [];
const logger = createLogger({
  level: 'info',
  destination: { write: (line) => logLines.push(line) },
});
const { context, anonymousClient, createUser, createOperator } = await startTestServer({ logger });

function waitForLogLine(response) {
  return vi.waitUntil(
    () => logLines.find((line) => line.includes(response.headers['x-request-id'])),
    {
      timeout: 30_000,
    },
  );
}

beforeEach(() => {
  logLines = [];
});

describe('the request log', () => {
  it('has the request ID, route, status and user', async () => {
    const user = await createUser();

    const response = await user.get('/idempotency-keys/abc');

    expect(JSON.parse(await waitForLogLine(response))).toMatchObject({
      requestId: response.headers['x-request-id'],
      route: '/idempotency-keys/:key',
      statusCode: 404,
      userId: user.id,
    });
  });

  it("keeps a proxy's request ID", async () => {
    const response = await anonymousClient.get('/health').set('X-Request-Id', 'proxy-12345');

    expect(response.headers['x-request-id']).toBe('proxy-12345');
  });

  it('replaces a request ID that is not a plain identifier', async () => {
    const response = await anonymousClient.get('/health').set('X-Request-Id', '<b>12345678</b>');

    expect(response.headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
  });

  it('has no password, email address or new token', async () => {
    const credentials = { email: 'private@example.com', password: 'correct horse battery' };

    const response = await anonymousClient.post('/auth/signup', credentials);

    await waitForLogLine(response);
    for (const secret of [...Object.values(credentials), response.body.token]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });

  it('has no bearer token or query string', async () => {
    const operator = await createOperator();

    await waitForLogLine(await operator.get('/operator/customers?query=otieno'));

    expect(logLines.join()).not.toContain(operator.token);
    expect(logLines.join()).not.toContain('otieno');
  });

  it('has the cause of a database error, but not the KYC data in its row', async () => {
    await executeStatement(context, sql`ALTER TABLE kyc_submissions ADD CHECK (false) NOT VALID`);
    const user = await createUser();

    const logLine = await waitForLogLine(await user.post('/kyc', IDENTITY).expect(500));

    expect(logLine).toContain('violates check constraint');
    expect(logLines.join()).not.toMatch(/Otieno|1991-03-14|Kildare|PA9182736/);
  });
});
