import { randomUUID } from 'node:crypto';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { createOperatorCases } from '../browser/operatorCases';

test('operator console and identity checks', async ({ app, server, t, captureScreen }) => {
  const { operator, customer, stuckTransfer, submissions } = await createOperatorCases(server);

  await app.openAs(operator, '/operator');
  await app.getText(t('operator.queues.kyc')).waitFor();
  await captureScreen('operator-console-filled');

  const searches = { matches: 'ma', reference: stuckTransfer.reference, empty: 'nobody' };
  for (const [state, query] of Object.entries(searches)) {
    await app.typeText(t('operator.search.label'), query);
    await app.getControl('progressbar', t('common.loading')).waitFor({ state: 'hidden' });
    await captureScreen(`operator-search-${state}`);
    await app.pressButton(t('common.clearSearch'));
  }

  await app.getText(t('operator.queues.kyc')).click();
  await app.getText('Mariam Sow').waitFor();
  await captureScreen('operator-kyc-queue-filled');

  await app.getText('Mariam Sow').click();
  await app.getButton(t('operator.kyc.reject.action')).waitFor();
  await captureScreen('operator-kyc-review-duplicate');

  await app.pressButton(t('operator.kyc.approve.action'));
  await captureScreen('operator-kyc-review-approve');

  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('operator.kyc.reject.action'));
  await app.pressButton(t('operator.kyc.suggestions.document.label'));
  await captureScreen('operator-kyc-review-reject');

  await app.pressButton(t('operator.kyc.reject.confirm'));
  await app.getText('Mandla Phiri').click();
  await app.getText('PA4471902').waitFor();
  await app.setOnline(false);
  await app.getText(t('operator.kyc.reject.success')).waitFor({ state: 'hidden' });
  await captureScreen('operator-kyc-review-cached');

  await app.setOnline(true);
  await app.openAs(operator, `/operator/kyc/${submissions[1].id}`);
  await app.getText(t('operator.kyc.rejectReason')).waitFor();
  await captureScreen('operator-kyc-review-rejected');

  await app.openAs(customer, '/operator/kyc');
  await app.getText(t('operator.refusal.title')).waitFor();
  await captureScreen('operator-refusal');
});

test('operator transfers', async ({ app, server, t, captureScreen }) => {
  const { operator, customer } = await createOperatorCases(server);

  await app.openAs(operator, '/operator/flagged');
  await app.getText('Amina Okello').waitFor();
  await captureScreen('operator-flagged-filled');

  await app.getText('Amina Okello').click();
  await app.getButton(t('operator.transfers.release.action')).waitFor();
  await captureScreen('operator-transfer-flagged');

  for (const decision of ['release', 'refund']) {
    await app.pressButton(t(`operator.transfers.${decision}.action`));
    await captureScreen(`operator-transfer-${decision}`);
    await app.pressButton(t('common.cancel'));
  }

  await app.openAs(operator, '/operator/queues/stuck_transfers');
  await app.getText('Amina Okello').waitFor();
  await captureScreen('operator-stuck-filled');

  await server.setPayoutOutcome('timeout');
  await app.getText('Amina Okello').click();
  await app.pressButton(t('operator.transfers.recheck.action'));
  await app.getText(t('errors.payout_provider_unavailable')).waitFor();
  await captureScreen('operator-case-recheck-failed');

  await app.openAs(operator, `/operator/customers/${customer.id}`);
  await app.getText('Moussa Diop').click();
  await app.getText(t('operator.transferEvents.refunded')).waitFor();
  await captureScreen('operator-transfer-refunded');
});

test('operator audit log and positions', async ({ app, server, t, captureScreen }) => {
  const { operator, customer, largeCustomer, submissions, flaggedTransfers, stuckTransfer } =
    await createOperatorCases(server);
  const otcRequest = await largeCustomer.post('/otc', {
    base: 'BTC',
    side: 'buy',
    amount: '250000',
  });
  await operator.post(`/operator/otc/${otcRequest.id}/quote`, { quotedPrice: '100150' });
  await largeCustomer.post(`/otc/${otcRequest.id}/accept`);
  await operator.put('/operator/prices/EPT', { aud: '0.45' });
  await operator.post(`/operator/kyc/${submissions[0].id}/approve`);
  await operator.post(`/operator/transfers/${stuckTransfer.id}/recheck`);
  await operator.post(`/operator/transfers/${flaggedTransfers[1].id}/refund`, {
    reason: 'The sender called to cancel.',
  });
  await operator.post('/operator/interest-rates', {
    asset: 'ETH',
    aprPct: '4.5',
    effectiveFrom: `${new Date().getFullYear() + 1}-01-01`,
  });
  await operator.post(`/operator/transfers/${flaggedTransfers[0].id}/release`);
  await operator.post(`/operator/customers/${customer.id}/freeze`, {
    reason: 'Reported her phone stolen.',
  });

  await app.openAs(operator, '/operator');
  await app.getText(t('operator.links.auditLog.title')).click();
  await app.getText(t('operator.audit.actions.account_frozen')).waitFor();
  await captureScreen('operator-audit-log-filled');

  await app.pressButton(t('common.back'));
  await app.getText(t('operator.links.positions.title')).click();
  await app.getText(t('operator.positions.liabilities.total')).waitFor();
  await captureScreen('operator-positions-liabilities');

  await app.selectOption(t('operator.positions.net.label'));
  await captureScreen('operator-positions-net');
});

test('operator empty states', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createOperator(), '/operator');
  await app.getText(t('operator.queues.kyc')).waitFor();
  await captureScreen('operator-console-empty');

  const lists = [
    ['kyc-queue', 'queues.kyc', 'operator.kyc.empty'],
    ['flagged', 'queues.flagged_transfers', 'operator.transfers.empty.flagged'],
    ['stuck', 'queues.stuck_transfers', 'cases.empty.queue'],
    ['audit-log', 'links.auditLog.title', 'operator.audit.empty'],
  ];
  for (const [name, linkKey, emptyKey] of lists) {
    await app.getText(t(`operator.${linkKey}`)).click();
    await app.getText(t(`${emptyKey}.title`)).waitFor();
    await captureScreen(`operator-${name}-empty`);
    await app.pressButton(t('common.back'));
  }
});

const QUERY_SCREENS = {
  identity: [
    { name: 'operator-console', path: '/operator', apiPath: '/operator/queues' },
    { name: 'operator-kyc-queue', path: '/operator/kyc' },
    { name: 'operator-kyc-review', path: '/operator/kyc/1' },
    { name: 'operator-customer', path: `/operator/customers/${randomUUID()}` },
  ],
  ledger: [
    { name: 'operator-flagged', path: '/operator/flagged', apiPath: '/operator/transfers' },
    { name: 'operator-transfer', path: '/operator/transfers/1' },
    { name: 'operator-case', path: '/operator/cases/1' },
    { name: 'operator-audit-log', path: '/operator/audit-log' },
    { name: 'operator-positions', path: '/operator/positions' },
  ],
};

for (const [group, screens] of Object.entries(QUERY_SCREENS)) {
  test(`operator ${group} query states`, async ({ app, server, t, captureScreen }) => {
    const user = await server.createOperator();
    for (const screen of screens) {
      await captureQueryStates(
        { app, t, captureScreen },
        { user, apiPath: screen.path, ...screen },
      );
    }
  });
}
