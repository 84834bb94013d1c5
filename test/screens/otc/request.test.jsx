import { screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import { mockMarket } from '../../support/marketFixtures';
import { buildOtcRequest, buildQuotedRequest } from '../../support/otcFixtures';
import {
  advanceTime,
  createTestApp,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';

let app;

beforeEach(() => {
  app = createTestApp({ balances: { BTC: '1.00000001' } });
  mockMarket(app.api);
  app.api.onPost('/otc').reply(201, buildOtcRequest());
  app.api.onGet('/otc/otc-1').reply(200, buildOtcRequest());
});

const listBodies = () => app.listRequests('post', '/otc').map((request) => request.body);
const getSubmitButton = () => screen.getByRole('button', { name: 'Request a quote' });

describe('the OTC form', () => {
  it('sends the chosen asset, side and amount, and opens the request', async () => {
    await app.open('OtcForm');
    await pressControl('radio', 'Sell');
    await pressButton('Asset, BTC');
    await pressControl('radio', /Ethereum/);
    await pressButton('Enter the amount in AUD');
    await typeText('Trade size', '$50,000');

    await pressButton('Request a quote');

    expect(listBodies()).toEqual([{ base: 'ETH', quote: 'AUD', side: 'sell', amount: '50000' }]);
    expect(screen.getByText('Awaiting a quote')).toBeOnTheScreen();
  });

  it('asks to sell the exact holding with Max', async () => {
    await app.open('OtcForm', { side: 'sell' });
    await pressButton('Max');

    await pressButton('Request a quote');

    expect(listBodies()).toEqual([
      { base: 'BTC', quote: 'AUD', side: 'sell', baseAmount: '1.00000001' },
    ]);
  });

  it('keeps an order from the trade ticket in USDT, and values it in AUD', async () => {
    await app.open('OtcForm', { base: 'XRP', quote: 'USDT', side: 'buy', quoteAmount: '40000' });

    await pressButton('Request a quote');

    expect(listBodies()).toEqual([{ base: 'XRP', quote: 'USDT', side: 'buy', amount: '40000' }]);
  });

  it('is disabled below the threshold', async () => {
    await app.open('OtcForm', { quoteAmount: '49999.99' });

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText('Enter $50,000.00 or more')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await app.open('OtcForm', { quoteAmount: '60000' });

    await app.setOnline(false);

    expect(getSubmitButton()).toBeDisabled();
  });

  it('opens the stored request after a lost response', async () => {
    app.api.onPost('/otc').timeout();
    app.api.onGet(/^\/idempotency-keys\//).reply(200, { statusCode: 201, body: buildOtcRequest() });
    await app.open('OtcForm', { quoteAmount: '60000' });

    await pressButton('Request a quote');

    expect(await screen.findByText('Awaiting a quote')).toBeOnTheScreen();
  });

  it('shows a refusal and keeps the amount', async () => {
    app.api.onPost('/otc').reply(429, buildApiError('rate_limited'));
    await app.open('OtcForm', { quoteAmount: '60000' });

    await pressButton('Request a quote');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
    expect(screen.getByLabelText('Trade size')).toHaveDisplayValue('60,000');
  });

  it('says before a first purchase that assets stay in custody', async () => {
    await app.open('OtcForm');

    expect(screen.getByText(/stay in custody/)).toBeOnTheScreen();
    expect(screen.getByText(/IND123.*Example Custody.*Insured/)).toBeOnTheScreen();
  });
});

describe('the OTC list', () => {
  it('introduces the desk while it is empty', async () => {
    app.api.onGet('/otc').reply(200, buildPage([]));

    await app.open('OtcRequests');

    expect(screen.getByText('A personal quote for large trades')).toBeOnTheScreen();
  });

  it('updates an open request by itself', async () => {
    app.api.onGet('/otc').reply(200, buildPage([buildOtcRequest()]));
    await app.open('OtcRequests');
    app.api.onGet('/otc').reply(200, buildPage([buildQuotedRequest()]));

    await advanceTime(5500);

    expect(screen.getByText('Quote ready')).toBeOnTheScreen();
  });

  it.each([
    ['Quote ready', buildQuotedRequest()],
    ['Quote expired', buildQuotedRequest({ status: 'expired' })],
    ['Declined', buildQuotedRequest({ status: 'declined', declinedBy: 'customer' })],
    ['Expired', buildOtcRequest({ status: 'expired' })],
    ['Withdrawn', buildOtcRequest({ status: 'declined', declinedBy: 'customer' })],
    ['Declined by the desk', buildOtcRequest({ status: 'declined', declinedBy: 'operator' })],
  ])('labels a request "%s"', async (label, request) => {
    app.api.onGet('/otc').reply(200, buildPage([request]));

    await app.open('OtcRequests');

    expect(screen.getByText(label)).toBeOnTheScreen();
  });
});
