import { screen } from '@testing-library/react-native';
import { buildApiError, buildUser, NOW } from '../../support/fixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const ADDRESS = { line1: '12 Wattle Street', suburb: 'Blacktown', state: 'NSW', postcode: '2148' };
const DETAILS = {
  phone: null,
  identity: { legalName: 'Amina Okello', dob: '1990-01-01', docType: 'passport' },
  addresses: [{ address: ADDRESS, createdAt: NOW }],
  nameChange: null,
};

async function openDetails() {
  const app = createTestApp();
  app.api.onGet('/me/details').reply(200, DETAILS);
  await app.open('Details');
  return app;
}

async function savePhone(phone) {
  await pressButton(/Phone number/);
  await typeText('Phone number', phone);
  await pressButton('Save');
}

it('shows a saved phone number', async () => {
  const app = await openDetails();
  app.api
    .onPut('/me/phone', { phone: '0491570006' })
    .reply(200, { ...DETAILS, phone: '+61 491 570 006' });

  await savePhone('0491570006');

  expect(screen.getByText('+61 491 570 006')).toBeOnTheScreen();
});

it('confirms a phone number whose response was lost', async () => {
  const app = await openDetails();
  const details = { ...DETAILS, phone: '+61 491 570 006' };
  app.api.onPut('/me/phone').timeoutOnce().onPut('/me/phone').reply(200, details);
  app.api.onGet('/me/details').reply(200, details);

  await savePhone('0491570006');

  expect(screen.getByText('+61 491 570 006')).toBeOnTheScreen();
});

it('explains a refused phone number', async () => {
  const app = await openDetails();
  app.api.onPut('/me/phone').reply(400, buildApiError('invalid_phone', { field: 'phone' }));

  await savePhone('0491');

  expect(screen.getByText(/Check the number/)).toBeOnTheScreen();
});

it('finds a name change whose response was lost', async () => {
  const app = await openDetails();
  await pressButton('Change legal name');
  const nameChange = {
    legalName: 'Amina Mwangi',
    status: 'pending',
    rejectReason: null,
    createdAt: NOW,
  };
  app.api.onPost('/me/name-changes').timeout();
  app.api.onGet('/me/details').reply(200, { ...DETAILS, nameChange });

  await typeText(/legal name/i, 'Amina Mwangi');
  await typeText('Passport number', 'PA1234567');
  await pressButton('Send for review');

  expect(screen.getByText('Name change under review')).toBeOnTheScreen();
});

it('freezes the account from Settings after a confirmation', async () => {
  const app = createTestApp();
  await app.open('Settings');
  const frozenUser = buildUser({ isFrozen: true });
  app.api.onPost('/me/freeze').reply(200, frozenUser);
  app.api.onGet('/me').reply(200, frozenUser);

  await pressButton(/Freeze my account/);
  await pressButton('Freeze now');

  expect(screen.getByText('Call us to unfreeze it')).toBeOnTheScreen();
});
