import { afterEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { KENYAN_RECIPIENT } from '../support/transfers.js';

const { createApprovedUser, createUser, gateways } = await startTestServer();
const user = await createApprovedUser();

afterEach(() => vi.restoreAllMocks());

function checkName(fields, client = user) {
  return client.post('/recipients/name-checks', {
    ...KENYAN_RECIPIENT,
    name: 'amina wanjiru',
    ...fields,
  });
}

it.each([
  { accountNumber: '0700 000 002', result: 'match', accountName: 'Amina Wanjiru' },
  { accountNumber: '0700 000 003', result: 'mismatch', accountName: 'Joseph Kamau' },
  { accountNumber: '0712 345 678', result: 'unavailable', accountName: null },
])('responds with $result for $accountNumber', async ({ accountNumber, ...expectedBody }) => {
  const { body } = await checkName({ accountNumber }).expect(200);

  expect(body).toEqual(expectedBody);
});

it('responds with unavailable when the gateway fails', async () => {
  vi.spyOn(gateways.payout, 'findAccountName').mockRejectedValue(new Error('Request timed out'));

  const { body } = await checkName({ accountNumber: '0700 000 002' }).expect(200);

  expect(body.result).toBe('unavailable');
});

it('looks up no name for cash pickup, which pays no account', async () => {
  const { body } = await checkName({ method: 'cash', accountNumber: '0700 000 003' }).expect(200);

  expect(body.result).toBe('unavailable');
});

it('reveals no name to an unverified user', async () => {
  const { body } = await checkName({ accountNumber: '0700 000 002' }, await createUser()).expect(
    200,
  );

  expect(body.accountName).toBeNull();
});

it('names the field of an invalid number', async () => {
  const { body } = await checkName({ accountNumber: '0712' }).expect(400);

  expect(body.params.field).toBe('accountNumber');
});
