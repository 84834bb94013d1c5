import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/caseFixtures';
import { buildPage } from '../../support/fixtures';
import { createOperatorApp, CUSTOMER_SUMMARY } from '../../support/operatorFixtures';
import { pressButton, typeText } from '../../support/testApp';

const CASE_URL = '/operator/cases/case-1';
const DEPOSIT_CASE = buildCase({
  type: 'unmatched_deposit',
  subject: { amount: '10000.00', currency: 'AUD', payerName: 'A OKELLO', bankReference: 'NPP-1' },
  outcomes: ['assigned'],
});

/** Assigns the deposit to CUSTOMER_SUMMARY. The response is lost, and `assignee` has the credit. */
async function assignWithLostResponse(assignee) {
  const app = createOperatorApp();
  const details = { ...DEPOSIT_CASE.details, assignee };
  const closedCase = { ...DEPOSIT_CASE, status: 'closed', outcome: 'assigned', details };
  const customer = { ...CUSTOMER_SUMMARY, kycStatus: 'approved' };
  app.api.onGet(CASE_URL).reply(200, DEPOSIT_CASE);
  app.api.onGet('/operator/customers').reply(200, buildPage([customer]));
  app.api.onPost(`${CASE_URL}/resolve`).reply(() => {
    app.api.onGet(CASE_URL).reply(200, { ...closedCase, closedAt: closedCase.createdAt });
    return [502];
  });
  await app.open('OperatorCase', { caseId: 'case-1' });

  await pressButton('Assign');
  await pressButton(/Amina Okello/);
  await typeText('Reason', 'Saw the receipt');
  await pressButton('Credit wallet');
}

describe('An assignment whose response is lost', () => {
  it('returns to the case, which names the credited customer', async () => {
    await assignWithLostResponse({ id: CUSTOMER_SUMMARY.id, legalName: 'Amina Okello' });

    expect(screen.getByText('Deposit credited')).toBeOnTheScreen();
    expect(screen.getByText('Credited to')).toBeOnTheScreen();
  });

  it('is not reported as done when another customer has the credit', async () => {
    await assignWithLostResponse({ id: 'user-2', legalName: 'Grace Wanjiru' });

    expect(screen.getByText('Credit Amina Okello?')).toBeOnTheScreen();
    expect(screen.queryByText('Deposit credited')).not.toBeOnTheScreen();
  });
});
