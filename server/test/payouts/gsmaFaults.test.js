import { describe, expect, it } from 'vitest';
import { advancePayout } from '../../src/modules/sending/transfers/payouts.js';
import { startAdapters } from '../gateways/setup.js';
import { listCases } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';
import { getTransfer, sendTransfer } from '../support/transfers.js';

const { context, createApprovedUser, createOperator } = await startTestServer();
const operator = await createOperator();

const CLOSED_ACCOUNT = { errorCategory: 'businessRule', errorCode: 'incorrectState' };
const INSUFFICIENT_FUNDS = { errorCategory: 'businessRule', errorCode: 'insufficientFunds' };

/** Sends a transfer, whose payout `runPayout` advances through the production adapter. */
async function setUpPayout(options) {
  const { gateways, mocks } = await startAdapters(options);
  const sender = await createApprovedUser({ balances: { AUD: '100' } });
  const transfer = await sendTransfer(sender, { sendAud: '100' });
  return {
    sender,
    provider: mocks.gsma,
    runPayout: () => advancePayout({ ...context, gateways }, transfer.id),
    getStatus: async () => (await getTransfer(sender, transfer)).status,
  };
}

describe('a payout through the GSMA adapter', () => {
  it('is refunded on any rejection after a token outage, which sent nothing', async () => {
    const { provider, runPayout, getStatus } = await setUpPayout();
    provider.injectFault('server_error', /token/);
    await expect(runPayout()).rejects.toThrow('token request');
    provider.rejectNextTransaction(INSUFFICIENT_FUNDS);

    await runPayout();

    expect(await getStatus()).toBe('refunded');
  });

  it('is refunded on a permanent rejection after a 503, when the provider has no record', async () => {
    const { provider, runPayout, getStatus } = await setUpPayout();
    provider.injectFault('server_error', /transactions/);
    await expect(runPayout()).rejects.toThrow('HTTP 503');
    provider.rejectNextTransaction(CLOSED_ACCOUNT);

    await runPayout();

    expect(await getStatus()).toBe('refunded');
  });

  it('goes to staff and is not resent, on a rejection after a 503 that can change', async () => {
    const { sender, provider, runPayout } = await setUpPayout();
    provider.injectFault('server_error', /transactions/);
    await expect(runPayout()).rejects.toThrow('HTTP 503');
    provider.rejectNextTransaction(INSUFFICIENT_FUNDS);

    expect(await runPayout()).toEqual({ isPending: false });

    const [{ id }] = await listCases(operator, sender);
    expect((await operator.get(`/operator/cases/${id}`)).body).toMatchObject({
      type: 'refused_payout',
      subject: {
        status: 'processing',
        providerResponse: {
          status: 'refused',
          detail: expect.stringContaining('insufficientFunds'),
        },
      },
    });
  });

  it('is paid out after its pollLimit, which it does not exceed', async () => {
    const { provider, runPayout, getStatus } = await setUpPayout({ isPayoutAsynchronous: true });
    provider.setPollLimit(2);
    provider.setOutcome('pending');
    for (let runCount = 0; runCount < 3; runCount += 1) await runPayout();
    provider.setOutcome('paid_out');

    await runPayout();

    expect(await getStatus()).toBe('paid_out');
    expect(provider.listPayouts()).toMatchObject([{ pollCount: 2 }]);
  });
});
