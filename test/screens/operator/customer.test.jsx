import { screen } from '@testing-library/react-native';
import { buildPage, NOW } from '../../support/fixtures';
import {
  buildCustomer,
  buildFlaggedTransfer,
  createOperatorApp,
  OPERATOR_ID,
} from '../../support/operatorFixtures';
import { pressButton, typeText } from '../../support/testApp';

const CUSTOMER_URL = '/operator/customers/user-1';

async function openCustomer(overrides) {
  const app = createOperatorApp();
  app.api.onGet(CUSTOMER_URL).reply(200, buildCustomer(overrides));
  app.api
    .onGet('/operator/transfers')
    .reply(200, buildPage([buildFlaggedTransfer()], { nextCursor: '7' }));
  await app.open('OperatorCustomer', { customerId: 'user-1' });
  return app;
}

describe('Operator customer detail', () => {
  it('shows wallet and vault balances', async () => {
    await openCustomer();

    for (const text of ['$2,480.50', '0.01912 BTC', '0.88 ETH'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('omits an asset that the customer does not hold', async () => {
    await openCustomer();

    expect(screen.getByText('Bitcoin')).toBeOnTheScreen();
    expect(screen.queryByText('Tether')).not.toBeOnTheScreen();
  });

  it('names an account without a legal name by its handle', async () => {
    await openCustomer({ user: { kycStatus: 'none', legalName: null }, kycSubmissionId: null });

    expect(screen.getByRole('heading', { name: 'amina' })).toBeOnTheScreen();
  });

  it('opens the timeline of a transfer', async () => {
    await openCustomer();

    await pressButton(/Grace Wanjiru/);

    expect(screen.getByText('Transfer created')).toBeOnTheScreen();
  });

  it('shows a received transfer by its sender and the amount credited', async () => {
    const transfer = buildFlaggedTransfer({
      laterStatuses: ['processing', 'paid_out'],
      toUserId: 'user-1',
      customer: { id: 'user-2', legalName: 'Joe Bello' },
      receiveAmount: '9897.00',
    });
    const app = createOperatorApp();
    app.api.onGet('/operator/transfers').reply(200, buildPage([transfer]));

    await app.open('OperatorCustomer', { customerId: 'user-1' });

    expect(screen.getByRole('button', { name: /Joe Bello/ })).toHaveTextContent(
      /\+\$9,897.00.*Received/,
    );
  });

  it("lists all of the customer's transfers on request", async () => {
    const app = await openCustomer();

    await pressButton('See all');

    expect(app.listRequests('get', '/operator/transfers').at(-1).params).toEqual({
      userId: 'user-1',
    });
  });

  it('opens the identity record', async () => {
    await openCustomer();

    await pressButton(/^Identity/);

    expect(screen.getByText('PA1234567')).toBeOnTheScreen();
  });

  it.each([
    { label: 'Freeze', action: 'freeze', isFrozen: true, nextLabel: 'Unfreeze account' },
    { label: 'Unfreeze', action: 'unfreeze', isFrozen: false, nextLabel: 'Freeze account' },
  ])('sends $action with a reason', async ({ label, action, isFrozen, nextLabel }) => {
    const app = await openCustomer({ user: { isFrozen: !isFrozen } });
    app.mockAction(CUSTOMER_URL, action, buildCustomer({ user: { isFrozen } }));

    await pressButton(`${label} account`);
    await typeText('Reason', 'Requested by phone');
    await pressButton(label);

    expect(app.listRequests('post', `${CUSTOMER_URL}/${action}`)).toMatchObject([
      { body: { reason: 'Requested by phone' } },
    ]);
    expect(screen.getByRole('button', { name: nextLabel })).toBeEnabled();
  });

  it('offers no freeze on a closed account', async () => {
    await openCustomer({ closedAt: NOW });

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Freeze account' })).not.toBeOnTheScreen();
  });

  it("disables the freeze of the operator's own account", async () => {
    await openCustomer({ user: { id: OPERATOR_ID, role: 'operator' } });

    expect(screen.getByRole('button', { name: 'Freeze account' })).toBeDisabled();
  });
});
