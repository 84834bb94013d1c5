import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { buildPrices, mockMarket } from '../../support/marketFixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const PRICE_URL = '/operator/prices/EPT';

let app;

beforeEach(async () => {
  app = createTestApp({ user: { role: 'operator' } });
  mockMarket(app.api);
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
    await reviewPrice('4.2');

    expect(screen.getByText(/That's a large move: \+900.00%/)).toBeOnTheScreen();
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
