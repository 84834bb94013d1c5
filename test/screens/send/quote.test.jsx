import { fireEvent, screen } from '@testing-library/react-native';
import { buildApiError, NOW } from '../../support/fixtures';
import { createSendApp, delayResponse, typeAmount } from '../../support/sendApp';
import { buildQuote } from '../../support/sendFixtures';
import { advanceTime, pressButton, typeText } from '../../support/testApp';

const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });
const getLastQuoteRequest = (app) => app.listRequests('post', '/quotes').at(-1).body;

async function openEmptyQuote(options) {
  const app = createSendApp(options);
  await app.openQuote();
  return app;
}

async function openFilledQuote(quoteOverrides, options) {
  const app = createSendApp(options);
  app.mockQuote(quoteOverrides);
  await app.openQuote({ sendAud: '100.00' });
  return app;
}

describe('Send quote', () => {
  it('acceptance check 2: shows the fee, rate and receive amount of AUD 100 to Kenya', async () => {
    await openEmptyQuote();

    await typeAmount('You send', '100');

    expect(screen.getByText('−$4.00')).toBeOnTheScreen();
    expect(screen.getByText('1 AUD = 83.725 KES')).toBeOnTheScreen();
    expect(screen.getByLabelText('Grace gets')).toHaveDisplayValue('8,038');
  });

  it('shows the delivery estimate, total cost and remaining limit', async () => {
    await openFilledQuote();

    expect(screen.getByText(/Usually arrives in minutes · Total cost \$5\.44/)).toBeOnTheScreen();
    expect(screen.getByText(/\$18,650\.00 left of your 30-day limit/)).toBeOnTheScreen();
  });

  it('shows the rate before an amount is typed', async () => {
    await openEmptyQuote();

    expect(screen.getByText('1 AUD = 83.725 KES')).toBeOnTheScreen();
    expect(screen.getByLabelText('Grace gets')).toHaveDisplayValue('');
  });

  it('disables Continue and names the limits before an amount is typed', async () => {
    await openEmptyQuote();

    expect(screen.getByText('Enter $10.00 to $10,000.00')).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  it('never displays the rate rounded up', async () => {
    await openFilledQuote({ rate: '83.725999999' });

    expect(screen.getByText('1 AUD = 83.72599999 KES')).toBeOnTheScreen();
  });

  it('quotes a typed receive amount', async () => {
    const app = await openEmptyQuote();

    await typeAmount('Grace gets', '8038');

    expect(getLastQuoteRequest(app)).toEqual({ recipientId: 'recipient-1', receiveAmount: '8038' });
    expect(screen.getByLabelText('You send')).toHaveDisplayValue('100.00');
  });

  it('says when the recipient gets more than the typed amount', async () => {
    await openEmptyQuote();

    await typeAmount('Grace gets', '8037');

    expect(screen.getByText('Rounds up to KES 8,038')).toBeOnTheScreen();
  });

  it('regroups a quoted amount when a digit is deleted', async () => {
    await openFilledQuote();

    await typeAmount('Grace gets', '8,03');

    expect(screen.getByLabelText('Grace gets')).toHaveDisplayValue('803');
  });

  it('keeps a trailing decimal point', async () => {
    await openEmptyQuote();

    await typeAmount('You send', '100.');

    expect(screen.getByLabelText('You send')).toHaveDisplayValue('100.');
  });

  it('carries a typed receive amount to another recipient in AUD', async () => {
    const app = await openEmptyQuote();
    await typeAmount('Grace gets', '8038');

    await pressButton('Change recipient');
    await pressButton(/^Aïssatou/);

    expect(screen.getByLabelText('Aïssatou gets')).toBeOnTheScreen();
    expect(getLastQuoteRequest(app)).toEqual({ recipientId: 'recipient-2', sendAud: '100' });
  });

  it.each([
    ['KES', { receiveAmount: '8038' }],
    ['UGX', { sendAud: '100' }],
  ])('repeats a payout amount typed in %s as %j', async (payoutCurrency, expectedAmount) => {
    const app = createSendApp();

    await app.openQuote({ sendAud: '100.00', receiveAmount: '8038', payoutCurrency });

    expect(getLastQuoteRequest(app)).toEqual({ recipientId: 'recipient-1', ...expectedAmount });
  });

  it('sends a payment reference with the transfer', async () => {
    const app = await openFilledQuote();

    await pressButton(/^Add a reference/);
    await typeText('Payment reference', ' ADM 2024/117 ');
    await pressButton('Done');
    await pressButton('Continue');
    await pressButton('Confirm');

    expect(app.listRequests('post', '/transfers')[0].body.paymentReference).toBe('ADM 2024/117');
  });

  it('offers another recipient when this one was deleted', async () => {
    const app = createSendApp();
    app.api.onGet('/recipients/recipient-1').reply(404, buildApiError('not_found'));

    await app.openQuote();

    expect(screen.getByRole('button', { name: 'Choose a recipient' })).toBeOnTheScreen();
  });
});

describe('Send quote requests', () => {
  it('sends one request for consecutive keystrokes', async () => {
    const app = await openEmptyQuote();
    app.api.resetHistory();

    await typeText('You send', '1');
    await typeText('You send', '12');
    await typeAmount('You send', '125');

    expect(app.listRequests('post', '/quotes').map(({ body }) => body.sendAud)).toEqual(['125']);
  });

  it('withdraws the quote as soon as the text changes', async () => {
    await openFilledQuote();

    fireEvent.changeText(screen.getByLabelText('You send'), '150');

    expect(getContinueButton()).toBeDisabled();
    expect(await screen.findByLabelText('Grace gets')).toHaveDisplayValue('');
  });

  it('ignores a late response for earlier text', async () => {
    const app = await openEmptyQuote();
    app.api
      .onPost('/quotes')
      .reply(delayResponse(5000, [201, buildQuote({ receiveAmount: '3893' })]));
    await typeAmount('You send', '50');
    app.mockQuote();
    await typeAmount('You send', '100');

    await advanceTime(5000);

    expect(screen.getByLabelText('Grace gets')).toHaveDisplayValue('8,038');
  });

  it('shows the cause of a failed request', async () => {
    const app = await openEmptyQuote();
    app.api.onPost('/quotes').reply(503, buildApiError('rate_unavailable', { currency: 'KES' }));

    await typeAmount('You send', '100');

    expect(screen.getByText(/don't have a current KES rate/)).toBeOnTheScreen();
  });

  it('quotes again on Retry after a timeout', async () => {
    const app = await openEmptyQuote();
    app.api.onPost('/quotes').timeout();
    await typeAmount('You send', '100');
    app.mockQuote();

    await pressButton('Retry');

    expect(getContinueButton()).toBeEnabled();
  });

  it('disables Continue while offline', async () => {
    const app = await openFilledQuote();

    await app.setOnline(false);

    expect(getContinueButton()).toBeDisabled();
  });

  it('quotes an amount typed offline once the connection returns', async () => {
    const app = await openEmptyQuote();
    await app.setOnline(false);
    await typeAmount('You send', '100');

    await app.setOnline(true);

    expect(getContinueButton()).toBeEnabled();
  });
});

describe('Send quote expiry', () => {
  it('counts down from 60 seconds', async () => {
    await openFilledQuote();

    await advanceTime(13_500);

    expect(screen.getByText('0:47')).toBeOnTheScreen();
  });

  it('gives a full countdown when the phone clock is 5 minutes ahead', async () => {
    jest.setSystemTime(Date.parse(NOW) + 300_000);

    await openFilledQuote();

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });

  it('replaces Continue with a refresh when the countdown ends', async () => {
    await openFilledQuote();

    await advanceTime(61_000);

    expect(screen.getByText('Quote expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
  });

  it('says that a corridor is paused, and quotes once it has resumed', async () => {
    const app = createSendApp();
    app.api.onPost('/quotes').reply(409, buildApiError('rate_paused', { currency: 'KES' }));
    await app.openQuote({ sendAud: '100.00' });
    expect(screen.getByText(/^Transfers in KES are paused/)).toBeOnTheScreen();
    app.mockQuote();

    await pressButton('Retry');

    expect(getContinueButton()).toBeEnabled();
  });

  it('counts time in the background', async () => {
    const app = await openFilledQuote();
    await app.setAppState('background');

    jest.setSystemTime(Date.now() + 61_000);
    await app.setAppState('active');

    expect(await screen.findByText('Quote expired')).toBeOnTheScreen();
  });

  it('shows a new quote after a refresh', async () => {
    const app = await openFilledQuote();
    await advanceTime(61_000);
    app.mockQuote({ id: 'quote-2', receiveAmount: '8020' });

    await pressButton('Refresh quote');

    expect(screen.getByLabelText('Grace gets')).toHaveDisplayValue('8,020');
    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });
});
