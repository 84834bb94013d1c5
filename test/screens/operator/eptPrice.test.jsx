import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { buildPrices, mockMarket } from '../../support/marketFixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const PRICE_URL = '/operator/prices/EPT';
const LIMITS = { minimumAud: '0.315', maximumAud: '0.525', maximumMovePct: '25', windowHours: 24 };

let app;

beforeEach(async () => {
  app = createTestApp({ user: { role: 'operator' } });
  mockMarket(app.api);
  app.api.onGet(`${PRICE_URL}/limits`).reply(200, LIMITS);
  await app.open('OperatorEptPrice');
});

async function reviewPrice(text) {
  await typeText('New price', text);
  await pressButton('Review price');
}

describe('EPT price', () => {
  it('publishes a new price after confirmation', async () => {
    const prices = buildPrices({ EPT: { aud: '0.45' } });
    app.api.onPut(PRICE_URL).reply(200, prices.items.at(-1));
    await reviewPrice('0,45');
    app.api.onGet('/prices').reply(200, prices);

    await pressButton('Publish price');

    expect(app.listRequests('put', PRICE_URL)).toMatchObject([{ body: { aud: '0.45' } }]);
    expect(screen.getByText('$0.4500')).toBeOnTheScreen();
  });

  it('warns about a large move', async () => {
    await reviewPrice('0.504');

    expect(screen.getByText(/That's a large move: \+20.00%/)).toBeOnTheScreen();
  });

  it('names the allowed range for a price outside it', async () => {
    await typeText('New price', '4.2');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter AUD 0.315 to 0.525/);
    expect(screen.getByRole('button', { name: 'Review price' })).toBeDisabled();
  });

  it('does not accept a price of zero', async () => {
    await typeText('New price', '0');

    expect(screen.getByRole('button', { name: 'Review price' })).toBeDisabled();
  });

  it('reports a failure in the confirmation', async () => {
    app.api.onPut(PRICE_URL).reply(500, buildApiError('internal_error'));
    await reviewPrice('0.45');

    await pressButton('Publish price');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});
