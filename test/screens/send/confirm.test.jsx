import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildApiError, buildWallets } from '../../support/fixtures';
import { createSendApp } from '../../support/sendApp';
import { advanceTime, flushUpdates, pressButton } from '../../support/testApp';

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' });
const listSubmittedQuoteIds = (app) =>
  app.listRequests('post', '/transfers').map(({ body }) => body.quoteId);

async function openConfirmation() {
  const app = createSendApp();
  await app.openConfirmation();
  return app;
}

describe('Send confirmation', () => {
  it('summarises the quote and the destination account', async () => {
    await openConfirmation();

    expect(screen.getByText('to Grace Wanjiru')).toBeOnTheScreen();
    expect(screen.getByText('+254 712 345678')).toBeOnTheScreen();
    expect(screen.getByText('$100.00')).toBeOnTheScreen();
    expect(screen.getByText('1 AUD = 83.725 KES')).toBeOnTheScreen();
  });

  it('keeps the quote when the app returns to the foreground or reconnects', async () => {
    const app = await openConfirmation();

    await app.setAppState('background');
    await app.setAppState('active');
    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.listRequests('post', '/quotes')).toHaveLength(1);
  });

  it('names the amount and the recipient in the biometric prompt', async () => {
    const app = await openConfirmation();

    await pressButton('Confirm');

    expect(app.device.authenticate).toHaveBeenCalledWith({
      promptMessage: 'Send $100.00 to Grace Wanjiru',
      cancelLabel: 'Cancel',
    });
  });

  it('creates one transfer for a double tap', async () => {
    const app = await openConfirmation();
    const confirmButton = getConfirmButton();

    // One batch delivers the second tap before a render can disable the button.
    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await flushUpdates();

    expect(listSubmittedQuoteIds(app)).toEqual(['quote-1']);
  });

  it('sends nothing when the biometric prompt is cancelled', async () => {
    const app = await openConfirmation();
    app.device.authenticate.mockResolvedValue('cancelled');

    await pressButton('Confirm');

    expect(listSubmittedQuoteIds(app)).toEqual([]);
    expect(getConfirmButton()).toBeEnabled();
  });

  it.each([
    ['failed', /couldn't confirm it's you/],
    ['noPasscode', /Set a passcode/],
  ])('sends nothing and explains the authentication result %s', async (result, expectedMessage) => {
    const app = await openConfirmation();
    app.device.authenticate.mockResolvedValue(result);

    await pressButton('Confirm');

    expect(listSubmittedQuoteIds(app)).toEqual([]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows the reason for a refusal', async () => {
    const app = await openConfirmation();
    app.api.onPost('/transfers').reply(409, buildApiError('payee_unavailable'));

    await pressButton('Confirm');

    expect(screen.getByText('That account can no longer receive money.')).toBeOnTheScreen();
  });

  it('acceptance check 4: disables Confirm when the balance is insufficient', async () => {
    const app = createSendApp();
    app.mockQuote({ sendAud: '60.00' });
    await app.openQuote({ sendAud: '60.00' });
    app.api.onGet('/wallets').reply(200, buildWallets({ AUD: '50.00' }));

    await pressButton('Continue');

    expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('disables Confirm while offline', async () => {
    const app = await openConfirmation();

    await app.setOnline(false);

    expect(screen.getAllByText("You're offline")).not.toHaveLength(0);
    expect(getConfirmButton()).toBeDisabled();
  });

  it('re-renders only the countdown each second', async () => {
    await openConfirmation();
    const getTextProps = () => screen.UNSAFE_getAllByType(Text).map((text) => text.props);
    const previousProps = new Set(getTextProps());

    await advanceTime(1250);

    // An element keeps its props object until its parent renders again.
    const renderedProps = getTextProps().filter((props) => !previousProps.has(props));
    const renderedTexts = new Set(renderedProps.map((props) => props.children));
    expect(renderedTexts).toEqual(new Set(['Rate held for', '0:59']));
  });
});

describe('Send confirmation of an unusable quote', () => {
  async function confirmExpiredQuote(newQuoteOverrides) {
    const app = await openConfirmation();
    await advanceTime(61_000);
    app.mockQuote({ id: 'quote-2', ...newQuoteOverrides });
    await pressButton('Confirm');
    return app;
  }

  it('acceptance check 3: shows "Quote expired" and fetches a new quote', async () => {
    const app = await confirmExpiredQuote();

    expect(screen.getByText('Quote expired')).toBeOnTheScreen();
    expect(app.listRequests('post', '/quotes')).toHaveLength(2);
  });

  it('heads the notice with the new quote, not with the expiry', async () => {
    await confirmExpiredQuote();

    expect(screen.getByText('Your new quote is ready')).toBeOnTheScreen();
  });

  it('hides the expiry once the new quote is confirmed', async () => {
    await confirmExpiredQuote();

    await pressButton('Confirm');

    expect(screen.getByText('Your money is on its way')).toBeOnTheScreen();
    expect(screen.queryByText('Quote expired')).not.toBeOnTheScreen();
  });

  it('does not submit the new quote without a new confirmation', async () => {
    const app = await confirmExpiredQuote();

    expect(listSubmittedQuoteIds(app)).toEqual([]);
  });

  it('submits the new quote on the next confirmation', async () => {
    const app = await confirmExpiredQuote();

    await pressButton('Confirm');

    expect(listSubmittedQuoteIds(app)).toEqual(['quote-2']);
  });

  it.each([
    [{ receiveAmount: '8020' }, /Grace now gets KES 8,020 instead of KES 8,038/],
    [{ sendAud: '100.25' }, /You now send \$100\.25 instead of \$100\.00/],
    [{}, /for the same amounts/],
  ])('describes a new quote that changes %j', async (overrides, expectedMessage) => {
    await confirmExpiredQuote(overrides);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['quote_expired', 'Quote expired'],
    ['quote_invalidated', 'Recipient details changed'],
    ['price_moved', 'The price has moved'],
  ])('requotes when the server responds with %s', async (code, expectedTitle) => {
    const app = await openConfirmation();
    app.api.onPost('/transfers').reply(409, buildApiError(code));
    app.mockQuote({ id: 'quote-2' });

    await pressButton('Confirm');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listSubmittedQuoteIds(app)).toEqual(['quote-1']);
  });

  it('replaces Confirm with Retry when the requote fails', async () => {
    const app = await openConfirmation();
    await advanceTime(61_000);
    app.api.onPost('/quotes').reply(500, buildApiError('internal_error'));

    await pressButton('Confirm');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
  });
});
