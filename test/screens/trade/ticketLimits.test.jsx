import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { buildPrices } from '../../support/marketFixtures';
import { pressButton } from '../../support/testApp';
import { createTradeApp, getConfirmButton, QUOTES_URL } from '../../support/tradeApp';

const OTC_REQUIRED = buildApiError('otc_required', {
  thresholdAud: '50000.00',
  valueAud: '60000.00',
});

let app;

beforeEach(() => {
  app = createTradeApp();
});

describe('Trade ticket limits', () => {
  async function openOtcPrompt() {
    app.api.onPost(QUOTES_URL).reply(422, OTC_REQUIRED);
    await app.openTicketWithAmount('60000');
  }

  it('acceptance check 8: replaces Confirm with an OTC prompt at AUD 60,000', async () => {
    await openOtcPrompt();

    expect(screen.getByRole('button', { name: 'Request an OTC quote' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
  });

  it('carries the amount over to the OTC request', async () => {
    await openOtcPrompt();

    await pressButton('Request an OTC quote');

    expect(screen.getByDisplayValue('60,000')).toBeOnTheScreen();
  });

  it('routes Sell all of a holding worth AUD 50,000 or more to an OTC sale', async () => {
    app = createTradeApp({ balances: { BTC: '0.60180542' } });
    app.api.onPost(QUOTES_URL).reply(422, OTC_REQUIRED);
    await app.openTicket({ side: 'sell', isSellAll: true });

    await pressButton('Request an OTC quote');

    expect(screen.getByRole('radio', { name: 'Sell' })).toBeChecked();
    expect(screen.getByLabelText('Trade size')).toHaveDisplayValue('0.60180542');
    expect(screen.getByRole('button', { name: 'Request a quote' })).toBeEnabled();
  });

  it('offers a top-up before an amount is typed when the wallet has no AUD', async () => {
    await createTradeApp({ balances: {} }).openTicket();

    expect(screen.getByRole('button', { name: 'Fund Wallet' })).toBeEnabled();
  });

  it('says that the wallet has none of the asset to sell', async () => {
    await app.openTicket({ asset: 'ETH', side: 'sell' });

    expect(screen.getByText('You have no ETH in your wallet')).toBeOnTheScreen();
  });

  it.each([
    [{ role: 'operator' }, /Staff accounts can't trade/],
    [{ isFrozen: true }, /account is frozen/],
  ])('requests no quote for a user with %j, and says why', async (user, expectedReason) => {
    app = createTradeApp({ user });

    await app.openTicketWithAmount('1000');

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(app.listOrders()).toEqual([]);
  });

  it('disables Confirm with "Insufficient balance" and offers a top-up', async () => {
    await app.openTicketWithAmount('2000.01');

    expect(getConfirmButton()).toBeDisabled();
    expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fund Wallet' })).toBeEnabled();
  });

  it('names the minimum trade', async () => {
    app.api
      .onPost(QUOTES_URL)
      .reply(422, buildApiError('trade_below_minimum', { minimumAud: '1.00' }));

    await app.openTicketWithAmount('0.5');

    expect(screen.getByText('The minimum trade is $1.00.')).toBeOnTheScreen();
  });

  it('blocks a stale price', async () => {
    app.api.onGet('/prices').reply(200, buildPrices({ BTC: { expiresInSeconds: 0 } }));

    await app.openTicketWithAmount('1000');

    expect(screen.getByText('Trading is paused until the price refreshes')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('disables Confirm offline', async () => {
    await app.openTicketWithAmount('1000');

    await app.setOnline(false);

    expect(getConfirmButton()).toBeDisabled();
  });

  it('retries a quote that failed', async () => {
    app.api.onPost(QUOTES_URL).reply(500, buildApiError('internal_error'));
    await app.openTicketWithAmount('1000');
    app.mockQuotes();

    await pressButton('Retry');

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('Trade ticket price guards', () => {
  it('says that a sharp move has paused the asset', async () => {
    const prices = buildPrices({ BTC: { isPaused: true, expiresInSeconds: 0 } });
    app.api.onGet('/prices').reply(200, prices);

    await app.openTicketWithAmount('1000');

    expect(screen.getByText(/^BTC paused after a sharp move/)).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('explains that recent trades count towards the OTC threshold', async () => {
    const params = { thresholdAud: '50000.00', valueAud: '1000.00', recentValueAud: '49999.00' };
    app.api.onPost(QUOTES_URL).reply(422, buildApiError('otc_required', params));

    await app.openTicketWithAmount('1000');

    expect(screen.getByText(/With the \$49,999.00 you've just traded/)).toBeOnTheScreen();
  });
});
