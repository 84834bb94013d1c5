import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { submitKyc } from '../support/kyc.js';
import { startIsolatedServer } from '../support/testServer.js';
import { createRecipient, sendAndPayOut } from '../support/transfers.js';

const REPORTS_PATH = '/operator/transfer-reports';

/** Starts a server that has paid out one transfer to Kenya, on Monday 1 June 2026. */
async function startWithTransfer(recipientFields = { town: 'Kisumu', purpose: 'education' }) {
  const server = await startIsolatedServer();
  const operator = await server.createOperator();
  const sender = await server.createUser({ email: 'amina@boab.test', balances: { AUD: '20000' } });
  const { id } = await submitKyc(sender, { docNumber: 'PA1234567', docIssuer: 'Kenya' });
  await operator.post(`/operator/kyc/${id}/approve`, { verificationMethod: 'electronic' });
  const recipient = await createRecipient(sender, recipientFields);
  const transfer = await sendAndPayOut(server, sender, {
    recipientId: recipient.id,
    sendAud: '100',
  });

  const listUnreported = async () =>
    (await operator.get('/operator/unreported-transfers').expect(200)).body.items;
  const createReport = async () => (await operator.post(REPORTS_PATH).expect(201)).body;
  const downloadFile = async (report) =>
    (await operator.get(`${REPORTS_PATH}/${report.id}/file`).expect(200)).text;
  const exportRecords = async () =>
    parse(await downloadFile(await createReport()), { bom: true, columns: true });

  const steps = { listUnreported, createReport, downloadFile, exportRecords };
  return { server, operator, sender, recipient, transfer, ...steps };
}

describe('the unreported transfers', () => {
  it('omit a local transfer, and one that the provider was never sent', async () => {
    const { server, sender, transfer, listUnreported } = await startWithTransfer();
    const { handle } = await server.createApprovedUser();
    await sendAndPayOut(server, sender, { handle, sendAud: '100' });
    await sendAndPayOut(server, sender, { sendAud: '10000' });

    expect(await listUnreported()).toMatchObject([{ id: transfer.id }]);
  });

  it('are overdue after the tenth business day', async () => {
    const { server, listUnreported } = await startWithTransfer();

    server.clock.freezeAt('2026-06-15T23:59:00+10:00');
    expect(await listUnreported()).toMatchObject([{ dueDate: '2026-06-15', isOverdue: false }]);

    server.clock.advanceBy({ minutes: 1 });
    expect(await listUnreported()).toMatchObject([{ isOverdue: true }]);
  });

  it('take a missing town and purpose from a later edit of the recipient', async () => {
    const { sender, recipient, listUnreported } = await startWithTransfer({});
    const details = { town: 'Nakuru', purpose: 'medical' };

    await sender.patch(`/recipients/${recipient.id}`, details).expect(200);

    expect(await listUnreported()).toMatchObject([{ recipient: details }]);
  });
});

describe('a report', () => {
  it('has the sender, the recipient, the dates, the amounts and the purpose', async () => {
    const { transfer, exportRecords } = await startWithTransfer();

    expect(await exportRecords()).toMatchObject([
      {
        Reference: transfer.reference,
        'Date sent': '2026-06-01',
        'Date paid out': '2026-06-01',
        Status: 'Paid out',
        'Amount paid by sender (AUD)': '100.00',
        'Payout amount': '8038',
        'Payout currency': 'KES',
        Purpose: 'Education',
        'Sender name': 'Amina Okello',
        'Sender date of birth': '1990-01-01',
        'Sender street address': '12 Wattle Street',
        'Sender ID number': 'PA1234567',
        'Sender ID issuer': 'Kenya',
        'Sender ID verified by': 'Electronic check',
        'Recipient name': 'Grace Wanjiru',
        'Recipient town': 'Kisumu',
        'Recipient country': 'Kenya',
      },
    ]);
  });

  it('keeps a formula as text', async () => {
    const { exportRecords } = await startWithTransfer({ town: '=1+1' });

    expect(await exportRecords()).toMatchObject([{ 'Recipient town': "'=1+1" }]);
  });

  it('shows a returned payout as refunded', async () => {
    const { operator, transfer, exportRecords } = await startWithTransfer();

    await operator.post(`/operator/transfers/${transfer.id}/return`, { reason: 'Account closed' });

    expect(await exportRecords()).toMatchObject([{ Status: 'Refunded' }]);
  });

  it('has each transfer once, also when two operators export together', async () => {
    const { server, operator, listUnreported } = await startWithTransfer();
    const operators = [operator, await server.createOperator()];

    const responses = await Promise.all(operators.map((client) => client.post(REPORTS_PATH)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await operator.get(REPORTS_PATH)).body.items).toMatchObject([{ transferCount: 1 }]);
    expect(await listUnreported()).toEqual([]);
  });

  it('gives the same file after its transfer changes, and audits each download', async () => {
    const { operator, transfer, createReport, downloadFile } = await startWithTransfer();
    const report = await createReport();
    const expectedFile = await downloadFile(report);
    await operator.post(`/operator/transfers/${transfer.id}/return`, { reason: 'Account closed' });

    expect(await downloadFile(report)).toBe(expectedFile);

    const { body } = await operator.get('/operator/audit-log').query({ topic: 'report' });
    const details = { number: report.number, count: 1, amountAud: '100.00' };
    expect(body.items).toMatchObject([
      { action: 'report_downloaded', details },
      { action: 'report_downloaded', details },
      { action: 'report_created', details },
    ]);
  });
});
