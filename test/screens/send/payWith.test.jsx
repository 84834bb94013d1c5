import { fireEvent, screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { createSendApp, openTransfer, typeAmount } from '../../support/sendApp';
import { buildTransfer } from '../../support/sendFixtures';
import { advanceTime, flushUpdates, pressButton } from '../../support/testApp';

const CHECKOUT_URL = 'https://checkout.test/1';
const UNPAID = {
  statuses: ['created'],
  fundingId: 'funding-1',
  cardAud: '60.00',
  checkoutUrl: CHECKOUT_URL,
  funding: { status: 'pending', stage: 'awaiting_payment' },
  isCancellable: true,
};
const UNDER_REVIEW = {
  statuses: ['created', 'flagged'],
  isCancellable: true,
  typicalReviewHours: 24,
};

const getLastBody = (app, path) => app.listRequests('post', path).at(-1).body;

async function openQuote(options) {
  const app = createSendApp(options);
  await app.openQuote({ sendAud: '100.00' });
  return app;
}

async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
  await advanceTime(400);
}

describe('Pay with', () => {
  it('defaults to a card for an empty wallet, and opens the checkout', async () => {
    const app = await openQuote({ availableAud: '0.00' });
    app.mockTransfer(UNPAID);

    await pressButton('Continue');
    await pressButton('Confirm');

    expect(getLastBody(app, '/transfers')).toEqual({ quoteId: 'quote-1', paymentMethod: 'card' });
    expect(app.device.openCheckout).toHaveBeenCalledWith(CHECKOUT_URL);
    expect(screen.getByText('Finish paying by card')).toBeOnTheScreen();
  });

  it.each([
    ['40.00', '$40.00 from wallet, $60.00 by card'],
    ['96.00', '$90.00 from wallet, $10.00 by card'],
  ])('adds a card to a wallet of %s', async (availableAud, expectedSplit) => {
    await openQuote({ availableAud });

    await pressButton('Pay another way');
    await selectOption(/^Wallet and card/);

    expect(screen.getByText(expectedSplit)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('returns to the wallet once it covers the amount', async () => {
    const app = await openQuote({ availableAud: '40.00' });
    await pressButton('Pay another way');
    await selectOption(/^Wallet and card/);
    app.mockQuote({ sendAud: '30.00' });

    await typeAmount('You send', '30');

    expect(screen.getByText('Pay from your wallet')).toBeOnTheScreen();
  });

  it('quotes the sale of a holding, and says that a refund is in AUD', async () => {
    const app = await openQuote({ availableAud: '0.00', holdings: { BTC: '0.5' } });
    app.mockQuote({ sourceAsset: 'BTC', sourceAmount: '0.00100301' });

    await pressButton(/^Pay by card/);
    await selectOption(/^Bitcoin/);
    await pressButton('Continue');

    expect(getLastBody(app, '/quotes').sourceAsset).toBe('BTC');
    expect(screen.getByText('0.00100301 BTC')).toBeOnTheScreen();
    expect(screen.getByText(/Any refund comes back in AUD/)).toBeOnTheScreen();
  });
});

describe('A transfer whose card payment failed', () => {
  const FAILED = { ...UNPAID, statuses: ['created', 'failed'], isCancellable: false };

  it("gives the bank's reason, and says that the wallet's part is back", async () => {
    const funding = { status: 'failed', failureCause: 'declined', failureReason: 'Expired card' };

    await openTransfer({ ...FAILED, funding });

    expect(screen.getByText('Card expired')).toBeOnTheScreen();
    expect(screen.getByText(/The \$40\.00 from your wallet is available again/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('is tried again by card', async () => {
    await openTransfer({ ...FAILED, funding: { status: 'failed' } }, { availableAud: '40.00' });

    await pressButton('Try again');

    expect(screen.getByText('Pay by wallet and card')).toBeOnTheScreen();
  });

  it('says where a late payment went', async () => {
    await openTransfer({ ...FAILED, funding: { status: 'succeeded', amountAud: '60.00' } });

    expect(screen.getByText(/payment of \$60\.00 went to your wallet/)).toBeOnTheScreen();
  });
});

describe('Cancelling a transfer', () => {
  const CANCELLED = { statuses: ['created', 'flagged', 'refunded'], isCancelled: true };

  it('shows how long a review takes, and the refund after a cancellation', async () => {
    const app = await openTransfer(UNDER_REVIEW);
    expect(screen.getByText(/usually takes up to 24 hours/)).toBeOnTheScreen();
    app.api.onPost('/transfers/transfer-1/cancel').reply(200, buildTransfer(CANCELLED));
    await pressButton('Cancel transfer');
    app.mockTransfer(CANCELLED);

    await pressButton('Yes, cancel it');

    expect(screen.getByText('Cancelled by you')).toBeOnTheScreen();
    expect(screen.getByText(/full \$100\.00, fee included, is back/)).toBeOnTheScreen();
  });

  it('does not show the check of a cancelled transfer as passed', async () => {
    await openTransfer(CANCELLED);

    expect(screen.getByLabelText(/^Routine check.*stopped$/)).toBeOnTheScreen();
  });

  it('says so when the transfer has just been released', async () => {
    const app = await openTransfer(UNDER_REVIEW);
    app.api
      .onPost('/transfers/transfer-1/cancel')
      .reply(409, buildApiError('transfer_not_cancellable'));
    await pressButton('Cancel transfer');
    app.mockTransfer({ statuses: ['created', 'flagged', 'processing'] });

    await pressButton('Yes, cancel it');

    expect(screen.getByText('This transfer can no longer be cancelled.')).toBeOnTheScreen();
  });
});
