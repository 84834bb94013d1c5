import { describe, expect, it } from 'vitest';
import { freezeAccount } from '../support/accounts.js';
import { listCases } from '../support/cases.js';
import { LISTED_NAME, sendToName } from '../support/sanctions.js';
import { startTestServer } from '../support/testServer.js';
import { cancelTransfer, getTransfer, sendTransfer } from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, createApprovedUser, createOperator } = await startTestServer();
const operator = await createOperator();

const createSender = () => createApprovedUser({ balances: { AUD: '10000' } });

async function createFlaggedTransfer() {
  const sender = await createSender();
  return { sender, transfer: await sendTransfer(sender, { sendAud: '10000' }) };
}

describe('a transfer under review', () => {
  it('says that it can be cancelled, and how long a review usually takes', async () => {
    const { sender, transfer } = await createFlaggedTransfer();

    expect(await getTransfer(sender, transfer)).toMatchObject({
      isCancellable: true,
      typicalReviewHours: 24,
    });
  });

  it('is refunded once, however often it is cancelled', async () => {
    const { sender, transfer } = await createFlaggedTransfer();

    await Promise.all([1, 2, 3].map(() => cancelTransfer(sender, transfer).expect(200)));

    expect(await getAvailableBalance(sender, 'AUD')).toBe('10000.00');
    expect(await listCases(operator, sender)).toMatchObject([{ outcome: 'refunded' }]);
  });

  it('is either cancelled or released when both happen at once', async () => {
    const { sender, transfer } = await createFlaggedTransfer();

    const [cancellation, release] = await Promise.all([
      cancelTransfer(sender, transfer),
      operator.post(`/operator/transfers/${transfer.id}/release`),
    ]);

    expect([cancellation.status, release.status].sort()).toEqual([200, 409]);
    expect(await getAvailableBalance(sender, 'AUD')).toBe(cancellation.ok ? '10000.00' : '0.00');
  });

  it('cannot be cancelled while its sender is frozen', async () => {
    const { sender, transfer } = await createFlaggedTransfer();
    await freezeAccount(context, sender);

    expect((await cancelTransfer(sender, transfer)).body.code).toBe('account_frozen');
    expect(await getTransfer(sender, transfer)).not.toHaveProperty('isCancellable');
  });

  it('cannot be cancelled while it is held for sanctions', async () => {
    const sender = await createSender();
    const transfer = await sendToName(sender, LISTED_NAME);

    const { body } = await cancelTransfer(sender, transfer).expect(409);

    expect(body.code).toBe('transfer_held');
    expect(await getTransfer(sender, transfer)).not.toHaveProperty('isCancellable');
  });
});

it('refuses to cancel a transfer that is on its way', async () => {
  const sender = await createSender();
  const transfer = await sendTransfer(sender, { sendAud: '100' });

  const { body } = await cancelTransfer(sender, transfer).expect(409);

  expect(body.code).toBe('transfer_not_cancellable');
});
