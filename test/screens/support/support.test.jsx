import { screen } from '@testing-library/react-native';
import { SERVER_CONFIG } from '../../support/fixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const SEARCH_LABEL = 'Search for an answer';

async function openScreen(name, { params, config } = {}) {
  const app = createTestApp();
  app.api.onGet('/config').reply(200, { ...SERVER_CONFIG, ...config });
  await app.open(name, params);
  return app;
}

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
      'mailto:help@boab.test?subject=Help%20with%20transfer%20BOAB-7K2M-Q9XW',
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

  it('makes no claim that the deployment has not set', async () => {
    await openScreen('About');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.queryAllByText(/AUSTRAC|regist|custod|insur/i)).toHaveLength(0);
  });

  it.each([
    ['austracRegistrationNumber', 'IND123', /registration number .* is IND123/],
    ['custodianName', 'Example Custody', /Example Custody holds/],
    ['insuranceStatement', 'Insured against theft.', /^Insured against theft\.$/],
  ])('shows %s when it is set', async (key, value, expectedText) => {
    await openScreen('About', { config: { legal: { ...SERVER_CONFIG.legal, [key]: value } } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
