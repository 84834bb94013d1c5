import { screen } from '@testing-library/react-native';
import { BLOCKERS, buildAudBlocker, buildClosure } from '../../support/accountFixtures';
import { buildApiError } from '../../support/fixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const WITHDRAWAL_URL = '/me/closing-withdrawal';
const TRANSFER = {
  sendAud: '4.20',
  reference: 'BOAB-7K2M-Q9XW',
  recipient: { providerName: 'BSB 062-000', accountNumber: '00123456' },
};

async function openWithdrawal() {
  const app = createTestApp({ balances: { AUD: '4.20' } });
  app.api.onGet('/me/closure').reply(200, buildClosure([buildAudBlocker('withdraw')]));
  app.api.onGet('/withdrawals/account').reply(200, { account: null });
  app.api.onPost(WITHDRAWAL_URL).reply(201, TRANSFER);
  await app.open('CloseAccount');
  await pressButton('Withdraw to my bank');
  return app;
}

async function submitBankAccount({ bsb = '062-000' } = {}) {
  await typeText('BSB', bsb);
  await typeText('Account number', '00 123 456');
  await pressButton('Confirm withdrawal');
}

describe('Closing withdrawal', () => {
  it('shows the whole balance and the required account holder', async () => {
    await openWithdrawal();

    expect(screen.getByText('$4.20')).toBeOnTheScreen();
    expect(screen.getByText('Amina Okello')).toBeOnTheScreen();
  });

  it('sends the bank account as typed, with the amount shown', async () => {
    const app = await openWithdrawal();

    await submitBankAccount();

    expect(app.listRequests('post', WITHDRAWAL_URL)).toMatchObject([
      { body: { bsb: '062-000', accountNumber: '00 123 456', amountAud: '4.20' } },
    ]);
  });

  it('sends nothing if the biometric check is cancelled', async () => {
    const app = await openWithdrawal();
    app.device.authenticate.mockResolvedValue('cancelled');

    await submitBankAccount();

    expect(app.listRequests('post', WITHDRAWAL_URL)).toEqual([]);
  });

  it('ends on a result', async () => {
    await openWithdrawal();

    await submitBankAccount();

    expect(screen.getByText('Withdrawal under review')).toBeOnTheScreen();
  });

  it('returns from the result to the list of blockers', async () => {
    const app = await openWithdrawal();
    app.api.onGet('/me/closure').reply(200, buildClosure([BLOCKERS.transfer]));

    await submitBankAccount();

    await pressButton('Continue');

    expect(screen.getByText('Wait for payments to finish')).toBeOnTheScreen();
  });

  it('says so on the list of blockers once it has failed', async () => {
    const app = createTestApp();
    const blocker = buildAudBlocker('withdraw', { resourceId: 'transfer-1' });
    app.api.onGet('/me/closure').reply(200, buildClosure([blocker]));

    await app.open('CloseAccount');

    expect(screen.getByText("Your last withdrawal didn't go through")).toBeOnTheScreen();
  });

  it('requires both fields', async () => {
    await openWithdrawal();

    await pressButton('Confirm withdrawal');

    expect(screen.getByText("Enter your bank's BSB")).toBeOnTheScreen();
    expect(screen.getByText('Enter your account number')).toBeOnTheScreen();
  });

  it('keeps the input when the server refuses the BSB', async () => {
    const app = await openWithdrawal();
    app.api.onPost(WITHDRAWAL_URL).reply(400, buildApiError('invalid_bsb', { field: 'bsb' }));

    await submitBankAccount({ bsb: '062' });

    expect(screen.getByText('A BSB has 6 digits.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('00 123 456');
  });

  it('is disabled offline', async () => {
    const app = await openWithdrawal();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Confirm withdrawal' })).toBeDisabled();
  });
});
