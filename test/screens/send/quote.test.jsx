import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { createSendApp, typeAmount } from '../../support/sendApp';
import { pressButton, typeText } from '../../support/testApp';
import { getContinueButton, openEmptyQuote, openFilledQuote } from '../../support/quoteScreen';
const getLastQuoteRequest = (app) => app.listRequests('post', '/quotes').at(-1).body;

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
