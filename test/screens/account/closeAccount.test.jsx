import { screen } from '@testing-library/react-native';
import { BLOCKERS, buildAudBlocker, buildClosure } from '../../support/accountFixtures';
import { buildApiError } from '../../support/fixtures';
import { advanceTime, createTestApp, pressButton } from '../../support/testApp';

const getButton = (name) => screen.getByRole('button', { name });
const setBlockers = (app, blockers) =>
  app.api.onGet('/me/closure').reply(200, buildClosure(blockers));

async function openCloseAccount(blockers, options) {
  const app = createTestApp(options);
  setBlockers(app, blockers);
  await app.open('CloseAccount');
  return app;
}

describe('the list of blockers', () => {
  it('makes one step of the blockers that share an action', async () => {
    await openCloseAccount([BLOCKERS.vault, BLOCKERS.interest, BLOCKERS.bitcoin]);

    expect(screen.getByText('2 steps before you can close')).toBeOnTheScreen();
  });

  it('shows a holding with its AUD value', async () => {
    await openCloseAccount([BLOCKERS.bitcoin]);

    expect(screen.getByText('0.000001 BTC ≈ $0.10')).toBeOnTheScreen();
  });

  it('masks a holding while balances are hidden', async () => {
    const app = createTestApp();
    setBlockers(app, [BLOCKERS.bitcoin]);
    await app.open('Home');
    await pressButton('Hide balance');

    await pressButton('Settings');
    await pressButton('Close account');

    expect(screen.getByText('••••••')).toBeOnTheScreen();
    expect(screen.queryByText(/BTC/)).not.toBeOnTheScreen();
  });

  it('says that records are kept for 7 years', async () => {
    await openCloseAccount([]);

    expect(screen.getByText('We keep records for 7 years')).toBeOnTheScreen();
  });

  it('disables closing, with the reason, while a blocker remains', async () => {
    await openCloseAccount([BLOCKERS.transfer]);

    expect(getButton('Close my account')).toBeDisabled();
    expect(screen.getByText('Finish the steps above first')).toBeOnTheScreen();
  });

  it('enables closing by itself once the last payment ends', async () => {
    const app = await openCloseAccount([BLOCKERS.transfer]);

    setBlockers(app, []);
    await advanceTime(6000);

    expect(getButton('Close my account')).toBeEnabled();
  });

  it('opens a sale of the whole holding', async () => {
    await openCloseAccount([BLOCKERS.bitcoin], { balances: { BTC: '0.00000100' } });

    await pressButton('Sell all, Bitcoin');

    expect(screen.getByDisplayValue(/^0\.0000010*$/)).toBeOnTheScreen();
  });

  it.each([
    ['Transfer', BLOCKERS.transfer, '/transfers/transfer-1'],
    ['Card top-up', BLOCKERS.funding, '/fundings/funding-1'],
    ['OTC request', BLOCKERS.otc, '/otc/otc-1'],
  ])('opens the detail of the row "%s"', async (title, blocker, expectedUrl) => {
    const app = await openCloseAccount([blocker]);

    await pressButton(`View, ${title}`);

    expect(app.api.history.get.map(({ url }) => url)).toContain(expectedUrl);
  });

  it.each([
    ['49999.99', 0],
    ['50000.00', 1],
  ])('gives a holding of AUD %s %i notices about the OTC desk', async (valueAud, expectedCount) => {
    await openCloseAccount([{ ...BLOCKERS.bitcoin, valueAud }]);

    expect(screen.queryAllByText(/goes through our OTC desk/)).toHaveLength(expectedCount);
  });

  it('leads to Verification after a declined card refund', async () => {
    await openCloseAccount([buildAudBlocker('retry_refund')], { user: { kycStatus: 'none' } });

    await pressButton('Verify my identity');

    expect(screen.getByLabelText('Full legal name')).toBeOnTheScreen();
  });

  it('offers no withdrawal until AUD is all that remains', async () => {
    await openCloseAccount([BLOCKERS.bitcoin, buildAudBlocker('withdraw_last')]);

    expect(screen.getByText(/Once AUD is all that remains/)).toBeOnTheScreen();
    expect(screen.queryByText('Withdraw to my bank')).not.toBeOnTheScreen();
  });

  it('refers a frozen account to Support', async () => {
    await openCloseAccount([BLOCKERS.frozen], { user: { isFrozen: true } });

    expect(getButton('Contact Support')).toBeEnabled();
  });

  it('loads on Retry after an error', async () => {
    const app = createTestApp();
    app.api.onGet('/me/closure').reply(500, buildApiError('internal_error'));
    await app.open('CloseAccount');

    setBlockers(app, []);
    await pressButton('Retry');

    expect(screen.getByText('Ready to close')).toBeOnTheScreen();
  });
});

