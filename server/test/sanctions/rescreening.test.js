import { describe, expect, it, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { addListedName, decideMatch, listCasesOfType, sendToName } from '../support/sanctions.js';
import { startTestServer } from '../support/testServer.js';
import { cancelTransfer, getTransfer, listStatuses } from '../support/transfers.js';

const server = await startTestServer();
const operator = await server.createOperator();

const createSender = (attributes, { createApprovedUser } = server) =>
  createApprovedUser({ balances: { AUD: '500' }, ...attributes });

describe('a change of the list', () => {
  it('screens existing customers, once', async () => {
    const user = await server.createApprovedUser({ legalName: 'Perpetua Lindqvist' });

    await addListedName(server, 'Perpetua Lindqvist');
    await server.runJobs();
    await decideMatch(operator, user, 'cleared');
    await addListedName(server, 'Perpetua Astrid Lindqvist');
    await server.runJobs();

    expect(await listCasesOfType(operator, user)).toMatchObject([{ outcome: 'cleared' }]);
  });

  it('flags a payout that has not been submitted', async () => {
    const sender = await createSender();
    const transfer = await sendToName(sender, 'Barnabas Quillfeather');

    await addListedName(server, 'Barnabas Quillfeather');
    await server.runJobs();

    const statuses = listStatuses(await getTransfer(sender, transfer));
    expect(statuses).toEqual(['created', 'processing', 'flagged']);
  });
});

describe('a payout that is listed after a submission without a response', () => {
  /** The provider has no record of the submission, but may still receive it. */
  async function createListedSubmission(name) {
    const sender = await createSender();
    await server.runJobs();
    const transfer = await sendToName(sender, name);
    vi.spyOn(server.gateways.payout, 'submit').mockRejectedValueOnce(new Error('Timed out'));
    await runQueuedJobs(server.context);
    const [[submission]] = server.gateways.payout.submit.mock.calls;
    vi.restoreAllMocks();

    await addListedName(server, name);
    await server.runJobs();
    return { sender, transfer, submission };
  }

  it('is held without being sent again', async () => {
    const { sender, transfer } = await createListedSubmission('Ignatius Thistlewood');

    expect((await getTransfer(sender, transfer)).status).toBe('processing');
    expect(await listCasesOfType(operator, sender, 'held_payout')).toHaveLength(1);
  });

  it('cannot be cancelled once its match is cleared, and is sent', async () => {
    const { sender, transfer } = await createListedSubmission('Cornelius Vandersnoot');
    await decideMatch(operator, sender, 'cleared');

    await cancelTransfer(sender, transfer).expect(409);

    await server.runJobs();
    expect((await getTransfer(sender, transfer)).status).toBe('paid_out');
  });

  it('is settled if the submission reaches the provider', async () => {
    const { sender, transfer, submission } = await createListedSubmission('Octavia Brambleworth');

    await server.gateways.payout.submit(submission);
    await server.runJobs();

    expect((await getTransfer(sender, transfer)).status).toBe('paid_out');
  });

  it('cannot be resolved as refunded while its match is open', async () => {
    const { transfer } = await createListedSubmission('Leopold Fizzlewick');
    const resolution = { outcome: 'refunded', reason: 'Reviewed' };

    const { body } = await operator.post(`/operator/transfers/${transfer.id}/resolve`, resolution);

    expect(body.code).toBe('transfer_held');
  });
});
