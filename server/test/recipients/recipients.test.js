import { describe, expect, it } from 'vitest';
import { insertRecipient } from '../../src/modules/sending/recipients/repository.js';
import { MAXIMUM_RECIPIENT_COUNT } from '../../src/modules/sending/recipients/service.js';
import { startTestServer } from '../support/testServer.js';
import {
  confirmQuote,
  createQuote,
  createRecipient,
  getTransfer,
  KENYAN_RECIPIENT,
  sendTransfer,
} from '../support/transfers.js';

const { context, createUser, createApprovedUser } = await startTestServer();

async function listNames(user) {
  const { body } = await user.get('/recipients').expect(200);
  return body.items.map((recipient) => recipient.name);
}

describe('POST /recipients', () => {
  it('stores the normalised number and the payout currency', async () => {
    const recipient = await createRecipient(await createUser(), { accountNumber: '0712 345 678' });

    expect(recipient).toMatchObject({ accountNumber: '+254712345678', payoutCurrency: 'KES' });
  });

  it.each([
    ['a mobile wallet', {}],
    ['a cash pickup', { method: 'cash', providerCode: undefined }],
  ])('returns the existing recipient for %s that is saved twice', async (_name, fields) => {
    const user = await createUser();
    const recipient = await createRecipient(user, { ...fields, accountNumber: '0712 345 678' });

    const repeat = await createRecipient(user, { ...fields, accountNumber: '+254712345678' });

    expect(repeat).toEqual(recipient);
  });

  it('names the field of an invalid number', async () => {
    const user = await createUser();

    const { body } = await user
      .post('/recipients', { ...KENYAN_RECIPIENT, accountNumber: '+256712345678' })
      .expect(400);

    expect(body.params).toMatchObject({ field: 'accountNumber', actualCountryCode: 'UG' });
  });

  it('refuses a recipient past the maximum count', async () => {
    const user = await createUser();
    const recipient = await createRecipient(user);
    for (let count = 1; count < MAXIMUM_RECIPIENT_COUNT; count += 1) {
      await insertRecipient(context, recipient);
    }

    const { body } = await user
      .post('/recipients', { ...KENYAN_RECIPIENT, name: 'Joy' })
      .expect(422);

    expect(body.code).toBe('too_many_recipients');
  });
});

describe('GET /recipients', () => {
  it('sorts by name regardless of case and accents', async () => {
    const user = await createUser();
    for (const name of ['Zola', 'Émile', 'amina']) await createRecipient(user, { name });

    expect(await listNames(user)).toEqual(['amina', 'Émile', 'Zola']);
  });

  it("omits another user's recipients", async () => {
    await createRecipient(await createUser());

    expect(await listNames(await createUser())).toEqual([]);
  });
});

describe('editing', () => {
  it('keeps the fields that PATCH omits', async () => {
    const user = await createUser();
    const recipient = await createRecipient(user);

    const { body } = await user
      .patch(`/recipients/${recipient.id}`, { name: 'Grace Njeri' })
      .expect(200);

    expect(body).toEqual({ ...recipient, name: 'Grace Njeri', version: 2 });
  });

  it('refuses a change that started from an outdated version', async () => {
    const user = await createUser();
    const { id, version } = await createRecipient(user);
    await user.patch(`/recipients/${id}`, { accountNumber: '0722 000 111' }).expect(200);

    const { body } = await user.put(`/recipients/${id}`, { ...KENYAN_RECIPIENT, version });

    expect(body.code).toBe('recipient_changed');
  });

  it('accepts a repeat of a change that took effect', async () => {
    const user = await createUser();
    const { id, version } = await createRecipient(user);
    const sendChange = () => user.patch(`/recipients/${id}`, { name: 'Grace Njeri', version });
    const { body: recipient } = await sendChange().expect(200);

    expect((await sendChange()).body).toEqual(recipient);
  });

  it('validates the kept number against a patched country', async () => {
    const user = await createUser();
    const { id } = await createRecipient(user);

    const { body } = await user
      .patch(`/recipients/${id}`, { countryCode: 'UG', providerCode: 'mtn' })
      .expect(400);

    expect(body.code).toBe('foreign_mobile_number');
  });

  it('keeps no field that PUT omits', async () => {
    const user = await createUser();
    const { id } = await createRecipient(user);

    const { body } = await user
      .put(`/recipients/${id}`, { ...KENYAN_RECIPIENT, providerCode: undefined })
      .expect(400);

    expect(body.code).toBe('unknown_provider');
  });
});

it.each([
  ['put', { ...KENYAN_RECIPIENT, accountNumber: '0722 000 111' }],
  ['patch', { accountNumber: '0722 000 111' }],
  ['delete', undefined],
])('invalidates an unused quote on %s', async (method, requestBody) => {
  const user = await createApprovedUser({ balances: { AUD: '200' } });
  const quote = await createQuote(user, { sendAud: '100' });
  await user[method](`/recipients/${quote.recipientId}`, requestBody);

  const { body } = await confirmQuote(user, quote);

  expect(body.code).toBe('quote_invalidated');
});

it.each([['get'], ['put', KENYAN_RECIPIENT], ['patch', { name: 'Joy' }], ['delete']])(
  "responds with 404 to %s on another user's recipient",
  async (method, requestBody) => {
    const { id } = await createRecipient(await createUser());
    const otherUser = await createUser();

    const { status } = await otherUser[method](`/recipients/${id}`, requestBody);

    expect(status).toBe(404);
  },
);

it('refuses to quote to a deleted recipient', async () => {
  const user = await createApprovedUser();
  const { id } = await createRecipient(user);
  await user.delete(`/recipients/${id}`).expect(204);

  const { status } = await user.post('/quotes', { recipientId: id, sendAud: '100' });

  expect(status).toBe(404);
});

it('acceptance check 11: a deleted recipient leaves the list and stays on past transfers', async () => {
  const user = await createApprovedUser({ balances: { AUD: '200' } });
  const transfer = await sendTransfer(user, { sendAud: '100' });

  await user.delete(`/recipients/${transfer.recipientId}`).expect(204);

  expect(await listNames(user)).toEqual([]);
  expect((await getTransfer(user, transfer)).recipient.name).toBe('Grace Wanjiru');
});

describe("a recipient's town and purpose", () => {
  const details = { town: 'Kisumu', purpose: 'education' };

  it('are kept by an edit that omits them', async () => {
    const user = await createUser();
    const { id } = await createRecipient(user, { ...details, town: ' Kisumu ' });

    const { body } = await user.put(`/recipients/${id}`, { ...KENYAN_RECIPIENT, name: 'Grace W' });

    expect(body).toMatchObject({ name: 'Grace W', ...details });
  });

  it('are added when the same recipient is saved again', async () => {
    const user = await createUser();
    const { id } = await createRecipient(user);

    expect(await createRecipient(user, details)).toMatchObject({ id, ...details });
  });
});