const REFUND_STEP = {
  url: '/fundings/refunds',
  label: 'Refund to my card',
  consent: 'Confirm refund',
  result: 'Refund requested',
};

describe.each([
  {
    blocker: BLOCKERS.vault,
    url: '/me/vault-closure',
    label: 'Empty vault',
    consent: 'Move to my wallet',
    result: 'Your vault is empty',
  },
  {
    blocker: BLOCKERS.smallHolding,
    url: '/me/forfeitures',
    label: 'Give up balances',
    consent: 'I agree to give them up',
    result: 'Small balances cleared',
  },
  { blocker: buildAudBlocker('refund'), ...REFUND_STEP },
  { blocker: buildAudBlocker('retry_refund'), ...REFUND_STEP },
])('the step $blocker.action', ({ blocker, url, label, consent, result }) => {
  it('sends nothing without consent', async () => {
    const app = await openCloseAccount([blocker]);

    await pressButton(label);
    await pressButton('Cancel');

    expect(app.listRequests('post', url)).toEqual([]);
  });

  async function completeStep() {
    const app = await openCloseAccount([blocker]);
    app.api.onPost(url).reply(200, buildClosure([]));
    setBlockers(app, []);
    await pressButton(label);
    await pressButton(consent);
  }

  it('ends on a result', async () => {
    await completeStep();

    expect(screen.getByText(result)).toBeOnTheScreen();
  });

  it('returns from the result to the updated list', async () => {
    await completeStep();

    await pressButton('Continue');

    expect(screen.getByText('Ready to close')).toBeOnTheScreen();
  });

  it('shows a refusal', async () => {
    const app = await openCloseAccount([blocker]);
    app.api.onPost(url).reply(409, buildApiError('account_frozen'));

    await pressButton(label);
    await pressButton(consent);

    expect(screen.getByRole('alert')).toHaveTextContent(/Your account is frozen/);
  });

  it('is disabled offline', async () => {
    const app = await openCloseAccount([blocker]);

    await app.setOnline(false);

    expect(getButton(label)).toBeDisabled();
  });
});

describe('closing', () => {
  it('asks first', async () => {
    const app = await openCloseAccount([]);

    await pressButton('Close my account');
    await pressButton('Keep my account');

    expect(app.listRequests('delete', '/me')).toEqual([]);
  });

  it('erases the session and returns to Welcome', async () => {
    const app = await openCloseAccount([]);
    app.api.onDelete('/me').reply(204);

    await pressButton('Close my account');
    await pressButton('Yes, close my account');

    expect(getButton('Create account')).toBeOnTheScreen();
    expect(app.device.secureStorage.values.size).toBe(0);
  });

  it('lists money that arrived just before the confirmation', async () => {
    const app = await openCloseAccount([]);
    app.api.onDelete('/me').reply(409, buildApiError('closure_blocked'));
    await pressButton('Close my account');

    setBlockers(app, [buildAudBlocker('withdraw')]);
    await pressButton('Yes, close my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs clearing first/);
    expect(screen.getByText('1 step before you can close')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const app = await openCloseAccount([]);

    await app.setOnline(false);

    expect(getButton('Close my account')).toBeDisabled();
  });
});
