import { expect } from 'vitest';
import { getProcessorRef, getTransfer, sendCardTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

/** Returns the steps of a transfer by card on `server`. */
export function createCardTransferSteps(server) {
  const { gateways, createApprovedUser, runJobs } = server;

  /** Creates a transfer of AUD 300 by card, from a wallet of AUD 50. */
  async function startCardTransfer({ availableAud = '50', sender, ...fields } = {}) {
    const user = sender ?? (await createApprovedUser({ balances: { AUD: availableAud } }));
    const transfer = await sendCardTransfer(user, { sendAud: '300', ...fields });
    return { user, transfer, processorRef: await getProcessorRef(user, transfer) };
  }

  async function approvePayment({ processorRef }, receivedAud) {
    gateways.funding.approvePayment(processorRef, receivedAud);
    await runJobs();
  }

  async function declinePayment({ processorRef }) {
    gateways.funding.declinePayment(processorRef);
    await runJobs();
  }

  const getStatus = async ({ user, transfer }) => (await getTransfer(user, transfer)).status;

  async function listNotificationTypes({ user }) {
    return (await user.get('/notifications')).body.items.map(({ type }) => type);
  }

  async function expectWallet({ user }, available, locked = '0.00') {
    expect(await getWallet(user, 'AUD')).toMatchObject({ available, locked });
  }

  return {
    startCardTransfer,
    approvePayment,
    declinePayment,
    getStatus,
    listNotificationTypes,
    expectWallet,
  };
}
