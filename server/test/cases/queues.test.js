import { randomUUID } from 'node:crypto';
import { subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { openCase } from '../../src/modules/core/cases/service.js';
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

  it('pages by age when a case opens about an earlier event', async () => {
    const { clock, context, createOperator } = await startIsolatedServer();
    const operator = await createOperator();
    for (const ageSeconds of [60, 900, 60]) {
      const createdAt = subSeconds(clock.now(), ageSeconds);
      await openCase(context, { type: 'rate_jump', subjectId: randomUUID(), createdAt });
    }
    const getPage = async (cursor) =>
      (await operator.get('/operator/cases').query({ queue: 'stuck_transfers', limit: 2, cursor }))
        .body;

    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.nextCursor);

    expect(firstPage.items.map(({ ageSeconds }) => ageSeconds)).toEqual([900, 60]);
    expect(secondPage).toMatchObject({ items: [{ ageSeconds: 60 }], nextCursor: null });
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
