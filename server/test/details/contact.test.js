import { describe, expect, it } from 'vitest';
import { getContactHistory } from '../../src/modules/identity/details/service.js';
import { findIdentity } from '../../src/modules/identity/kyc/service.js';
import { receiveEmails } from '../support/emails.js';
import { NEW_ADDRESS } from '../support/kyc.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, createUser, createApprovedUser } = server;
const operator = await server.createOperator();

const changeAddress = (user, address = NEW_ADDRESS) => user.put('/me/address', { address });

describe('the phone number', () => {
  it.each([
    ['0491 570 006', '+61 491 570 006'],
    ['\u202A+61 (0)491-570-006\u202C', '+61 491 570 006'],
    ['(02) 9374 4000', '+61 2 9374 4000'],
    ['0011 254 712 345678', '+254 712 345678'],
  ])('stores %j as %s', async (phone, expectedPhone) => {
    const { body } = await (await createUser()).put('/me/phone', { phone }).expect(200);

    expect(body.phone).toBe(expectedPhone);
  });

  it.each(['0491 570', 'call me', ''])('refuses %j', async (phone) => {
    const { body } = await (await createUser()).put('/me/phone', { phone }).expect(400);

    expect(body).toMatchObject({ code: 'invalid_phone', params: { field: 'phone' } });
  });

  it('finds its customer in the console', async () => {
    const user = await createUser();
    await user.put('/me/phone', { phone: '+61491570156' }).expect(200);

    const { body } = await operator.get('/operator/customers').query({ query: '0491 570 156' });

    expect(JSON.stringify(body.items)).toContain(user.id);
  });

  it('stays in the history once removed', async () => {
    const user = await createUser();
    await user.put('/me/phone', { phone: '0491 570 006' }).expect(200);

    await user.put('/me/phone', { phone: null }).expect(200);

    expect(await getContactHistory(context, user.id)).toMatchObject({
      phone: null,
      phoneHistory: [{ phone: null }, { phone: '+61 491 570 006' }],
    });
  });
});

describe('the address', () => {
  it('keeps the earlier one, and ignores a repeated request', async () => {
    const user = await createApprovedUser();
    const { submission } = (await user.get('/kyc')).body;

    await changeAddress(user).expect(200);
    const { body } = await changeAddress(user).expect(200);

    expect(body.addresses).toMatchObject([
      { address: NEW_ADDRESS },
      { address: submission.address },
    ]);
  });

  it('becomes the address of the identity that payouts use', async () => {
    const user = await createApprovedUser();

    await changeAddress(user).expect(200);

    expect((await findIdentity(context, user.id)).address).toEqual(NEW_ADDRESS);
  });

  it('sends a security email', async () => {
    const user = await createApprovedUser();

    await changeAddress(user).expect(200);

    expect((await receiveEmails(server, user.email)).at(-1).subject).toBe(
      'Your home address has changed',
    );
  });

  it('is validated as in a verification', async () => {
    const { body } = await changeAddress(await createApprovedUser(), {
      ...NEW_ADDRESS,
      line1: 'PO Box 12',
    });

    expect(body).toMatchObject({
      code: 'street_address_required',
      params: { field: 'address.line1' },
    });
  });

  it.each([
    ['kyc_required', { kycStatus: 'pending' }],
    ['account_frozen', { kycStatus: 'approved', isFrozen: true }],
  ])('is refused with %s', async (expectedCode, attributes) => {
    expect((await changeAddress(await createUser(attributes))).body.code).toBe(expectedCode);
  });
});
