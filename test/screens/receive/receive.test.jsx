import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { buildApiError, buildPage } from '../../support/fixtures';
import { buildReceivedTransfer } from '../../support/sendFixtures';
import { advanceTime, createTestApp, pressButton } from '../../support/testApp';

const PAYMENT_LINK = 'boab://send?handle=482177301956';

async function openReceive(transfers = []) {
  const app = createTestApp({ user: { walletId: '482177301956' } });
  app.api.onGet('/transfers').reply(200, buildPage(transfers));
  await app.open('Receive');
  return app;
}

describe('Receive', () => {
  it.each([
    ['Handle', '@amina'],
    ['Wallet ID', '4821 7730 1956'],
  ])('copies the %s', async (label, expectedText) => {
    const app = await openReceive();

    await pressButton(`Copy ${label}: ${expectedText}`);

    expect(app.device.copyText).toHaveBeenCalledWith(expectedText);
  });

  it('shares the handle, the wallet ID and the payment link', async () => {
    const app = await openReceive();

    await pressButton('Share my details');

    expect(app.device.shareText).toHaveBeenCalledWith(
      `Pay me on Boab: @amina, wallet ID 4821 7730 1956\n${PAYMENT_LINK}`,
    );
  });

  it('encodes the payment link in the QR code', async () => {
    await openReceive();

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(PAYMENT_LINK);
  });

  it('requests only received transfers', async () => {
    const app = await openReceive();

    expect(app.listRequests('get', '/transfers')[0].params).toEqual({ direction: 'in' });
  });

  it('shows an empty state', async () => {
    await openReceive();

    expect(screen.getByText('Nothing received yet')).toBeOnTheScreen();
  });

  it('lists a transfer that arrives while it is open', async () => {
    const app = await openReceive();
    app.api.onGet('/transfers').reply(200, buildPage([buildReceivedTransfer()]));

    await advanceTime(5500);

    expect(screen.getByText('+$96.00')).toBeOnTheScreen();
  });

  it('opens the detail of a received transfer', async () => {
    const transfer = buildReceivedTransfer();
    const app = await openReceive([transfer]);
    app.api.onGet(`/transfers/${transfer.id}`).reply(200, transfer);

    await pressButton(/Kofi B\./);

    expect(screen.getByText('Added to your wallet')).toBeOnTheScreen();
  });

  it('keeps the payment details when the list fails to load', async () => {
    const app = createTestApp();
    app.api.onGet('/transfers').reply(500, buildApiError('internal_error'));

    await app.open('Receive');

    expect(screen.getByText('@amina')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
