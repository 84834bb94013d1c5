import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { advanceTime, flushUpdates, pressButton } from '../../support/testApp';
import { createTradeApp, getConfirmButton, waitForQuote } from '../../support/tradeApp';

let app;

beforeEach(() => {
  app = createTradeApp();
  return app.openTicketWithAmount('1000');
});

async function confirmDuringRefresh(nextPrice) {
  app.mockQuotes({ latencyMs: 1000, price: nextPrice });
  await waitForQuote(8000);
  await pressButton('Confirm');
  await waitForQuote(1000);
}

describe('Trade ticket confirmation', () => {
  it('acceptance check 7: buys 0.00997008 BTC at an executed price of 100,300', async () => {
    expect(screen.getByText('$100,300.00')).toBeOnTheScreen();

    await pressButton('Confirm');

    expect(screen.getByText('You bought Bitcoin')).toBeOnTheScreen();
    expect(screen.getByText('0.00997008 BTC')).toBeOnTheScreen();
  });

  it('confirms the latest quote after a refresh', async () => {
    await waitForQuote(8000);

    await pressButton('Confirm');

    expect(app.listConfirmedQuoteIds()).toEqual(['quote-2']);
  });

  it('counts down to the next price', () => {
    expect(screen.getByRole('timer')).toHaveTextContent(/Price updates in.*0:08/);
  });

  it('says that the price is updating while a refresh is slow', async () => {
    app.mockQuotes({ latencyMs: 3000 });

    await waitForQuote(9000);

    expect(screen.getByRole('timer')).toHaveTextContent('Updating the price…');
  });

  it('counts down the submitted quote after a tap during a refresh', async () => {
    app.device.authenticate.mockReturnValueOnce(new Promise(() => {}));

    await confirmDuringRefresh('100300');

    expect(screen.getByRole('timer')).toHaveTextContent(/Price held for.*0:15/);
  });

  it('trades on a tap during a refresh that keeps the price', async () => {
    await confirmDuringRefresh('100300');

    expect(app.listConfirmedQuoteIds()).toEqual(['quote-2']);
  });

  it('trades nothing on a tap during a refresh that changes the price', async () => {
    await confirmDuringRefresh('100400');

    expect(screen.getByText('The price has just changed')).toBeOnTheScreen();
    expect(app.listConfirmedQuoteIds()).toEqual([]);
  });

  it('keeps the terms on screen when the quote expires during the biometric prompt', async () => {
    app.device.authenticate.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Confirm');

    await waitForQuote(16_000);

    expect(screen.getByText('$100,300.00')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/Price held for.*0:00/);
  });

  it('does not replace the quote while the biometric prompt is open', async () => {
    app.device.authenticate.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Confirm');

    await app.setAppState('background');
    await app.setAppState('active');
    await waitForQuote(10_000);

    expect(app.listOrders()).toHaveLength(1);
  });

  it('trades nothing when the biometric prompt is cancelled', async () => {
    app.device.authenticate.mockResolvedValueOnce('cancelled');

    await pressButton('Confirm');

    expect(app.listConfirmedQuoteIds()).toEqual([]);
  });

  it('makes one trade from a double tap', async () => {
    const button = getConfirmButton();

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(app.listConfirmedQuoteIds()).toEqual(['quote-1']);
  });

  it.each([
    ['quote_expired', 'Quote expired'],
    ['price_moved', /^The market has moved/],
  ])('removes the notice of %s while a new quote is live', async (code, notice) => {
    app.api.onPost('/trades').reply(409, buildApiError(code));
    await pressButton('Confirm');
    expect(screen.getByText(notice)).toBeOnTheScreen();

    await advanceTime(9000);

    expect(screen.queryByText(notice)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  it('shows "Quote expired" and waits for a new confirmation of the next quote', async () => {
    app.api.onPost('/trades').reply(409, buildApiError('quote_expired'));

    await pressButton('Confirm');

    expect(screen.getByText('Quote expired')).toBeOnTheScreen();
    expect(app.listOrders()).toHaveLength(2);
    expect(app.listConfirmedQuoteIds()).toEqual(['quote-1']);
  });
});
