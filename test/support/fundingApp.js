import { NOW } from './fixtures';
import { createTestApp } from './testApp';

export const FUNDING_URL = '/fundings/funding-1';
export const PENDING_FUNDING = {
  id: 'funding-1',
  userId: 'user-1',
  amountAud: '200.00',
  processorRef: 'pay_1',
  reference: 'BOAB-7K2M-Q9XW',
  status: 'pending',
  stage: 'awaiting_payment',
  failureCause: null,
  failureReason: null,
  checkoutUrl: 'https://checkout.boab.test/pay_1',
  createdAt: NOW,
  updatedAt: NOW,
};

export const setFunding = (app, changes) =>
  app.api.onGet(FUNDING_URL).reply(200, { ...PENDING_FUNDING, ...changes });

export function createFundingApp() {
  const app = createTestApp({ balances: { AUD: '50.00' } });
  app.api.onPost('/fundings').reply(201, PENDING_FUNDING);
  setFunding(app);
  return app;
}

export async function openFundingForm(params) {
  const app = createFundingApp();
  await app.open('FundWallet', params);
  return app;
}
