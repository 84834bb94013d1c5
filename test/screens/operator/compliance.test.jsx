import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/caseFixtures';
import { buildPage, NOW } from '../../support/fixtures';
import { buildFlaggedTransfer, createOperatorApp } from '../../support/operatorFixtures';
import { pressButton, typeText } from '../../support/testApp';

const CASE_URL = '/operator/cases/case-1';
const REPORTS_URL = '/operator/transfer-reports';
const TRANSFER_URL = '/operator/transfers/transfer-1';

async function openCase(overrides) {
  const app = createOperatorApp();
  app.api.onGet(CASE_URL).reply(200, buildCase(overrides));
  await app.open('OperatorCase', { caseId: 'case-1' });
  return app;
}

async function openTransfer(overrides, otherTransfers = []) {
  const app = createOperatorApp();
  const transfer = buildFlaggedTransfer(overrides);
  app.api.onGet(TRANSFER_URL).reply(200, transfer);
  app.api.onGet('/operator/transfers').reply(200, buildPage([transfer, ...otherTransfers]));
  await app.open('OperatorTransfer', { transferId: 'transfer-1' });
  return app;
}

describe('Monitoring', () => {
  it('names the senders who paid one account', async () => {
    await openCase({
      type: 'shared_account',
      customer: null,
      details: { recipientName: 'Grace Wanjiru', count: 60, amountAud: '12000.00' },
      subject: { transfers: [buildFlaggedTransfer()] },
      outcomes: ['no_concern', 'escalated'],
    });

    expect(screen.getByText('60 transfers · $12,000.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Amina Okello/ })).toBeOnTheScreen();
  });

  it('records the report number of a suspicious matter', async () => {
    const matter = { type: 'suspicious_matter', subject: null, outcomes: ['reported'] };
    const app = await openCase(matter);
    app.mockAction(CASE_URL, 'resolve', buildCase(matter));

    await pressButton('Record report');
    await typeText('AUSTRAC report number', '48213');
    await typeText('Reason', 'Lodged today');
    await pressButton('Close as reported');

    expect(app.listRequests('post', `${CASE_URL}/resolve`)).toMatchObject([
      { body: { outcome: 'reported', reportNumber: '48213', reason: 'Lodged today' } },
    ]);
  });
});

describe('A transfer', () => {
  it("under review shows the sender's other transfers and a frozen party", async () => {
    const otherTransfer = buildFlaggedTransfer({ id: 'transfer-0', sendAud: '750.00' });

    await openTransfer({ isSenderFrozen: true }, [otherTransfer]);

    expect(screen.getByText("The sender's account is frozen.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /\$750\.00/ })).toBeOnTheScreen();
  });

  it('that was paid out can be recorded as returned', async () => {
    const app = await openTransfer({ laterStatuses: ['processing', 'paid_out'] });
    const laterStatuses = ['processing', 'paid_out', 'failed', 'refunded'];
    app.mockAction(TRANSFER_URL, 'return', buildFlaggedTransfer({ laterStatuses }));

    await pressButton('Record a return');
    await typeText('Reason', 'The account was closed');
    await pressButton('Refund transfer');

    expect(screen.getByText('Refunded to the wallet')).toBeOnTheScreen();
  });
});

describe('Transfer reports', () => {
  it('shows an export whose response is lost', async () => {
    const app = createOperatorApp();
    const transfer = buildFlaggedTransfer({ dueDate: '2027-03-15' });
    const report = { id: 'report-1', number: 'R-1001', transferCount: 1, totalAud: '10000.00' };
    app.api.onGet('/operator/unreported-transfers').reply(200, buildPage([transfer]));
    app.api.onGet(REPORTS_URL).reply(200, buildPage([]));
    app.api.onPost(REPORTS_URL).reply(() => {
      app.api.onGet(REPORTS_URL).reply(200, buildPage([{ ...report, createdAt: NOW }]));
      return [502];
    });
    await app.open('OperatorTransferReports');

    await pressButton('Export transfers');
    await pressButton('Create file');

    expect(screen.getByText('R-1001')).toBeOnTheScreen();
  });
});

describe('Reconciliation', () => {
  it('shows the movements of the previous day, and shares its file', async () => {
    const app = createOperatorApp();
    const lines = [{ account: 'payout', amountIn: '0.00', amountOut: '96.00' }];
    const currencies = [
      { currency: 'AUD', openingBalance: '100.00', lines, closingBalance: '4.00' },
    ];
    app.api.onGet('/operator/reconciliation').reply(200, { today: '2027-03-01', currencies });
    app.api.onGet('/operator/reconciliation/file').reply(200, 'Date');
    await app.open('OperatorReconciliation');

    await pressButton('Previous day');
    await pressButton('Export CSV');

    expect(screen.getByText('Payout provider')).toBeOnTheScreen();
    expect(screen.getByText('Closing balance')).toBeOnTheScreen();
    expect(app.device.shareCsv).toHaveBeenCalledWith({
      fileName: 'boab-reconciliation-2027-02-28.csv',
      content: '\uFEFFDate',
    });
  });
});
