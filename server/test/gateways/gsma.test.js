import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildAccountNamePath } from '../../src/gateways/gsma/requests.js';
import { REPLY_FAULTS } from './mocks/mockServer.js';
import { buildPayout } from './payoutFixtures.js';
import { SHORT_TIMEOUT, startAdapters } from './setup.js';

const LIMIT_ERROR = { errorCategory: 'businessRule', errorCode: 'maxBalanceExceeded' };
const KENYAN_BANK_ACCOUNT = {
  method: 'bank',
  accountNumber: '0123456789',
  providerCode: 'KCBLKENX',
};

describe('GSMA adapter', () => {
  let gateway;
  let mocks;

  async function setUp(options) {
    const adapters = await startAdapters(options);
    gateway = adapters.gateways.payout;
    mocks = adapters.mocks;
  }

  beforeEach(() => setUp());

  it("sends mobile money as an international transfer with the sender's details", async () => {
    await gateway.submit(buildPayout());

    expect(mocks.gsma.listPayouts()[0]).toMatchObject({
      type: 'inttransfer',
      request: {
        amount: '8038',
        currency: 'KES',
        creditParty: [{ key: 'msisdn', value: '+254712345678' }],
        senderKyc: { subjectName: { fullName: 'Grace Otieno' }, postalAddress: { country: 'AU' } },
        internationalTransferInformation: { originCountry: 'AU', receivingCountry: 'KE' },
      },
    });
  });

  it('names the wallet that the sender chose', async () => {
    await gateway.submit(buildPayout({ countryCode: 'SN', providerCode: 'wave' }));

    expect(mocks.gsma.listPayouts()[0].walletProvider).toBe('wave');
  });

  it('gives a collection code the configured agent network', async () => {
    await setUp({ environment: { GSMA_AGENT_NETWORK: 'Posta' } });

    const result = await gateway.submit(buildPayout({ method: 'cash', providerCode: null }));

    expect(result.agentNetwork).toBe('Posta');
  });

  it('identifies an African bank by its BIC', async () => {
    await gateway.submit(buildPayout(KENYAN_BANK_ACCOUNT));

    expect(mocks.gsma.listPayouts()[0].request.creditParty).toEqual([
      { key: 'bankaccountno', value: '0123456789' },
      { key: 'swiftbic', value: 'KCBLKENX' },
    ]);
  });

  it('sends an Australian payout as a domestic transfer with the BSB as sortcode', async () => {
    await gateway.submit(
      buildPayout({ countryCode: 'AU', method: 'bank', providerCode: '062000' }),
    );

    const [{ type, request }] = mocks.gsma.listPayouts();
    expect(type).toBe('transfer');
    expect(request.creditParty).toContainEqual({ key: 'sortcode', value: '062000' });
  });

  it('looks up a bank account name by a composite identifier', () => {
    expect(buildAccountNamePath(KENYAN_BANK_ACCOUNT)).toBe(
      '/accounts/bankaccountno@0123456789$swiftbic@KCBLKENX/accountname',
    );
  });

  it.each([
    { ...LIMIT_ERROR, errordescription: 'Wallet is full' },
    {
      errorCategory: 'BusinessRule',
      errorCode: 'MaxBalanceExceeded',
      errorDescription: 'Wallet is full',
    },
  ])('fails a first attempt rejected with $errorCode', async (error) => {
    mocks.gsma.rejectNextTransaction(error);

    expect(await gateway.submit(buildPayout())).toMatchObject({
      status: 'failed',
      failureReason: 'Wallet is full',
      failureCause: 'recipient_limit',
    });
  });

  it('throws for a rejected resubmission that the provider has no record of', async () => {
    mocks.gsma.rejectNextTransaction(LIMIT_ERROR);

    await expect(gateway.submit({ ...buildPayout(), isResubmission: true })).rejects.toThrow(
      'maxBalanceExceeded',
    );
  });

  it('reports the original outcome for a rejected resubmission', async () => {
    const payout = buildPayout();
    await gateway.submit(payout);
    mocks.gsma.rejectNextTransaction(LIMIT_ERROR);

    expect(await gateway.submit({ ...payout, isResubmission: true })).toMatchObject({
      status: 'paid_out',
    });
  });

  it('reports the original outcome for a duplicate that is not marked as a resubmission', async () => {
    const payout = buildPayout();
    await gateway.submit(payout);

    expect(await gateway.submit(payout)).toMatchObject({ status: 'paid_out' });
  });

  it('throws when rate limited', async () => {
    mocks.gsma.rejectNextTransaction({
      errorCategory: 'businessRule',
      errorCode: 'rateLimitError',
    });

    await expect(gateway.submit(buildPayout())).rejects.toThrow('rateLimitError');
  });

  it('keeps a transactionStatus that is not configured pending', async () => {
    await setUp({ environment: { GSMA_SUCCESS_STATUSES: 'settled, delivered' } });

    expect(await gateway.submit(buildPayout())).toMatchObject({ status: 'pending' });
  });

  it('renews an expired access token', async () => {
    await gateway.submit(buildPayout());
    mocks.gsma.revokeTokens();

    expect(await gateway.submit(buildPayout())).toMatchObject({ status: 'paid_out' });
  });

  it('renews a token that is refused without a JSON body', async () => {
    mocks.gsma.injectFault('unauthorised_html', /transactions/);

    expect(await gateway.submit(buildPayout())).toMatchObject({ status: 'paid_out' });
    expect(mocks.gsma.countTokens()).toBe(2);
  });

  it('keeps a token until shortly before expires_in', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());
    const tokenCounts = [];

    for (const minutes of [0, 50, 5]) {
      vi.advanceTimersByTime(minutes * 60_000);
      await gateway.submit(buildPayout());
      tokenCounts.push(mocks.gsma.countTokens());
    }

    expect(tokenCounts).toEqual([1, 1, 2]);
  });

  it('falls back to the response lookup when a request state cannot be read', async () => {
    await setUp({ isPayoutAsynchronous: true });
    const payout = buildPayout();
    mocks.gsma.setOutcome('pending');
    const { payoutRef } = await gateway.submit(payout);
    mocks.gsma.setOutcome('paid_out');
    mocks.gsma.injectFault('server_error', /requeststates/);

    expect(await gateway.getStatus({ ...payout, payoutRef })).toMatchObject({ status: 'paid_out' });
  });

  it('throws when the client credentials are refused', async () => {
    await setUp({ environment: { GSMA_CLIENT_SECRET: 'revoked' } });

    await expect(gateway.submit(buildPayout())).rejects.toThrow('token request returned HTTP 401');
  });

  it('follows an absolute link on the configured origin', async () => {
    const payout = buildPayout();
    await gateway.submit(payout);
    mocks.gsma.setLinkPrefix(mocks.environment.GSMA_URL);

    expect(await gateway.getStatus(payout)).toMatchObject({ status: 'paid_out' });
  });

  it('refuses a link to another origin', async () => {
    const payout = buildPayout();
    await gateway.submit(payout);
    mocks.gsma.setLinkPrefix(mocks.frankfurter.url);

    await expect(gateway.getStatus(payout)).rejects.toThrow(`expected ${mocks.gsma.url}`);
  });

  it('throws, and does not report not_found, for an unknown payoutRef', async () => {
    await expect(gateway.getStatus({ ...buildPayout(), payoutRef: 'REF-9' })).rejects.toThrow(
      'HTTP 404',
    );
  });

  it.each(REPLY_FAULTS)('throws on %s in submit', async (fault) => {
    mocks.gsma.injectFault(fault, /transactions/);

    await expect(gateway.submit(buildPayout())).rejects.toThrow('GSMA transaction creation');
  });

  it.each(REPLY_FAULTS)('throws on %s in getStatus', async (fault) => {
    mocks.gsma.injectFault(fault, /responses/);

    await expect(gateway.getStatus(buildPayout())).rejects.toThrow('GSMA response lookup');
  });

  it('times out without a response', async () => {
    await setUp(SHORT_TIMEOUT);
    mocks.gsma.injectFault('no_response', /transactions/);

    await expect(gateway.submit(buildPayout())).rejects.toThrow('timeout');
  });
});
