import { describe, expect, it } from 'vitest';
import { submitKyc } from '../support/kyc.js';
import { createOtcRequest } from '../support/otc.js';
import { startIsolatedServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

async function listQueues(operator) {
  return (await operator.get('/operator/queues').expect(200)).body.items;
}

describe('operator queues', () => {
  it('reports the count of each queue and the age of its oldest item', async () => {
    const { clock, createApprovedUser, createOperator, createUser } = await startIsolatedServer();
    const customer = await createApprovedUser({ balances: { AUD: '80000' } });
    await createUser({ kycStatus: 'pending' });
    clock.advanceBy({ minutes: 1 });
    await sendTransfer(customer, { sendAud: '10000' });
    clock.advanceBy({ minutes: 1 });
    await sendTransfer(customer, { sendAud: '100' });
    clock.advanceBy({ minutes: 15 });
    await createOtcRequest(customer);
    await createUser({ kycStatus: 'pending' });

    expect(await listQueues(await createOperator())).toEqual([
      { name: 'kyc', count: 2, oldestAgeSeconds: 17 * 60 },
      { name: 'flagged_transfers', count: 1, oldestAgeSeconds: 16 * 60 },
      { name: 'stuck_transfers', count: 1, oldestAgeSeconds: 15 * 60 },
      { name: 'otc', count: 1, oldestAgeSeconds: 0 },
      { name: 'support', count: 0, oldestAgeSeconds: null },
      { name: 'complaints', count: 0, oldestAgeSeconds: null },
      { name: 'sanctions', count: 0, oldestAgeSeconds: null },
      { name: 'frozen_assets', count: 0, oldestAgeSeconds: null },
      { name: 'chargebacks', count: 0, oldestAgeSeconds: null },
      { name: 'bank_deposits', count: 0, oldestAgeSeconds: null },
      { name: 'monitoring', count: 0, oldestAgeSeconds: null },
      { name: 'suspicious_matters', count: 0, oldestAgeSeconds: null },
    ]);
  });

  it('counts no submission that is decided or whose account is closed', async () => {
    const { createOperator, createUser } = await startIsolatedServer();
    const operator = await createOperator();
    const submission = await submitKyc(await createUser());
    await operator.post(`/operator/kyc/${submission.id}/approve`).expect(200);
    await (await createUser({ kycStatus: 'pending' })).delete('/me').expect(204);

    expect(await listQueues(operator)).toContainEqual({
      name: 'kyc',
      count: 0,
      oldestAgeSeconds: null,
    });
  });
});
