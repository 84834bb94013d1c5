import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { CORRIDORS } from '../../support/recipientFixtures';
import { typeAmount } from '../../support/sendApp';
import { buildQuote } from '../../support/sendFixtures';
import { createTestApp, pressButton, pressControl } from '../../support/testApp';

async function openCalculator({ user = null, name } = {}) {
  const app = createTestApp({ user });
  app.api.onGet('/corridors').reply(200, buildPage(CORRIDORS));
  app.api.onGet('/estimates').reply(200, buildQuote());
  await app.open(name);
  return app;
}

const getLastParams = (app) => app.listRequests('get', '/estimates').at(-1).params;

it('prices a typed payout amount without an account', async () => {
  const app = await openCalculator();

  await typeAmount('They get in Kenya', '45000');

  expect(getLastParams(app)).toEqual({ countryCode: 'KE', receiveAmount: '45000' });
  expect(screen.getByLabelText('You send')).toHaveDisplayValue('100.00');
});

it('converts a typed payout amount to AUD for another currency', async () => {
  const app = await openCalculator();
  await typeAmount('They get in Kenya', '45000');

  await pressButton('Change the destination');
  await pressControl('radio', /^Senegal/);

  expect(getLastParams(app)).toEqual({ countryCode: 'SN', sendAud: '100' });
});

it('keeps the typed amount across a restart, for the verification waiting screen', async () => {
  const app = await openCalculator({ user: { kycStatus: 'pending' }, name: 'Verification' });
  await typeAmount('You send', '450');

  screen.unmount();
  await app.open('Verification');

  expect(screen.getByLabelText('You send')).toHaveDisplayValue('450');
});

it('offers a retry when the rate is unavailable', async () => {
  const app = await openCalculator();
  const error = { code: 'rate_unavailable', params: { currency: 'KES' } };
  app.api.onGet('/estimates').reply(409, error);
  await typeAmount('You send', '100');
  app.api.onGet('/estimates').reply(200, buildQuote());

  await pressButton(/We couldn't price this/);

  expect(screen.getByLabelText('They get in Kenya')).toHaveDisplayValue('8,038');
});
