import { ACCOUNTS, fundByCard, LONG_NAME, sendToAccount } from '../browser/apiSteps';
import { test } from '../browser/fixtures';
import { createOperatorCases } from '../browser/operatorCases';

async function getCase(operator, type) {
  const { items } = await operator.get('/operator/cases?limit=100');
  const { id } = items.find((staffCase) => staffCase.type === type);
  return operator.get(`/operator/cases/${id}`);
}

async function captureCase({ app, captureScreen }, operator, { id, number, type }) {
  await app.openAs(operator, `/operator/cases/${id}`);
  await app.getText(number).first().waitFor();
  await captureScreen(`case-type-${type.replaceAll('_', '-')}`);
}

async function captureTypes(fixtures, operator, types) {
  for (const type of types) await captureCase(fixtures, operator, await getCase(operator, type));
}

/** Captures the types that the stand-in server cannot cause quickly, each as a change to a real case. */
async function captureVariants(fixtures, operator, baseType, changesByType) {
  const baseCase = await getCase(operator, baseType);
  for (const [type, { subject, ...changes }] of Object.entries(changesByType)) {
    const variant = { ...baseCase, ...changes, type, subject: { ...baseCase.subject, ...subject } };
    await fixtures.app.replaceResponse(`/operator/cases/${baseCase.id}`, variant);
    await captureCase(fixtures, operator, variant);
  }
}

const buildResponse = (fields) => ({ receivedAt: new Date().toISOString(), ...fields });

test('payout cases', async ({ app, server, captureScreen }) => {
  const { operator, customer } = await createOperatorCases(server);
  const heldSender = await server.createUser({ legalName: LONG_NAME, balances: { AUD: '900' } });
  await sendToAccount(heldSender, ACCOUNTS.KE, '900');
  await heldSender.post('/me/freeze', {});
  await customer.post('/otc', { base: 'BTC', side: 'buy', amount: '250000' });
  await server.runJobs();

  const fixtures = { app, captureScreen };
  const types = ['verification', 'flagged_transfer', 'held_payout', 'otc_request', 'self_freeze'];
  await captureTypes(fixtures, operator, types);
  await captureVariants(fixtures, operator, 'stuck_payout', {
    refused_payout: {
      subject: { providerResponse: buildResponse({ status: 'refused', detail: 'HTTP 400' }) },
    },
    uncollected_cash: { subject: { hasCollectionCode: true } },
    contradicted_payout: {
      outcomes: ['handled', 'payout_returned'],
      subject: {
        status: 'paid_out',
        providerResponse: buildResponse({ status: 'failed', detail: 'The account is closed' }),
      },
    },
  });

  await app.openAs(operator, '/operator/queues/stuck_transfers');
  await app.getText(LONG_NAME).waitFor();
  await captureScreen('operator-stuck-mixed');
});

test('card cases', async ({ app, server, captureScreen }) => {
  const operator = await server.createOperator();
  const customer = await server.createUser({ email: 'amina@example.com' });
  for (const outcome of ['failed', 'failed', 'failed', 'mismatched']) {
    const { id } = await customer.post('/fundings', { amountAud: '200' });
    await server.setFundingOutcome(id, outcome);
    await server.runJobs();
  }

  const fixtures = { app, captureScreen };
  const buildSubject = (status, responseStatus, receivedAud = null) => ({
    status,
    processorResponse: buildResponse({
      status: responseStatus,
      summary: responseStatus,
      receivedAud,
    }),
  });
  await captureTypes(fixtures, operator, ['declined_cards']);
  await captureVariants(fixtures, operator, 'mismatched_funding', {
    unconfirmed_funding: { subject: { processorResponse: null } },
    late_funding: { subject: buildSubject('failed', 'succeeded', '200.00') },
    contradicted_funding: {
      outcomes: ['handled', 'debited', 'absorbed'],
      subject: buildSubject('succeeded', 'declined'),
    },
    unconfirmed_card_refund: {
      outcomes: ['sent_to_card', 'returned_to_wallet'],
      subject: buildSubject('pending', 'pending'),
    },
    contradicted_card_refund: {
      outcomes: ['handled', 'returned_to_wallet'],
      subject: buildSubject('succeeded', 'failed'),
    },
    unpaid_debt: { outcomes: ['deferred', 'written_off'] },
  });
});

