import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { buildPage, NOW } from '../../support/fixtures';
import { createOperatorApp, OPERATOR_ID } from '../../support/operatorFixtures';
import { pressButton, pressControl } from '../../support/testApp';

const ACTION_CASES = [
  ['kyc_approved', {}, 'Approved an identity'],
  ['kyc_rejected', {}, 'Rejected an identity'],
  ['kyc_viewed', {}, 'Viewed an identity'],
  ['funding_rechecked', {}, 'Re-checked a top-up'],
  ['account_signed_out', {}, 'Signed out all devices'],
  ['account_email_corrected', {}, 'Corrected an email address'],
  ['account_address_corrected', {}, 'Corrected an address'],
  ['account_second_factor_reset', {}, 'Reset two-step sign-in'],
  ['transfer_released', {}, 'Released a transfer'],
  ['transfer_refunded', {}, 'Refunded a transfer'],
  ['transfer_rechecked', {}, 'Re-checked a payout'],
  ['transfer_resolved', { outcome: 'paid_out' }, 'Settled a stuck payout: Paid out'],
  ['transfer_returned', {}, 'Refunded a returned payout'],
  ['case_opened', { number: 'C-100042' }, 'Raised a suspicion in case C-100042'],
  ['case_resolved', { number: 'C-100042', outcome: 'handled' }, 'Closed case C-100042: Handled'],
  ['deposit_assigned', {}, 'Assigned a bank deposit'],
  ['account_frozen', {}, 'Froze an account'],
  ['account_unfrozen', {}, 'Unfroze an account'],
  [
    'otc_quoted',
    { asset: 'BTC', quotedPrice: '100100' },
    'Quoted BTC at $100,100.00 for an OTC request',
  ],
  ['otc_declined', { asset: 'BTC' }, 'Declined an OTC request'],
  ['price_set', { asset: 'EPT', aud: '0.45' }, 'Set the EPT price to $0.4500'],
  [
    'interest_rate_set',
    { asset: 'ETH', aprPct: '4.5', effectiveFrom: '2027-02-01' },
    'Set the ETH vault rate to 4.50% from 1 February 2027',
  ],
  [
    'interest_rate_deleted',
    { asset: 'ETH', aprPct: '4.5', effectiveFrom: '2027-02-01' },
    'Deleted the ETH vault rate of 4.50% from 1 February 2027',
  ],
  ['report_created', { number: 'R-1001' }, 'Exported transfers to R-1001'],
  ['report_downloaded', { number: 'R-1001' }, 'Downloaded R-1001'],
  [
    'report_reconciliation_downloaded',
    { date: '2027-02-01' },
    'Exported the reconciliation of 1 February 2027',
  ],
];

async function openAuditLog(entryOverrides, routeParams) {
  const entry = {
    id: 'entry-1',
    action: 'transfer_refunded',
    operatorEmail: 'priya@boab.test',
    customerId: 'user-1',
    customerEmail: 'amina@boab.test',
    resourceId: 'transfer-1',
    details: { reason: 'Sender reported a scam' },
    createdAt: NOW,
    ...entryOverrides,
  };
  const app = createOperatorApp();
  app.api.onGet('/operator/audit-log').reply(200, buildPage([entry]));
  await app.open('OperatorAuditLog', routeParams);
  return app;
}

describe('Audit log', () => {
  it.each(ACTION_CASES)('describes %s in plain words', async (action, details, expectedText) => {
    await openAuditLog({ action, details });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('has a case for every action in the API contract', () => {
    const contract = readFileSync('server/openapi/audit.yaml', 'utf8');
    const [, actionList] = contract.match(/enum:((?:\s+- \w+)+)/);

    expect(ACTION_CASES.map(([action]) => action)).toEqual(actionList.match(/\w+/g));
  });

  it('shows the customer, time, operator and reason', async () => {
    await openAuditLog();

    for (const text of ['amina@boab.test', '09:41 by priya@boab.test', 'Sender reported a scam'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the reference and the amount', async () => {
    await openAuditLog({ details: { reference: 'BOAB-7K2M-Q9XW', amountAud: '250.00' } });

    expect(screen.getByText('BOAB-7K2M-Q9XW · $250.00')).toBeOnTheScreen();
  });

  it('filters by topic and operator', async () => {
    const app = await openAuditLog();

    await pressControl('radio', 'Exports');
    await pressControl('radio', 'Only me');

    expect(app.listRequests('get', '/operator/audit-log').at(-1).params).toMatchObject({
      topic: 'report',
      operatorId: OPERATOR_ID,
    });
  });

  it('opens the resource of an entry', async () => {
    await openAuditLog();

    await pressButton(/Refunded a transfer/);

    expect(screen.getByText('to Grace Wanjiru')).toBeOnTheScreen();
  });

  it('filters by the customer in the route', async () => {
    const app = await openAuditLog({}, { customerId: 'user-1' });

    expect(app.listRequests('get', '/operator/audit-log')).toMatchObject([
      { params: { customerId: 'user-1' } },
    ]);
  });
});
