import { screen } from '@testing-library/react-native';
import { SERVER_CONFIG } from '../../support/fixtures';
import { createTestApp, pressButton, pressControl } from '../../support/testApp';

async function openFundWallet({ params, user, isAvailable = true } = {}) {
  const app = createTestApp({ user });
  app.api.onGet('/config').reply(200, { ...SERVER_CONFIG, bankDeposits: { isAvailable } });
  app.api.onGet('/deposit-details').reply(200, {
    accountName: 'Boab Client Funds',
    payId: 'deposits@boab.test',
    bsb: '062999',
    accountNumber: '10203040',
    paymentReference: 'BOAB123456789012',
  });
  await app.open('FundWallet', params);
  return app;
}

describe('Fund wallet by bank transfer', () => {
  it("copies the user's reference without spaces", async () => {
    const app = await openFundWallet();
    await pressControl('radio', 'Bank transfer');

    await pressButton(/Your reference/);

    expect(app.device.copyText).toHaveBeenCalledWith('BOAB123456789012');
  });

  it('is the first choice for more than a card can pay', async () => {
    await openFundWallet({ params: { amountAud: '75000' } });

    expect(screen.getByText('$75,000.00')).toBeOnTheScreen();
    expect(screen.getByText('062-999')).toBeOnTheScreen();
  });

  it('is not offered by a server without a bank', async () => {
    await openFundWallet({ params: { method: 'bank' }, isAvailable: false });

    expect(screen.getByRole('button', { name: 'Pay by card' })).toBeOnTheScreen();
    expect(screen.queryByText('Bank transfer')).not.toBeOnTheScreen();
  });

  it('asks an unverified user to verify first', async () => {
    await openFundWallet({ params: { method: 'bank' }, user: { kycStatus: 'none' } });

    expect(screen.getByText('Verify your identity first')).toBeOnTheScreen();
  });
});
