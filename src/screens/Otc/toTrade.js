/** Converts a priced OtcRequest to the fields of the Trade that accepting it executes. */
export function toTrade({ tradeId, side, base, quote, baseAmount, amount, quotedPrice }) {
  return {
    id: tradeId,
    side,
    base,
    quote,
    baseAmount,
    quoteAmount: amount,
    price: quotedPrice,
  };
}
