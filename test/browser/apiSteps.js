export const LONG_NAME = 'Marie-Antoinette N’Guessan Kouamé-Traoré de la Fontaine-Diop';

function buildMobileAccount(name, countryCode, providerCode, accountNumber) {
  return { name, countryCode, method: 'mobile_money', providerCode, accountNumber };
}

export const ACCOUNTS = {
  KE: buildMobileAccount('Grace Wanjiru', 'KE', 'safaricom', '0712345678'),
  GH: buildMobileAccount('Kwame Mensah', 'GH', 'mtn', '0241234567'),
  SN: buildMobileAccount('Moussa Diop', 'SN', 'wave', '771234567'),
};

/** Quotes and confirms as `user`. Resolves to the transfer. */
export async function createTransfer(user, quoteRequest) {
  const quote = await user.post('/quotes', quoteRequest);
  return user.post('/transfers', { quoteId: quote.id });
}

/** Saves `account` as a recipient and pays it. Resolves to the transfer. */
export async function sendToAccount(user, account, sendAud) {
  const recipient = await user.post('/recipients', account);
  return createTransfer(user, { recipientId: recipient.id, sendAud });
}

/** Pays in the fake checkout. The next job run credits the wallet. */
export async function fundByCard(user, amountAud) {
  const { checkoutUrl } = await user.post('/fundings', { amountAud });
  await fetch(checkoutUrl, { method: 'POST', redirect: 'manual' });
}

export async function placeTrade(user, order) {
  const tradeQuote = await user.post('/trades/quotes', { base: 'BTC', quote: 'AUD', ...order });
  return user.post('/trades', { quoteId: tradeQuote.id });
}

export const buyBitcoin = (user, quoteAmount) => placeTrade(user, { side: 'buy', quoteAmount });

/** Buys 0.1 BTC for AUD 10,030 and 0.1 for 10,531.50, and sells 0.15 for 16,450.50. */
export async function tradeBitcoinAtAGain(server, user) {
  for (const [aud, side, baseAmount] of [
    ['100000', 'buy', '0.1'],
    ['105000', 'buy', '0.1'],
    ['110000', 'sell', '0.15'],
  ]) {
    await server.setPrice('BTC', aud);
    await server.runJobs();
    await placeTrade(user, { side, baseAmount });
  }
}
