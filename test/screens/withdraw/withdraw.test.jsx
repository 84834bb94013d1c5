import { screen } from '@testing-library/react-native';
import { buildTransfer } from '../../support/sendFixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const ACCOUNT = { bsb: '062000', accountNumber: '00123456' };

async function openWithdraw() {
  const app = createTestApp({ balances: { AUD: '2500.50' } });
  app.api.onGet('/withdrawals/account').reply(200, { account: { ...ACCOUNT, isReviewed: true } });
  app.api.onPost('/withdrawals').reply(201, buildTransfer());
  await app.open('Withdraw');
  return app;
}

describe('Withdraw', () => {
  it('sends the whole balance to the remembered account', async () => {
    const app = await openWithdraw();

    await pressButton('Max');
    await pressButton('Confirm withdrawal');

    expect(app.listRequests('post', '/withdrawals')).toMatchObject([
      { body: { ...ACCOUNT, amountAud: '2500.5' } },
    ]);
    expect(screen.getByText('Withdrawal on its way')).toBeOnTheScreen();
  });

  it('sends to a typed account after Change', async () => {
    const app = await openWithdraw();
    await typeText('You withdraw', '100');

    await pressButton('Change');
    await typeText('BSB', '083-004');
    await typeText('Account number', '654321');
    await pressButton('Confirm withdrawal');

    expect(app.listRequests('post', '/withdrawals')).toMatchObject([
      { body: { bsb: '083-004', accountNumber: '654321', amountAud: '100' } },
    ]);
  });

  it('says that the balance may be out of date while the server is unavailable', async () => {
    const app = await openWithdraw();
    app.api.onGet('/wallets').reply(503);

    await app.setAppState('background');
    await app.setAppState('active');

    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });

  it('is disabled for more than the balance', async () => {
    await openWithdraw();

    await typeText('You withdraw', '2500.51');

    expect(screen.getByRole('button', { name: 'Confirm withdrawal' })).toBeDisabled();
    expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
  });
});

it("words a withdrawal's record as a withdrawal", async () => {
  const app = createTestApp();
  app.api.onGet('/transfers/transfer-1').reply(200, buildTransfer({ isWithdrawal: true }));

  await app.open('TransferDetail', { transferId: 'transfer-1' });

  expect(screen.getByRole('heading', { name: 'Withdrawal' })).toBeOnTheScreen();
  expect(screen.getByText('Paid to your account')).toBeOnTheScreen();
});
