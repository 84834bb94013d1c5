import { fireEvent, screen } from '@testing-library/react-native';
import { buildApiError, NOW } from '../../support/fixtures';
import { createSendApp, delayResponse, typeAmount } from '../../support/sendApp';
import { buildQuote } from '../../support/sendFixtures';
import { advanceTime, pressButton, typeText } from '../../support/testApp';
import { getContinueButton, openEmptyQuote, openFilledQuote } from '../../support/quoteScreen';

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
