import { screen } from '@testing-library/react-native';
import { createSendApp } from '../../support/sendApp';
import { advanceTime, mountFirstScreen, pressButton } from '../../support/testApp';

mountFirstScreen();

describe('Transfer result', () => {
  async function sendTransfer(transferOverrides) {
    const app = createSendApp();
    await app.openConfirmation();
    app.mockTransfer(transferOverrides);
    await pressButton('Confirm');
    return app;
  }

  it('announces the transfer with a haptic', async () => {
    const app = await sendTransfer();

    expect(screen.getByText('to Grace via M-Pesa\nUsually in minutes')).toBeOnTheScreen();
    expect(app.device.playHaptic).toHaveBeenCalledWith('success');
  });

  it('announces the payout when it happens', async () => {
    const app = await sendTransfer();
    app.mockTransfer({ statuses: ['created', 'processing', 'paid_out'] });

    await advanceTime(2500);

    expect(screen.getByText('Money delivered')).toBeOnTheScreen();
  });

  it('shows a flagged transfer as "Under review"', async () => {
    await sendTransfer({ statuses: ['created', 'flagged'] });

    expect(screen.getByText('Under review')).toBeOnTheScreen();
  });

  it('shares a message with the tracking link', async () => {
    const app = await sendTransfer({ trackingUrl: 'https://boab.test/track/abc' });

    await pressButton('Share message');

    expect(app.device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Hi Grace, .*KES\s8,038.* https:\/\/boab\.test\/track\/abc$/),
    );
  });

  it('offers push notifications', async () => {
    const app = await sendTransfer();

    await pressButton(/notifications/i);

    expect(app.device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('offers no arrival alert for a refunded transfer', async () => {
    await sendTransfer({ statuses: ['created', 'processing', 'failed', 'refunded'] });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByText('Know when your money arrives')).not.toBeOnTheScreen();
  });

  it('returns to Home, not to Confirm, from the transfer that it opens', async () => {
    await sendTransfer();

    await pressButton('Track transfer');
    await pressButton('Back');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });
});
