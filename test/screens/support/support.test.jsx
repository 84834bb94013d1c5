import { screen, userEvent } from '@testing-library/react-native';
import { SERVER_CONFIG } from '../../support/fixtures';
import { createTestApp, mountFirstScreen, pressButton, typeText } from '../../support/testApp';

const SEARCH_LABEL = 'Search for an answer';

async function openScreen(name, { params, config } = {}) {
  const app = createTestApp();
  app.api.onGet('/config').reply(200, { ...SERVER_CONFIG, ...config });
  await app.open(name, params);
  return app;
}

mountFirstScreen();

describe('contacting support', () => {
  it.each([
    ['Call', 'tel:1800160401'],
    ['Email', 'mailto:help@boab.test?subject=Help%20with%20Boab'],
  ])('%s opens %s, even when the server is unreachable', async (label, url) => {
    const app = createTestApp();
    app.api.onGet('/config').timeout();
    await app.open('Support');

    await pressButton(label);

    expect(app.device.openUrl).toHaveBeenCalledWith(url);
  });

  it.each([
    ['Call', '1800 160 401'],
    ['Email', 'help@boab.test'],
  ])('%s offers to copy %s if no app can open it', async (label, address) => {
    const app = await openScreen('Support');
    app.device.openUrl.mockRejectedValue(new Error('No handler'));
    await pressButton(label);

    await pressButton(/No app on this device/);

    expect(app.device.copyText).toHaveBeenCalledWith(address);
  });

  it("shows a transfer's reference", async () => {
    await openScreen('Support', { params: { reference: 'BOAB-7K2M-Q9XW' } });

    expect(screen.getByText('BOAB-7K2M-Q9XW')).toBeOnTheScreen();
  });

  it("puts a transfer's reference in the email subject", async () => {
    const app = await openScreen('Support', { params: { reference: 'BOAB-7K2M-Q9XW' } });

    await pressButton('Email');

    expect(app.device.openUrl).toHaveBeenCalledWith(
      'mailto:help@boab.test?subject=Help%20with%20BOAB-7K2M-Q9XW',
    );
  });

  it('ignores link text that is not a reference', async () => {
    await openScreen('Support', { params: { reference: 'Ring 0491 570 006' } });

    expect(screen.getByRole('heading', { name: 'Support' })).toBeOnTheScreen();
    expect(screen.queryByText(/0491/)).not.toBeOnTheScreen();
  });
});

describe('the FAQ', () => {
  it("quotes the server's fee", async () => {
    const transfers = { ...SERVER_CONFIG.transfers, fixedFeeAud: '2.5', feePct: '0.75' };
    await openScreen('Support', { config: { transfers } });

    await pressButton('What does a transfer cost?');

    expect(screen.getByText(/The fee is \$2\.50 plus 0\.75%/)).toBeOnTheScreen();
  });

  it('quotes the last known fee after a restart without a connection', async () => {
    const transfers = { ...SERVER_CONFIG.transfers, fixedFeeAud: '2.5' };
    const app = await openScreen('Support', { config: { transfers } });
    screen.unmount();
    app.api.onGet('/config').networkError();
    await app.open('Support');

    await pressButton('What does a transfer cost?');

    expect(screen.getByText(/The fee is \$2\.50/)).toBeOnTheScreen();
  });

  it('expands the best answer of a search', async () => {
    await openScreen('Support');

    await typeText(SEARCH_LABEL, 'limits');

    expect(screen.getByText(/up to \$20,000\.00 in any 30 days/)).toBeOnTheScreen();
  });

  it('still offers a call when a search finds nothing', async () => {
    await openScreen('Support');

    await typeText(SEARCH_LABEL, 'zebra');

    expect(screen.getByText('No answers found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await openScreen('Support');

    await pressButton('About Boab');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it.each([
    ['Privacy', 'https://boab.test/privacy'],
    ['Terms', 'https://boab.test/terms'],
  ])('links to %s', async (name, expectedUrl) => {
    const app = await openScreen('About');

    await userEvent.press(screen.getByRole('link', { name }));

    expect(app.device.openUrl).toHaveBeenCalledWith(expectedUrl);
  });
});

it.each(['About', 'Support'])(
  '%s shows the registration, custodian and insurance',
  async (name) => {
    await openScreen(name);

    expect(screen.getByText(/registration number .* is IND123/)).toBeOnTheScreen();
    expect(screen.getByText(/Example Custody holds/)).toBeOnTheScreen();
    expect(screen.getByText('Insured against theft.')).toBeOnTheScreen();
  },
);

it('opens from Welcome, and shows the FAQ without a server', async () => {
  const app = createTestApp({ user: null });
  app.api.onGet('/config').networkError();
  await app.open('Welcome');

  await userEvent.press(screen.getByRole('link', { name: 'Help' }));
  await pressButton('What does a transfer cost?');

  expect(screen.getByText('Every day, 8 am to 8 pm')).toBeOnTheScreen();
  expect(
    screen.getByText(/total cost before you confirm.*Connect to the internet/s),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Your cases')).not.toBeOnTheScreen();
});

it('opens from the lock screen without unlocking', async () => {
  const app = createTestApp();
  app.device.authenticate.mockResolvedValue('cancelled');
  await app.open('Settings');

  await pressButton('Support');
  await pressButton('Call');
  await pressButton('Back');

  expect(app.device.openUrl).toHaveBeenCalledWith('tel:1800160401');
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});
