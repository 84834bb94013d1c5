/** Requests a trade quote. `order` defaults to buying BTC with AUD, and needs one amount. */
export function requestTradeQuote(user, order) {
  return user.post('/trades/quotes', { base: 'BTC', quote: 'AUD', side: 'buy', ...order });
}

export async function createTradeQuote(user, order) {
  return (await requestTradeQuote(user, order).expect(201)).body;
}

export async function placeTrade(user, order) {
  const { id: quoteId } = await createTradeQuote(user, order);
  return (await user.post('/trades', { quoteId }).expect(201)).body;
}
