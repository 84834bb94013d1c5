import { screen } from '@testing-library/react-native';
import { createSendApp } from '../../support/sendApp';
import { pressControl } from '../../support/testApp';

describe('Sending without verification', () => {
  it('acceptance check 1: routes Send to Verification and makes no quote', async () => {
    const app = createSendApp({ user: { kycStatus: 'none' } });
    await app.open('Home');

    await pressControl('tab', 'Send');

    expect(screen.getByRole('heading', { name: 'Verification' })).toBeOnTheScreen();
    expect(app.listRequests('post', '/quotes')).toEqual([]);
  });

  it('routes a payment link to Verification and makes no quote', async () => {
    const app = createSendApp({ user: { kycStatus: 'none' } });

    await app.open('SendQuote', { handle: 'kofi', sendAud: '100' });

    expect(screen.getByRole('heading', { name: 'Verification' })).toBeOnTheScreen();
    expect(app.listRequests('post', '/quotes')).toEqual([]);
  });
});
