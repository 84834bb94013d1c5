import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import {
  buildHolding,
  buildHoldings,
  buildPrices,
  buildTrade,
  buildTradeQuote,
  mockMarket,
} from '../../support/marketFixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';

const QUOTES_URL = '/trades/quotes';
const AMOUNT_LABEL = /^You (pay|sell)$/;

let app;

const listOrders = () => app.listRequests('post', QUOTES_URL).map(({ body }) => body);
const listConfirmedQuoteIds = () =>
  app.listRequests('post', '/trades').map(({ body }) => body.quoteId);
const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' });
const openTicket = (params) => app.open('TradeTicket', { asset: 'BTC', side: 'buy', ...params });

function mockQuotes() {
  app.api
    .onPost(QUOTES_URL)
    .reply(({ data }) => [
      201,
      buildTradeQuote({ id: `quote-${listOrders().length}`, ...JSON.parse(data) }),
    ]);
}

async function waitForQuote(durationMs = 300) {
  await advanceTime(durationMs);
  await flushUpdates();
}

async function openTicketWithAmount(text, params) {
  await openTicket(params);
  await typeText(AMOUNT_LABEL, text);
  await waitForQuote();
}

beforeEach(() => {
  app = createTestApp({ balances: { AUD: '2000.00', BTC: '0.00997008' } });
  mockMarket(app.api);
  mockQuotes();
  app.api.onPost('/trades').reply(201, buildTrade());
});

describe('Trade ticket amount', () => {
  it.each([
    ['buy', '$1,250.50', { quoteAmount: '1250.5' }],
    ['sell', '0,005', { baseAmount: '0.005' }],
  ])('quotes a %s typed as %s', async (side, text, amount) => {
    await openTicketWithAmount(text, { side });

    expect(listOrders()).toEqual([{ side, base: 'BTC', quote: 'AUD', ...amount }]);
  });

  it('names the allowed decimals for AUD 10.005 and requests no quote', async () => {
    await openTicketWithAmount('10.005');

    expect(screen.getByText('AUD allows up to 2 decimal places')).toBeOnTheScreen();
    expect(listOrders()).toEqual([]);
  });

  it('carries the quoted amount over when the input currency changes', async () => {
    await openTicketWithAmount('1000');

    await pressButton('Enter the amount in BTC');

    expect(screen.getByLabelText('You get')).toHaveDisplayValue('0.00997008');
  });

  it('sells exactly the balance with Max', async () => {
    await openTicket({ side: 'sell' });

    await pressButton('Max');
    await waitForQuote();

    expect(listOrders()).toMatchObject([{ baseAmount: '0.00997008' }]);
    expect(getConfirmButton()).toBeEnabled();
  });

  it('starts with the whole balance for isSellAll', async () => {
    await openTicket({ side: 'sell', isSellAll: true });

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('0.00997008');
  });

  it.each([
    ['side', () => pressControl('radio', 'Sell')],
    ['asset', () => pressButton('Asset, BTC').then(() => pressControl('radio', /Ethereum/))],
  ])('resets the amount and the quote after Max when the %s changes', async (_name, change) => {
    await openTicket();
    await pressButton('Max');
    await waitForQuote();

    await change();

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByText('Executed price')).not.toBeOnTheScreen();
  });
});

describe('Trade ticket limits', () => {
  async function openOtcPrompt() {
    const params = { thresholdAud: '50000.00', valueAud: '60000.00' };
    app.api.onPost(QUOTES_URL).reply(422, buildApiError('otc_required', params));
    await openTicketWithAmount('60000');
  }

  it('acceptance check 8: replaces Confirm with an OTC prompt at AUD 60,000', async () => {
    await openOtcPrompt();

    expect(screen.getByRole('button', { name: 'Request an OTC quote' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
  });

  it('carries the amount over to the OTC request', async () => {
    await openOtcPrompt();

    await pressButton('Request an OTC quote');

    expect(screen.getByDisplayValue('60000.00')).toBeOnTheScreen();
  });

  it('disables Confirm with "Insufficient balance" and offers a top-up', async () => {
    await openTicketWithAmount('2000.01');

    expect(getConfirmButton()).toBeDisabled();
    expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fund Wallet' })).toBeEnabled();
  });

  it('names the minimum trade', async () => {
    app.api
      .onPost(QUOTES_URL)
      .reply(422, buildApiError('trade_below_minimum', { minimumAud: '1.00' }));

    await openTicketWithAmount('0.5');

    expect(screen.getByText('The minimum trade is $1.00.')).toBeOnTheScreen();
  });

  it('blocks a stale price', async () => {
    app.api.onGet('/prices').reply(200, buildPrices({ BTC: { expiresInSeconds: 0 } }));

    await openTicketWithAmount('1000');

    expect(screen.getByText('Trading is paused until the price refreshes')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('disables Confirm offline', async () => {
    await openTicketWithAmount('1000');

    await app.setOnline(false);

    expect(getConfirmButton()).toBeDisabled();
  });

  it('retries a quote that failed', async () => {
    app.api.onPost(QUOTES_URL).reply(500, buildApiError('internal_error'));
    await openTicketWithAmount('1000');
    mockQuotes();

    await pressButton('Retry');

    expect(getConfirmButton()).toBeEnabled();
  });

  it.each([
    ['shows the custody notice before a first purchase', [], 1],
    ['omits the custody notice after a trade', [buildHolding()], 0],
  ])('%s', async (_name, items, count) => {
    app.api.onGet('/holdings').reply(200, buildHoldings(items));

    await openTicket();

    expect(screen.queryAllByText(/can't be sent on-chain/)).toHaveLength(count);
  });
});

describe('Trade ticket confirmation', () => {
  beforeEach(() => openTicketWithAmount('1000'));

  it('acceptance check 7: buys 0.00997008 BTC at an executed price of 100,300', async () => {
    expect(screen.getByText('$100,300.00')).toBeOnTheScreen();

    await pressButton('Confirm');

    expect(screen.getByText('You bought Bitcoin')).toBeOnTheScreen();
    expect(screen.getByText('0.00997008 BTC')).toBeOnTheScreen();
  });

  it('confirms the latest quote after a refresh', async () => {
    await waitForQuote(8000);

    await pressButton('Confirm');

    expect(listConfirmedQuoteIds()).toEqual(['quote-2']);
  });

  it('does not replace the quote while the biometric prompt is open', async () => {
    app.device.authenticate.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Confirm');

    await app.setAppState('background');
    await app.setAppState('active');
    await waitForQuote(10_000);

    expect(listOrders()).toHaveLength(1);
  });

  it('trades nothing when the biometric prompt is cancelled', async () => {
    app.device.authenticate.mockResolvedValueOnce('cancelled');

    await pressButton('Confirm');

    expect(listConfirmedQuoteIds()).toEqual([]);
  });

  it('makes one trade from a double tap', async () => {
    const button = getConfirmButton();

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(listConfirmedQuoteIds()).toEqual(['quote-1']);
  });

  it('shows "Quote expired" and waits for a new confirmation of the next quote', async () => {
    app.api.onPost('/trades').reply(409, buildApiError('quote_expired'));

    await pressButton('Confirm');

    expect(screen.getByText('Quote expired')).toBeOnTheScreen();
    expect(listOrders()).toHaveLength(2);
    expect(listConfirmedQuoteIds()).toEqual(['quote-1']);
  });
});