test('bank cases', async ({ app, server, captureScreen }) => {
  const operator = await server.createOperator();
  const customer = await server.createUser({ email: 'amina@example.com' });
  const { paymentReference } = await customer.get('/deposit-details');
  const credit = { amountAud: '2400', payerName: 'A OKELLO', bankReference: 'NPP20270110-004417' };
  for (const entry of [
    { ...credit, paymentReference },
    { ...credit, paymentReference, isReversal: true },
    { amountAud: '75', bankReference: 'NPP20270110-004502', isReversal: true },
  ]) {
    await server.addBankCredit(entry);
    await server.runJobs();
  }

  const fixtures = { app, captureScreen };
  await captureTypes(fixtures, operator, ['reversed_deposit', 'unmatched_reversal']);
  await captureVariants(fixtures, operator, 'unmatched_reversal', {
    foreign_deposit: {
      outcomes: ['returned', 'dismissed'],
      details: { payerName: 'J KAMAU' },
      subject: { amount: '1500', currency: 'USD', payerName: 'J KAMAU' },
    },
    unreadable_statement: {
      details: {
        fileName: 'camt054-20270110-0930.xml',
        failureReason: 'The file is not a camt.053 or camt.054 document',
      },
    },
  });
});

test('compliance cases', async ({ app, server, captureScreen }) => {
  const operator = await server.createOperator();
  for (const legalName of ['Kofi Mensah', 'Mariam Sow', 'Tom Reid', 'Mandla Phiri', LONG_NAME]) {
    const sender = await server.createUser({ legalName, balances: { AUD: '500' } });
    await sendToAccount(sender, ACCOUNTS.KE, '450');
  }
  const customer = await server.createUser({
    email: 'amina@example.com',
    balances: { AUD: '11000' },
  });
  await sendToAccount(customer, ACCOUNTS.GH, '6000');
  await sendToAccount(customer, ACCOUNTS.SN, '4000');
  await server.runJobs();
  await sendToAccount(customer, { ...ACCOUNTS.KE, name: 'Zoltan Marzipanov' }, '400');
  const { id } = await getCase(operator, 'sanctions_match');
  await operator.post(`/operator/cases/${id}/resolve`, {
    outcome: 'confirmed',
    reason: 'The date and place of birth match.',
  });

  const fixtures = { app, captureScreen };
  await captureTypes(fixtures, operator, ['shared_account', 'split_transfers', 'frozen_assets']);
  await captureVariants(fixtures, operator, 'frozen_assets', {
    sanctions_list: {
      customer: null,
      outcomes: [],
      details: { error: 'Request failed with status code 503' },
      subject: { loadedAt: '2027-01-02T18:00:00.000Z', entryCount: 3214, isOutdated: true },
    },
  });
});

test('customer requests', async ({ app, server, captureScreen }) => {
  const operator = await server.createOperator();
  const customer = await server.createUser({ email: 'amina@example.com' });
  await fundByCard(customer, '500');
  await server.runJobs();
  const transfer = await sendToAccount(customer, ACCOUNTS.KE, '250');
  await server.runJobs();
  await customer.post('/cases', {
    type: 'problem_report',
    resourceType: 'transfer',
    resourceId: transfer.id,
    text: 'Grace says that the money has not arrived.',
  });
  await operator.post(`/operator/transfers/${transfer.id}/recall`, { reason: 'Wrong number' });
  await customer.post('/me/name-changes', {
    legalName: 'Amina Mwangi',
    docType: 'passport',
    docNumber: 'PA1234567',
  });

  await captureTypes({ app, captureScreen }, operator, ['problem_report', 'recall', 'name_change']);

  await app.openAs(operator, '/operator/queues/support');
  await app.getText('Amina Okello').first().waitFor();
  await captureScreen('operator-support-queue');
});
