import { screen } from '@testing-library/react-native';
import { buildHome, NOW } from '../../support/fixtures';
import { createTestApp, mountFirstScreen, pressButton } from '../../support/testApp';

const CORRECTION = {
  id: 'correction-1',
  cause: 'paid_transfer',
  direction: 'out',
  reference: 'BOAB-7K2M-Q9XW',
  amountAud: '96.00',
  owedAud: '56.00',
  createdAt: NOW,
};

mountFirstScreen();

describe('a correction', () => {
  it("explains Home's debt, and leads to its repayment", async () => {
    const app = createTestApp();
    const debt = { owedAud: '56.00', chargebackId: null, correctionId: CORRECTION.id };
    app.api.onGet('/home').reply(200, buildHome({ debt }));
    app.api.onGet('/corrections/correction-1').reply(200, CORRECTION);
    await app.open('Home');

    await pressButton(/amount to repay/);
    expect(screen.getByText('Refunded, but also paid')).toBeOnTheScreen();
    await pressButton('Repay by card');

    expect(screen.getByDisplayValue(/^56/)).toBeOnTheScreen();
  });

  it('asks for no repayment once nothing is owed', async () => {
    const app = createTestApp();
    app.api.onGet('/corrections/correction-1').reply(200, { ...CORRECTION, owedAud: '0.00' });

    await app.open('CorrectionDetail', { correctionId: CORRECTION.id });

    expect(screen.getByText('taken off your account')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Repay by card' })).not.toBeOnTheScreen();
  });
});
