import { screen } from '@testing-library/react-native';
import { buildApiError, buildHome } from '../../support/fixtures';
import {
  FUNDING_URL,
  openFundingForm,
  PENDING_FUNDING,
  setFunding,
} from '../../support/fundingApp';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  mountFirstScreen,
  pressButton,
} from '../../support/testApp';

async function startPayment() {
  const app = await openFundingForm({ amountAud: '200' });
  await pressButton('Pay by card');
  return app;
}

async function settleFunding(app, changes) {
  setFunding(app, { stage: null, checkoutUrl: null, ...changes });
  await advanceTime(2000);
  await flushUpdates();
}

mountFirstScreen();

describe('the payment', () => {
  it("opens the processor's checkout", async () => {
    const app = await startPayment();

    expect(app.device.openCheckout.mock.calls).toEqual([[PENDING_FUNDING.checkoutUrl]]);
  });

  it('can reopen the checkout while pending', async () => {
    const app = await startPayment();

    await pressButton('Open payment page');

    expect(app.device.openCheckout).toHaveBeenCalledTimes(2);
  });

  it("shows the server's refusal", async () => {
    const app = await openFundingForm({ amountAud: '200' });
    app.api.onPost('/fundings').reply(409, buildApiError('account_frozen'));

    await pressButton('Pay by card');

    expect(screen.getByRole('alert', { name: /frozen/ })).toBeOnTheScreen();
  });

  it('shows as pending after a lost response', async () => {
    const app = await openFundingForm({ amountAud: '200' });
    app.api.onPost('/fundings').timeout();
    app.api
      .onGet(/idempotency-keys/)
      .reply(200, { statusCode: 201, body: { ...PENDING_FUNDING, checkoutUrl: null } });

    await pressButton('Pay by card');

    expect(await screen.findByRole('button', { name: 'Open payment page' })).toBeEnabled();
  });

  it('shows as credited once it succeeds', async () => {
    const app = await startPayment();

    await settleFunding(app, { status: 'succeeded' });

    expect(screen.getByText("It's in your AUD wallet, ready to use.")).toBeOnTheScreen();
    expect(screen.getAllByText('$200.00')).toHaveLength(2);
  });

  it('is no longer polled once settled', async () => {
    const app = await startPayment();
    await settleFunding(app, { status: 'succeeded' });
    app.api.resetHistory();

    await advanceTime(10_000);

    expect(app.listRequests('get', FUNDING_URL)).toEqual([]);
  });

  it('ends on Home with the new balance', async () => {
    const app = await startPayment();
    app.api.onGet('/home').reply(200, buildHome({ audAvailable: '250.00' }));
    await settleFunding(app, { status: 'succeeded' });

    await pressButton('Done');

    expect(screen.getByText('$250.00')).toBeOnTheScreen();
  });

  it.each([
    [
      { status: 'failed', failureCause: 'declined', failureReason: 'Do not honour' },
      /Do not honour/,
    ],
    [{ status: 'failed', failureCause: 'expired' }, /wasn't completed in time/],
    [{ status: 'failed', failureCause: 'unavailable' }, /couldn't reach our card processor/],
    [{ stage: 'unconfirmed' }, /If you've paid, don't pay again/],
  ])('explains %j', async (changes, expectedText) => {
    const app = await startPayment();

    await settleFunding(app, changes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows as cancelled even if the response to cancelling is lost', async () => {
    const app = await startPayment();
    app.api.onPost(`${FUNDING_URL}/cancel`).timeout();
    setFunding(app, { status: 'failed', stage: null, failureCause: 'cancelled' });

    await pressButton('Cancel top-up');

    expect(await screen.findByText('Top-up cancelled')).toBeOnTheScreen();
  });

  it('can be tried again with the same amount', async () => {
    const app = await startPayment();
    await settleFunding(app, { status: 'failed' });

    await pressButton('Try again');

    expect(screen.getByLabelText('You add')).toHaveDisplayValue('200.00');
  });
});

it('lets a frozen customer repay a chargeback from Home', async () => {
  const user = { isFrozen: true };
  const app = createTestApp({ user });
  const debt = { owedAud: '150.00', chargebackId: 'chargeback-1' };
  const home = buildHome({ debt });
  app.api.onGet('/home').reply(200, { ...home, user: { ...home.user, ...user } });
  app.api
    .onGet('/chargebacks/chargeback-1')
    .reply(200, { ...PENDING_FUNDING, ...debt, status: 'open' });
  app.api.onPost('/fundings').reply(201, PENDING_FUNDING);
  setFunding(app);
  await app.open('Home');

  await pressButton(/amount to repay/);
  await pressButton('Repay by card');
  await pressButton('Pay by card');

  expect(app.listRequests('post', '/fundings')).toMatchObject([{ body: { amountAud: '150' } }]);
});
