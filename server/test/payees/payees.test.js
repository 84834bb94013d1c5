import { describe, expect, it } from 'vitest';
import { formatPayee } from '../../src/modules/sending/payees/responses.js';
import { startTestServer } from '../support/testServer.js';

const { createUser, createApprovedUser } = await startTestServer();
const sender = await createApprovedUser();
const payee = await createApprovedUser({ handle: 'kofi', legalName: 'Kofi Yaw Mensah' });

function requestPayee(identifier) {
  return sender.get(`/payees/${encodeURIComponent(identifier)}`);
}

describe('GET /payees/{identifier}', () => {
  it.each(['kofi', ' @Kofi ', '@ kofi', '\u202a@kofi\u202c'])(
    'finds the handle typed as %j',
    async (text) => {
      expect((await requestPayee(text)).body).toEqual({ handle: 'kofi', name: 'Kofi M.' });
    },
  );

  it('finds a wallet ID typed in groups', async () => {
    const { body } = await requestPayee(payee.walletId.match(/.{4}/g).join(' '));

    expect(body.handle).toBe('kofi');
  });

  it('responds identically for an unverified user as for an unknown handle', async () => {
    const unverifiedUser = await createUser({ kycStatus: 'pending' });

    const { body } = await requestPayee(unverifiedUser.handle).expect(404);

    expect(body).toEqual((await requestPayee('nobody')).body);
  });

  it("refuses the sender's own handle", async () => {
    expect((await requestPayee(sender.handle)).body.code).toBe('payee_is_sender');
  });
});

describe('formatPayee', () => {
  it.each([
    ['N’Guessan Kouamé-Traoré', 'N’Guessan K.'],
    ['Awa Éboué', 'Awa É.'],
    ["Ng'ang'a", "Ng'ang'a"],
  ])('shows %s as %s', (legalName, expectedName) => {
    expect(formatPayee({ legalName }).name).toBe(expectedName);
  });
});
