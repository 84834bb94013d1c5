import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { buildPage, NOW } from '../../support/fixtures';
import { createOperatorApp } from '../../support/operatorFixtures';
import { pressButton } from '../../support/testApp';

const ACTION_CASES = [
  ['address_corrected', {}, 'Corrected an address'],
  ['kyc_approved', {}, 'Approved an identity'],
  ['kyc_rejected', {}, 'Rejected an identity'],
  ['transfer_released', {}, 'Released a transfer'],
  ['transfer_refunded', {}, 'Refunded a transfer'],
  ['transfer_rechecked', {}, 'Re-checked a payout'],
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
