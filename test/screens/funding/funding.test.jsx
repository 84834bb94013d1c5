import { screen } from '@testing-library/react-native';
import { buildApiError, buildHome, NOW } from '../../support/fixtures';
import { createSendApp } from '../../support/sendApp';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  typeText,
} from '../../support/testApp';

const FUNDING_URL = '/fundings/funding-1';
const PENDING_FUNDING = {
  id: 'funding-1',
  userId: 'user-1',
  amountAud: '200.00',
  processorRef: 'pay_1',
  reference: 'BOAB-7K2M-Q9XW',
  status: 'pending',
  stage: 'awaiting_payment',
  failureCause: null,
  failureReason: null,
  checkoutUrl: 'https://checkout.boab.test/pay_1',
  createdAt: NOW,
  updatedAt: NOW,
};

const setFunding = (app, changes) =>
  app.api.onGet(FUNDING_URL).reply(200, { ...PENDING_FUNDING, ...changes });
const getPayButton = () => screen.getByRole('button', { name: 'Pay by card' });

function createFundingApp() {
  const app = createTestApp({ balances: { AUD: '50.00' } });
  app.api.onPost('/fundings').reply(201, PENDING_FUNDING);
  setFunding(app);
  return app;
}

async function openForm(params) {
  const app = createFundingApp();
  await app.open('FundWallet', params);
  return app;
}

async function startPayment() {
  const app = await openForm({ amountAud: '200' });
  await pressButton('Pay by card');
  return app;
}

async function settleFunding(app, changes) {
  setFunding(app, { stage: null, checkoutUrl: null, ...changes });
  await advanceTime(2000);
  await flushUpdates();
}

describe('the amount', () => {
  it('is sent as a plain decimal', async () => {
    const app = await openForm();
    await typeText('You add', '$1,250.55');

    await pressButton('Pay by card');

    expect(app.listRequests('post', '/fundings')).toMatchObject([
      { body: { amountAud: '1250.55' } },
    ]);
  });

  it.each(['9.99', '10000.01'])('%s disables payment and names the limits', async (text) => {
    await openForm();

    await typeText('You add', text);

    expect(getPayButton()).toBeDisabled();
    expect(screen.getByText('Enter an amount from $10.00 to $10,000.00.')).toBeOnTheScreen();
  });

  it('of a preset shows in the new balance', async () => {
    await openForm();

    await pressButton('$100');

    expect(screen.getByText('$150.00')).toBeOnTheScreen();
  });

  it.each([
    ['4.20', '10.00'],
    ['60000', '10,000.00'],
    ['1e3', ''],
  ])('parameter %j starts the field at %j', async (amountAud, expectedText) => {
    await openForm({ amountAud });

    expect(screen.getByLabelText('You add')).toHaveDisplayValue(expectedText);
  });

  it('cannot be paid offline', async () => {
    const app = await openForm({ amountAud: '200' });

    await app.setOnline(false);

    expect(getPayButton()).toBeDisabled();
  });
});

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
    const app = await openForm({ amountAud: '200' });
    app.api.onPost('/fundings').reply(409, buildApiError('account_frozen'));

    await pressButton('Pay by card');

    expect(screen.getByRole('alert', { name: /frozen/ })).toBeOnTheScreen();
  });

  it('shows as pending after a lost response', async () => {
    const app = await openForm({ amountAud: '200' });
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

    expect(screen.getByText('$200.00 is now in your AUD wallet.')).toBeOnTheScreen();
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

describe('the detail', () => {
  it.each([
    [{ status: 'pending' }, /^Payment pending.*in progress$/],
    [{ status: 'succeeded' }, /^Wallet credited.*done$/],
    [
      { status: 'failed', stage: null, failureCause: 'declined', failureReason: 'Card expired' },
      /^Payment failed, Card expired/,
    ],
  ])('has the timeline step for %j', async (changes, expectedLabel) => {
    const app = createFundingApp();
    setFunding(app, changes);

    await app.open('FundingDetail', { fundingId: 'funding-1' });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

it("words a transfer's card payment as such, and leads to the transfer", async () => {
  const app = createSendApp();
  setFunding(app, { status: 'succeeded', stage: null, transferId: 'transfer-1' });
  await app.open('FundingDetail', { fundingId: 'funding-1' });
  expect(screen.getByText('to pay for a transfer')).toBeOnTheScreen();
  expect(screen.getByText('Card charged')).toBeOnTheScreen();

  await pressButton('View transfer');

  expect(screen.getByText('KES 8,038')).toBeOnTheScreen();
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

describe("a top-up's record", () => {
  const processorRef = 'pay_e809b23d3b9247008c4f207fe8bbfcda';

  async function openRecord() {
    const app = createFundingApp();
    setFunding(app, { processorRef });
    await app.open('FundingDetail', { fundingId: 'funding-1' });
    return app;
  }

  it('gives its time zone', async () => {
    await openRecord();

    expect(screen.getByText(/\(GMT[+-]\d+\)/)).toBeOnTheScreen();
  });

  it("copies the whole of the provider's abbreviated reference", async () => {
    const app = await openRecord();

    await pressButton(/…e8bbfcda/);

    expect(app.device.copyText).toHaveBeenCalledWith(processorRef);
  });
});
