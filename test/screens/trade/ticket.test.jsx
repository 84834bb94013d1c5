import { screen } from '@testing-library/react-native';
import { buildHolding, buildHoldings, buildPrices } from '../../support/marketFixtures';
import { pressButton, pressControl } from '../../support/testApp';
import {
  AMOUNT_LABEL,
  createTradeApp,
  getConfirmButton,
  waitForQuote,
} from '../../support/tradeApp';

let app;

beforeEach(() => {
  app = createTradeApp();
});

describe('Trade ticket amount', () => {
  it.each([
    ['buy', '$1,250.50', { quoteAmount: '1250.5' }],
    ['sell', '0,005', { baseAmount: '0.005' }],
  ])('quotes a %s typed as %s', async (side, text, amount) => {
    await app.openTicketWithAmount(text, { side });

    expect(app.listOrders()).toEqual([{ side, base: 'BTC', quote: 'AUD', ...amount }]);
  });

  it('names the allowed decimals for AUD 10.005 and requests no quote', async () => {
    await app.openTicketWithAmount('10.005');

    expect(screen.getByText('AUD allows up to 2 decimal places')).toBeOnTheScreen();
    expect(app.listOrders()).toEqual([]);
  });

  it('carries the quoted amount over when the input currency changes', async () => {
    await app.openTicketWithAmount('1000');

    await pressButton('Enter the amount in BTC');

    expect(screen.getByLabelText('You get')).toHaveDisplayValue('0.00997008');
  });

  it('sells exactly the balance with Max', async () => {
    await app.openTicket({ side: 'sell' });

    await pressButton('Max');
    await waitForQuote();

    expect(app.listOrders()).toMatchObject([{ baseAmount: '0.00997008' }]);
    expect(getConfirmButton()).toBeEnabled();
  });

  it('still sells the whole balance after switching the currency and back', async () => {
    await app.openTicket({ side: 'sell' });
    await pressButton('Max');
    await waitForQuote();
    app.mockQuotes({ baseAmount: '0.00997002' });
    await pressButton('Enter the amount in AUD');
    await waitForQuote();

    await pressButton('Enter the amount in BTC');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('0.00997008');
  });

  it('starts with the whole balance for isSellAll', async () => {
    await app.openTicket({ side: 'sell', isSellAll: true });

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('0.00997008');
  });

  it.each([
    ['side', () => pressButton('Sell instead')],
    ['asset', () => pressButton('Asset, BTC').then(() => pressControl('radio', /Ethereum/))],
  ])('resets the amount and the quote after Max when the %s changes', async (_name, change) => {
    await app.openTicket();
    await pressButton('Max');
    await waitForQuote();

    await change();

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByText('Executed price')).not.toBeOnTheScreen();
  });
});

describe('Trade ticket terms', () => {
  it('shows the reference price of a USDT pair in USDT before an amount is typed', async () => {
    await app.openTicket();

    await pressButton('Pay with, AUD');
    await pressControl('radio', /Tether/);

    expect(screen.getByText('66,666.667 USDT')).toBeOnTheScreen();
  });

  it('dates the cached reference price while offline', async () => {
    await app.openTicket();

    await app.setOnline(false);

    expect(screen.getByText("You're offline · Last updated 09:41")).toBeOnTheScreen();
  });

  it('does not re-render the form on a price tick', async () => {
    await app.openTicket();
    const amountProps = screen.getByLabelText(AMOUNT_LABEL).props;
    app.api.onGet('/prices').reply(200, buildPrices({ BTC: { aud: '100250' } }));

    await waitForQuote(10_000);

    expect(screen.getByText('$100,250.00')).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL).props).toBe(amountProps);
  });

  it('offers no share of an empty balance', async () => {
    await app.openTicket({ asset: 'ETH', side: 'sell' });

    expect(screen.getByText('You have no ETH in your wallet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /%|Max/ })).not.toBeOnTheScreen();
  });

  it.each([
    ['shows the custody notice before a first purchase', [], 1],
    ['omits the custody notice after a trade', [buildHolding()], 0],
  ])('%s', async (_name, items, count) => {
    app.api.onGet('/holdings').reply(200, buildHoldings(items));

    await app.openTicket();

    expect(screen.queryAllByText(/can't be sent on-chain/)).toHaveLength(count);
  });
});
