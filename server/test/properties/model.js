// The rules of docs/rules/, restated. It imports nothing from src/, so that a fault there cannot
// cancel itself out.
import createBig from 'big.js';

const Big = createBig();
Big.DP = 40;
const { roundDown, roundHalfUp, roundUp } = Big;

/** Prices whose ratios have no finite decimal form, so that nearly every trade rounds. */
export const PRICES_AUD = {
  BTC: '98765.43',
  ETH: '4812.37',
  XRP: '3.2141',
  BCH: '742.91',
  USDT: '1.5313',
  EPT: '0.4231',
};

/** Creates the expected balances of `users`, who each start with `openingBalances` available. */
export function createBalanceModel(users, openingBalances) {
  const balancesByUser = new Map(users.map((user) => [user, new Map()]));

  function credit(user, { account = 'available', currency, amount }) {
    const balances = balancesByUser.get(user);
    const key = `${account} ${currency}`;
    balances.set(key, new Big(String(amount)).plus(balances.get(key) ?? 0));
  }

  function debit(user, entry) {
    credit(user, { ...entry, amount: new Big(String(entry.amount)).neg() });
  }

  for (const user of users) {
    for (const [currency, amount] of Object.entries(openingBalances)) {
      credit(user, { currency, amount });
    }
  }

  return {
    credit,
    debit,
    exchange(user, { paid, received }) {
      debit(user, paid);
      credit(user, received);
    },
    /** Returns the balances that are not zero, such as `{ 'available AUD': '12.5' }`. */
    getBalances: (user) =>
      Object.fromEntries(
        [...balancesByUser.get(user)]
          .filter(([, amount]) => !amount.eq(0))
          .map(([key, amount]) => [key, amount.toFixed()]),
      ),
  };
}

export function predictCardAud(sendAud, availableAud) {
  const shortfallAud = new Big(sendAud).minus(availableAud);
  return shortfallAud.gt(10) ? shortfallAud : new Big(10);
}

export function predictTransferFee(sendAud) {
  return new Big(sendAud).times('0.01').plus(3).toFixed(2, roundHalfUp);
}

/** Returns `{ paid, received }` for an order that has `baseAmount` or `quoteAmount`. */
export function predictTrade(order) {
  const { base, quote, side } = order;
  const midPrice = new Big(PRICES_AUD[base]).div(PRICES_AUD[quote] ?? 1);
  const spread = midPrice.times(base === 'EPT' ? '0.005' : '0.003');
  const price =
    side === 'buy'
      ? midPrice.plus(spread).round(8, roundUp)
      : midPrice.minus(spread).round(8, roundDown);
  return predictExchange(order, price);
}

export function predictOtcTrade({ base, side, amount }) {
  const order = { base, quote: 'AUD', side, quoteAmount: amount };
  return predictExchange(order, new Big(PRICES_AUD[base]));
}

function predictExchange({ base, quote, side, baseAmount, quoteAmount }, price) {
  const baseLeg = { currency: base, amount: baseAmount ?? new Big(quoteAmount).div(price) };
  const quoteLeg = { currency: quote, amount: quoteAmount ?? price.times(baseAmount) };
  const [paid, received] = side === 'buy' ? [quoteLeg, baseLeg] : [baseLeg, quoteLeg];
  return { paid: roundLeg(paid, roundUp), received: roundLeg(received, roundDown) };
}

function roundLeg({ currency, amount }, roundingMode) {
  return { currency, amount: new Big(amount).round(currency === 'AUD' ? 2 : 8, roundingMode) };
}
