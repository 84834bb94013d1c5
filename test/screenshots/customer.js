import { ACCOUNTS, buyBitcoin, sendToAccount } from '../browser/apiSteps';
import { test } from '../browser/fixtures';
import { createOperatorCases } from '../browser/operatorCases';

const getPagePath = ({ id }) => `/operator/customers/${id}`;

async function createCaller(server) {
  const operator = await server.createUser({ role: 'operator', email: 'priya@boab.test' });
  const customer = await server.createUser({
    legalName: 'Amina Otieno',
    email: 'amina@boab.test',
    balances: { AUD: '4721.15', ETH: '1.2' },
  });
  await customer.put('/me/phone', { phone: '0491 570 156' });
  await customer.post('/vault/deposits', { asset: 'ETH', amount: '0.88' });
  await customer.post('/orders', {
    base: 'BTC',
    side: 'buy',
    type: 'limit',
    price: '90000',
    quoteAmount: '1000',
  });
  await operator.post(`${getPagePath(customer)}/notes`, { text: 'Prefers a call after 5 pm.' });
  await buyBitcoin(customer, '600');
  const transfer = await sendToAccount(customer, ACCOUNTS.KE, '250');
  await server.runJobs();
  const funding = await customer.post('/fundings', { amountAud: '777' });
  await server.runJobs();
  await customer.post('/cases', {
    type: 'problem_report',
    resourceType: 'funding',
    resourceId: funding.id,
    text: 'My card was charged, but the money is not in my wallet.',
  });
  return { operator, customer, transfer };
}

test('customer page and records', async ({ app, server, t, captureScreen }) => {
  const { operator, customer } = await createCaller(server);
  await app.openAs(operator, getPagePath(customer));
  await app.getText('+61 491 570 156').waitFor();
  await app.getText('Grace Wanjiru').waitFor();
  await captureScreen('operator-customer-filled');

  const records = {
    funding: [t('common.activity.funding.in'), t('customer.recheck.action')],
    trade: [t('common.activity.trade.in', { asset: 'Bitcoin' }), t('customer.fields.spread')],
    order: [`${t('orders.kinds.limitBuy')} · Bitcoin`, t('customer.fields.expiresAt')],
  };
  for (const [name, [rowText, loadedText]] of Object.entries(records)) {
    await app.getText(rowText).click();
    await app.getText(loadedText).waitFor();
    await captureScreen(`operator-record-${name}`);
    await app.pressButton(t('common.back'));
  }

  for (const tab of ['balances', 'notes', 'devices']) {
    await app.selectOption(t(`customer.tabs.${tab}`));
    await captureScreen(`operator-customer-${tab}`);
  }
  await app.pressButton(t('customer.account.title'));
  await captureScreen('operator-customer-account');
});

test('customer actions', async ({ app, server, t, captureScreen }) => {
  const { operator, customer, transfer } = await createCaller(server);
  await app.openAs(operator, getPagePath(customer));
  await app.pressButton(t('customer.actions'));
  await captureScreen('operator-customer-actions');

  await app.getText(t('customer.sign-out.action')).click();
  await app.typeText(t('operator.reason.label'), 'Left her phone on a tram.');
  await app.failRequests(`${getPagePath(customer)}/sign-out`);
  await app.pressButton(t('customer.sign-out.confirm'));
  await app.getText(t('errors.internal_error')).waitFor();
  await captureScreen('operator-customer-sign-out-failed');

  await app.pressButton(t('common.cancel'));
  for (const action of ['correct-email', 'correct-address']) {
    await app.pressButton(t('customer.actions'));
    await app.getText(t(`customer.${action}.action`)).click();
    await app.pressButton(t(`customer.${action}.confirm`));
    await captureScreen(`operator-customer-${action}-invalid`);
    await app.pressButton(t('common.back'));
  }

  await app.getText('Grace Wanjiru').click();
  await app.getText(t('customer.recall.action')).click();
  await captureScreen('operator-transfer-recall');

  const { caseId } = await operator.post(`/operator/transfers/${transfer.id}/recall`, {
    reason: 'Wrong number',
  });
  await app.openAs(customer, `/cases/${caseId}`);
  await app.getText(t('help.received.recall')).waitFor();
  await captureScreen('case-recall');
});

test('customer page states', async ({ app, server, t, captureScreen }) => {
  const { operator, largeCustomer } = await createOperatorCases(server);
  const path = getPagePath(largeCustomer);
  await operator.post(`${path}/sign-out`, { reason: 'Reported her phone stolen.' });
  await operator.post(`${path}/freeze`);

  await app.openAs(operator, path);
  await app.getText(t('operator.audit.actions.account_signed_out')).waitFor();
  await captureScreen('operator-customer-frozen');

  await app.getText(t('operator.audit.actions.account_signed_out')).click();
  await app.getText('Reported her phone stolen.').waitFor();
  await captureScreen('operator-record-staff-action');

  await app.suspendRequests(`${path}/identity`);
  await app.failRequests(`${path}/timeline`);
  await app.openAs(operator, path);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('operator-customer-partly-loaded');

  const closedCustomer = await server.createUser({ kycStatus: 'none', email: 'tom@example.com' });
  await closedCustomer.delete('/me');
  await app.openAs(operator, getPagePath(closedCustomer));
  await app.getText(t('customer.facts.dob')).waitFor();
  await captureScreen('operator-customer-closed');
});
