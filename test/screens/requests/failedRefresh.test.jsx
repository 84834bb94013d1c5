import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/caseFixtures';
import { buildApiError, buildWallets } from '../../support/fixtures';
import { mockMarket } from '../../support/marketFixtures';
import { createOperatorApp } from '../../support/operatorFixtures';
import { buildRates, buildSchedule } from '../../support/scheduleFixtures';
import { createSendApp, typeAmount } from '../../support/sendApp';
import { buildQuote } from '../../support/sendFixtures';
import { pressButton } from '../../support/testApp';

const NOTICE = /may be out of date/;

function createFormApp() {
  const app = createSendApp();
  mockMarket(app.api);
  app.api.onGet('/estimates').reply(200, buildQuote());
  app.api.onGet('/rates').reply(200, buildRates(['83.725']));
  return app;
}

async function failRefresh(app, url) {
  app.api.onGet(url).reply(500, buildApiError('internal_error'));
  await app.setAppState('background');
  await app.setAppState('active');
}

describe('a form whose data failed to refresh', () => {
  it.each([
    ['SendQuote', '/wallets', { recipientId: 'recipient-1' }],
    ['RecipientForm', '/corridors', {}],
    ['ScheduleEdit', '/corridors', { schedule: buildSchedule() }],
    ['FundWallet', '/wallets', {}],
    ['RateAlert', '/rates', { countryCode: 'KE' }],
    ['TradeTicket', '/wallets', { asset: 'BTC', side: 'buy' }],
  ])('says so on %s when %s fails', async (routeName, url, params) => {
    const app = createFormApp();
    await app.open(routeName, params);

    await failRefresh(app, url);

    expect(screen.getByRole('button', { name: NOTICE })).toBeOnTheScreen();
  });

  it.each([
    ['OperatorAssignDeposit', '/operator/cases/case-1', { caseId: 'case-1' }],
    ['OperatorCorrectAddress', '/operator/customers/user-1', { customerId: 'user-1' }],
    ['OperatorEptPrice', '/operator/prices/EPT/limits', {}],
  ])("says so on the console's %s when %s fails", async (routeName, url, params) => {
    const app = createOperatorApp();
    mockMarket(app.api);
    app.api.onGet('/operator/cases/case-1').reply(200, buildCase({ customer: null }));
    app.api.onGet('/operator/prices/EPT/limits').reply(200, { minimumAud: '1', maximumAud: '2' });
    await app.open(routeName, params);

    await failRefresh(app, url);

    expect(screen.getByRole('button', { name: NOTICE })).toBeOnTheScreen();
  });

  it('keeps its input through the failure and the retry', async () => {
    const app = createFormApp();
    await app.openQuote();
    await typeAmount('You send', '100');
    await failRefresh(app, '/wallets');
    app.api.onGet('/wallets').reply(200, buildWallets({ AUD: '350.00' }));

    await pressButton(NOTICE);

    expect(screen.getByText(/\$350\.00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('You send')).toHaveDisplayValue('100');
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });
});
