import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/caseFixtures';
import { buildApiError, buildPage, NOW } from '../../support/fixtures';
import { buildCustomer, createOperatorApp, OPERATOR_ID } from '../../support/operatorFixtures';
import { advanceTime, pressButton, pressControl, typeText } from '../../support/testApp';

const CUSTOMER_URL = '/operator/customers/user-1';
const REASON = 'Requested by phone';

async function openCustomer(overrides) {
  const app = createOperatorApp();
  app.api.onGet(CUSTOMER_URL).reply(200, buildCustomer(overrides));
  await app.open('OperatorCustomer', { customerId: 'user-1' });
  return app;
}

describe("the customer's page", () => {
  it('leads with what identifies a caller, and does not poll that audited view', async () => {
    const app = await openCustomer();

    await advanceTime(30_000);

    for (const text of ['1 January 1990', '+61 491 570 156', /12 Wattle Street/, '$2,480.50'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(app.listRequests('get', `${CUSTOMER_URL}/identity`)).toHaveLength(1);
  });

  it('names an account without a legal name by its handle', async () => {
    await openCustomer({ user: { kycStatus: 'none', legalName: null }, kycSubmissionId: null });

    expect(screen.getByRole('heading', { name: 'amina' })).toBeOnTheScreen();
  });

  it('lists only the balances that the customer holds', async () => {
    await openCustomer();

    await pressControl('radio', 'Balances');

    for (const text of ['0.01912 BTC', '0.88 ETH'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByText('Tether')).not.toBeOnTheScreen();
  });

  it('opens the identity record', async () => {
    await openCustomer();

    await pressButton('Account details');
    await pressButton(/Identity check/);

    expect(screen.getByText('PA1234567')).toBeOnTheScreen();
  });

  it('finds a note whose response was lost', async () => {
    const app = await openCustomer();
    const note = {
      id: 'note-1',
      text: 'Call back',
      authorEmail: 'priya@boab.test',
      createdAt: NOW,
    };
    app.api.onPost(`${CUSTOMER_URL}/notes`).networkError();
    app.api.onGet(`${CUSTOMER_URL}/notes`).reply(200, buildPage([note]));

    await pressButton('Add note');
    await typeText('Note', 'Call back');
    await pressButton('Save note');

    expect(screen.getByText('Note added')).toBeOnTheScreen();
  });
});

describe('staff actions', () => {
  it.each([
    ['freeze', /Freeze account/, 'Freeze', {}, 'Account frozen'],
    ['unfreeze', /Unfreeze account/, 'Unfreeze', { user: { isFrozen: true } }, 'Account unfrozen'],
    [
      'reset-second-factor',
      /Reset two-step/,
      'Reset',
      { hasSecondFactor: true },
      'Two-step sign-in reset',
    ],
  ])('sends %s with a reason', async (action, menuLabel, confirmLabel, overrides, expectedText) => {
    const app = await openCustomer(overrides);
    app.mockAction(CUSTOMER_URL, action, buildCustomer());

    await pressButton('Actions');
    await pressButton(menuLabel);
    await advanceTime(500);
    await typeText('Reason', REASON);
    await pressButton(confirmLabel);

    expect(app.listRequests('post', `${CUSTOMER_URL}/${action}`)).toMatchObject([
      { body: { reason: REASON } },
    ]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the form when a corrected email is refused', async () => {
    const app = await openCustomer();
    app.api
      .onPost(`${CUSTOMER_URL}/correct-email`)
      .reply(409, buildApiError('email_in_use', { field: 'email' }));

    await pressButton('Actions');
    await pressButton(/Correct email/);
    await typeText('New email', 'joe@boab.test');
    await typeText('Reason', REASON);
    await pressButton('Save email');

    expect(screen.getByRole('alert')).toHaveTextContent(/email/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(REASON);
  });

  it("does not autofill a customer's address with the operator's own", async () => {
    await openCustomer();

    await pressButton('Actions');
    await pressButton(/Correct address/);

    for (const label of ['Street address', 'Suburb', 'Postcode'])
      expect(screen.getByLabelText(label)).toHaveProp('textContentType', 'none');
  });

  it('opens a suspicious matter whose response was lost', async () => {
    const app = await openCustomer();
    const matter = buildCase({ type: 'suspicious_matter', subject: null, outcomes: [] });
    const url = '/operator/suspicious-matters';
    app.api.onPost(url).timeoutOnce().onPost(url).reply(200, matter);
    app.api.onGet('/operator/cases/case-1').reply(200, matter);

    await pressButton('Actions');
    await pressButton(/Raise a suspicious matter/);
    await advanceTime(500);
    await typeText('Reason', REASON);
    await pressButton('Open matter');

    expect(screen.getByText(matter.number)).toBeOnTheScreen();
  });

  it('offers only a suspicious matter on a closed account', async () => {
    await openCustomer({ closedAt: NOW });

    await pressButton('Actions');

    expect(screen.getByText('Raise a suspicious matter')).toBeOnTheScreen();
    expect(screen.queryByText('Freeze account')).not.toBeOnTheScreen();
  });

  it("are disabled on the operator's own account", async () => {
    await openCustomer({ user: { id: OPERATOR_ID, role: 'operator' } });

    expect(screen.getByRole('button', { name: 'Actions' })).toBeDisabled();
  });
});
