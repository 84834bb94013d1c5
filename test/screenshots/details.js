import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const NEW_ADDRESS = { line1: '4 Gum Road', suburb: 'Footscray', state: 'VIC', postcode: '3011' };

test('your details', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ email: 'amina@boab.test' });
  await user.put('/me/address', { address: NEW_ADDRESS });
  await app.openAs(user, '/settings/details');
  await app.getText(t('details.phone.missing')).click();
  await app.typeText(t('details.phone.title'), '0491 570 006');
  await captureScreen('details-phone-filled');

  await app.pressButton(t('common.save'));
  await app.pressButton(t('details.name.title'));
  await app.typeText(t('verification.legalName.label'), 'Amina Mwangi');
  await app.typeText(t('verification.document.passport.number'), 'PA1234567');
  await captureScreen('details-name-filled');

  await app.pressButton(t('details.name.submit'));
  await app.getText(t('details.name.pending')).waitFor();
  await captureScreen('details-overview-filled');

  await app.getText(t('details.address.label')).click();
  await captureScreen('details-address-empty');

  await app.openAs(user, '/settings');
  await app.getText(t('help.freeze.action')).click();
  await captureScreen('settings-freeze-confirmation');
});

test('your details without data', async ({ app, server, t, captureScreen }) => {
  const screen = { name: 'details-overview', path: '/settings/details', apiPath: '/me/details' };
  await captureQueryStates(
    { app, t, captureScreen },
    { ...screen, user: await server.createUser() },
  );
});
