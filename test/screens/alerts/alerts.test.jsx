import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { mockMarket } from '../../support/marketFixtures';
import { buildAlert, buildRates } from '../../support/scheduleFixtures';
import { createTestApp, mountFirstScreen, pressButton, typeText } from '../../support/testApp';

const RATES = buildRates(['85', '81', '82', '82', '83', '83', '83.725']);

function createAlertApp(rates = RATES) {
  const app = createTestApp();
  mockMarket(app.api);
  app.api.onGet('/rates').reply(200, rates);
  app.api.onPost('/alerts').reply(201, buildAlert());
  return app;
}

const listAlertBodies = (app) => app.listRequests('post', '/alerts').map(({ body }) => body);

mountFirstScreen();

it("goes from Home's rate to a listed rate alert", async () => {
  const app = createAlertApp();
  await app.open('Home');

  expect(screen.getByText('1 AUD = 83.725 KES')).toBeOnTheScreen();
  await pressButton(/Best rate in 6 days/);
  await pressButton(/Set a rate alert/);
  await typeText('Tell me when 1 AUD gets', '86');
  app.api.onGet('/alerts').reply(200, buildPage([buildAlert()]));
  await pressButton('Set alert');

  expect(listAlertBodies(app)).toEqual([{ countryCode: 'KE', target: '86' }]);
  expect(screen.getByText('Rises to 86 KES')).toBeOnTheScreen();
});

it('dates the last known rate while there is no current one', async () => {
  await createAlertApp({ ...RATES, rate: null }).open('Rate', { countryCode: 'KE' });

  expect(screen.getByText(/We don't have a current KES rate/)).toBeOnTheScreen();
  expect(screen.getByText('Kenya · 1 AUD on 7 January')).toBeOnTheScreen();
});

it("sets a price alert from an asset's bell", async () => {
  const app = createAlertApp();
  await app.open('AssetDetail', { asset: 'ETH' });

  await pressButton('Price alert');
  await typeText('Tell me when 1 ETH costs', '4,500');
  await pressButton('Set alert');

  expect(listAlertBodies(app)).toEqual([{ asset: 'ETH', target: '4500' }]);
});

it('asks for a level before it sends an alert', async () => {
  await createAlertApp().open('RateAlert', { countryCode: 'KE' });

  await pressButton('Set alert');

  expect(screen.getByText('Enter the level to watch for')).toBeOnTheScreen();
});

it('confirms a deletion that lost its response', async () => {
  const app = createAlertApp();
  const alert = buildAlert();
  const url = `/alerts/${alert.id}`;
  app.api.onGet(url).reply(200, alert);
  app.api.onDelete(url).networkErrorOnce();
  app.api.onDelete(url).replyOnce(204);
  await app.open('AlertDetail', { alertId: alert.id });
  await pressButton('Delete alert');

  await pressButton('Delete');

  expect(screen.getByText('Alert deleted')).toBeOnTheScreen();
});
