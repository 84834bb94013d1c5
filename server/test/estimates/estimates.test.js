import { describe, expect, it, vi } from 'vitest';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';
import { createQuote, createRecipient, sendTransfer } from '../support/transfers.js';

const { anonymousClient, createApprovedUser } = await startTestServer();

describe('an estimate', () => {
  const requestEstimate = (query) =>
    anonymousClient.get('/estimates').query({ countryCode: 'KE', ...query });

  it.each([{ sendAud: '300' }, { receiveAmount: '45000' }])(
    'has the figures of a quote for %o, without an account',
    async (amount) => {
      const quote = await createQuote(await createApprovedUser(), amount);

      const { body } = await requestEstimate(amount).expect(200);

      const { countryCode, ...figures } = body;
      expect(countryCode).toBe('KE');
      expect(quote).toMatchObject(figures);
    },
  );

  it.each([
    [{ sendAud: '9.99' }, 'transfer_below_minimum', 'sendAud'],
    [{ receiveAmount: '9000000' }, 'transfer_above_maximum', 'receiveAmount'],
    [{ sendAud: '300', countryCode: 'FR' }, 'invalid_request', 'countryCode'],
    [{ sendAud: '300', receiveAmount: '45000' }, 'invalid_request', 'sendAud'],
    [{}, 'invalid_request', 'sendAud'],
  ])('refuses %o with %s', async (query, code, field) => {
    expect((await requestEstimate(query)).body).toMatchObject({ code, params: { field } });
  });
});

describe('the rates of a corridor', () => {
  async function startRateServer() {
    const server = await startIsolatedServer();
    async function getRates() {
      const user = await server.createUser();
      return (await user.get('/rates?countryCode=KE').expect(200)).body;
    }
    return { ...server, getRates };
  }

  it('has only the points that the source published, with the margin', async () => {
    const { gateways, runJobs, getRates, clock } = await startRateServer();
    clock.freezeAt('2026-08-01T02:00Z');
    vi.spyOn(gateways.rate, 'getCurrencyHistory').mockResolvedValue([
      { currency: 'KES', midRate: '70', date: '2026-07-01' },
      { currency: 'KES', midRate: '80', date: '2026-07-29' },
    ]);

    await runJobs();

    const { history } = await getRates();
    expect(history).toEqual([
      { date: '2026-07-29', rate: '78.8' },
      { date: '2026-08-01', rate: '83.725' },
    ]);
  });

  it('has no current rate and no new point while a sharp move is unconfirmed', async () => {
    const { gateways, runJobs, getRates, clock } = await startRateServer();
    await runJobs();
    clock.advanceBy({ days: 1 });
    gateways.rate.setCurrencyRate('KES', '850');

    await runJobs();

    const { rate, history } = await getRates();
    expect(rate).toBeNull();
    expect(history.at(-1)).toEqual({ date: '2026-06-01', rate: '83.725' });
  });
});

describe('the usual corridor on Home', () => {
  const UGANDAN_ACCOUNT = { countryCode: 'UG', providerCode: 'mtn', accountNumber: '0772418903' };
  const getUsualCountryCode = async (user) => (await user.get('/home')).body.usualCountryCode;

  it('is the most frequent destination, not the latest', async () => {
    const user = await createApprovedUser({ balances: { AUD: '100' } });
    const { id: recipientId } = await createRecipient(user, UGANDAN_ACCOUNT);
    await sendTransfer(user, { sendAud: '10' });
    await sendTransfer(user, { sendAud: '10' });
    await sendTransfer(user, { recipientId, sendAud: '10' });

    expect(await getUsualCountryCode(user)).toBe('KE');
  });

  it('is the country of a recipient before the first transfer', async () => {
    const user = await createApprovedUser();
    await createRecipient(user, UGANDAN_ACCOUNT);

    expect(await getUsualCountryCode(user)).toBe('UG');
  });
});
