import Big from 'big.js';
import { ASSET_DECIMALS, AUD_DECIMALS } from '../../constants/currencies';
import { usePairPrice, usePrice } from '../../hooks/usePrices';
import { useTradeForm } from '../../hooks/useTradeForm';
import { calculateMarketPrice } from '../../utils/orders';
import { createSelection, getLegAmount } from '../../utils/tradeOrder';

/** `params` are the fields of an order. Those that are missing or invalid get their defaults. */
function getInitialValues(params = {}) {
  const selection = createSelection(params);
  const inputLeg = ['base', 'quote'].find((leg) => /^\d+(\.\d+)?$/.test(getLegAmount(params, leg)));
  if (!inputLeg) return { initialSelection: selection };
  return {
    initialSelection: { ...selection, inputLeg },
    initialAmount: getLegAmount(params, inputLeg),
  };
}

function estimateOtherAmount({ baseAmount, quoteAmount }, referencePrice) {
  if (quoteAmount)
    return new Big(quoteAmount).div(referencePrice).round(ASSET_DECIMALS, Big.roundDown);
  return referencePrice.times(baseAmount).round(AUD_DECIMALS, Big.roundDown);
}

/** Values the typed amount as the server does. Returns null without the price of its currency. */
function estimateValueAud({ selection: { side, inputLeg }, amount }, price) {
  const typedAmount = new Big(amount.value ?? 0);
  if (amount.currency === 'AUD' || typedAmount.eq(0)) return typedAmount;
  if (!price) return null;
  const hasSpread = side === 'buy' && inputLeg === 'base';
  return typedAmount.times(hasSpread ? calculateMarketPrice(price, side) : price.aud);
}

/** Extends useTradeForm with estimates at the reference price, each null while it is unknown. */
export function useOtcForm(params) {
  const form = useTradeForm(getInitialValues(params));
  const referencePrice = usePairPrice(form.selection);
  const inputPrice = usePrice(form.amount.currency);

  return {
    ...form,
    otherAmount: form.order && referencePrice && estimateOtherAmount(form.order, referencePrice),
    valueAud: estimateValueAud(form, inputPrice),
  };
}
