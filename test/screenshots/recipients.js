import { ACCOUNTS, LONG_NAME } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { fillKenyanRecipient, waitForSheetToClose } from '../browser/onboardingSteps';

const RECIPIENTS = [
  ['Grace Wanjiru', 'KE', 'mobile_money', 'safaricom', '0712345678'],
  ['Kwame Mensah', 'GH', 'mobile_money', 'mtn', '0241234567'],
  ['Esther Nakato', 'UG', 'cash', null, '0772123456'],
  ['Liam Walker', 'AU', 'bank', '062000', '00123456'],
  [LONG_NAME, 'SN', 'bank', 'SGSNSNDA', 'SN0100152000048500003035'],
];

test('recipients of a new customer', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createUser(), '/recipients');
  await app.getText(t('recipients.list.emptyTitle')).waitFor();
  await captureScreen('recipients-list-empty');

  await app.pressButton(t('recipients.list.add'));
  await captureScreen('recipients-form-empty');

  await app.pressButton(t('recipients.country.label'));
  await captureScreen('recipients-form-countries');

  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await fillKenyanRecipient({ app, t });
  await captureScreen('recipients-form-filled');

  await app.typeText(t('recipients.number.mobile.label'), '+256 712 345678');
  await app.pressButton(t('recipients.form.save'));
  await app.getControl('alert').waitFor();
  await captureScreen('recipients-form-invalid');

  await app.typeText(t('recipients.number.mobile.label'), '0700 000 002');
  await app.pressButton(t('recipients.form.save'));
  await app.getText(t('recipients.nameCheck.mismatch.title')).waitFor();
  await captureScreen('recipients-form-mismatch');

  await app.pressButton(t('recipients.nameCheck.edit'));
  await waitForSheetToClose(app);
  await app.typeText(t('recipients.name.label'), 'Amina Wanjiru');
  await app.pressButton(t('recipients.form.save'));
  await app.getText(t('recipients.nameCheck.match.title')).waitFor();
  await captureScreen('recipients-form-match');
});

test('saved recipients', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  for (const [name, countryCode, method, providerCode, accountNumber] of RECIPIENTS) {
    await user.post('/recipients', { name, countryCode, method, providerCode, accountNumber });
  }
  async function editRecipient([name]) {
    await app.pressButton(t('recipients.list.details', { name }));
    await app.pressButton(t('recipients.list.edit', { name }));
  }
  async function returnToList() {
    await app.pressButton(t('common.back'));
    await app.getText(t('recipients.detail.emptyTitle')).waitFor();
    await app.pressButton(t('common.back'));
  }

  await app.openAs(user, '/recipients');
  await app.getText('Grace Wanjiru').waitFor();
  await captureScreen('recipients-list-filled');

  await app.typeText(t('recipients.list.search'), 'Zola');
  await captureScreen('recipients-list-no-match');

  await app.pressButton(t('common.clearSearch'));
  await editRecipient(RECIPIENTS.at(-2));
  await captureScreen('recipients-form-australia');

  await returnToList();
  await editRecipient(RECIPIENTS.at(-1));
  await app.pressButton(t('recipients.deletion.label'));
  await captureScreen('recipients-form-delete');

  await app.pressButton(t('common.cancel'));
  await app.setOnline(false);
  await captureScreen('recipients-form-filled-offline');

  await returnToList();
  await captureScreen('recipients-list-filled-offline');
});

test('recipient with an open transfer', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '10000' } });
  const { id, name } = await user.post('/recipients', ACCOUNTS.KE);
  const quote = await user.post('/quotes', { recipientId: id, sendAud: '10000' });
  await user.post('/transfers', { quoteId: quote.id });

  await app.openAs(user, `/recipients/${id}/transfers`);
  await app.pressButton(t('recipients.list.edit', { name }));
  await app.getText(t('recipients.form.openTransfer')).waitFor();
  await captureScreen('recipients-form-open-transfer');
});

test('recipients without data', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();

  for (const [name, path, apiPath] of [
    ['recipients-list', '/recipients', '/recipients'],
    ['recipients-form', '/recipients/form', '/corridors'],
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user, name, path, apiPath });
  }
});
