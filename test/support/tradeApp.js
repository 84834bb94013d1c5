import { screen } from '@testing-library/react-native';
import { buildTrade, buildTradeQuote, mockMarket } from './marketFixtures';
import { advanceTime, createTestApp, flushUpdates, typeText } from './testApp';

export const QUOTES_URL = '/trades/quotes';
export const AMOUNT_LABEL = /^You (pay|sell)$/;

const DEFAULT_BALANCES = { AUD: '2000.00', BTC: '0.00997008' };

export const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' });

export async function waitForQuote(durationMs = 300) {
  await advanceTime(durationMs);
  await flushUpdates();
}

/** Prepares the app for the trade ticket. Its quotes have the IDs `quote-1`, `quote-2` and so on. */
export function createTradeApp({ user, balances = DEFAULT_BALANCES } = {}) {
  const app = createTestApp({ user, balances });
  const listBodies = (url) => app.listRequests('post', url).map(({ body }) => body);
  const listOrders = () => listBodies(QUOTES_URL);
  const listConfirmedQuoteIds = () => listBodies('/trades').map(({ quoteId }) => quoteId);
  const openTicket = (params) => app.open('TradeTicket', { asset: 'BTC', side: 'buy', ...params });

  function mockQuotes({ latencyMs = 0, ...overrides } = {}) {
    app.api.onPost(QUOTES_URL).reply(async ({ data }) => {
      const id = `quote-${listOrders().length}`;
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      return [201, buildTradeQuote({ id, ...JSON.parse(data), ...overrides })];
    });
  }

  async function openTicketWithAmount(text, params) {
    await openTicket(params);
    await typeText(AMOUNT_LABEL, text);
    await waitForQuote();
  }

  mockMarket(app.api);
  mockQuotes();
  app.api.onPost('/trades').reply(201, buildTrade());
  return {
    ...app,
    listOrders,
    listConfirmedQuoteIds,
    mockQuotes,
    openTicket,
    openTicketWithAmount,
  };
}
