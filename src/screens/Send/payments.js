import Big from 'big.js';
import { AUD_DECIMALS } from '../../constants/currencies';
import { calculateMarketPrice } from '../../utils/orders';

// A payment method is `wallet`, `card`, or the code of the asset that is sold.

const ESTIMATE_SIGNIFICANT_DIGITS = 4;

/** Returns the user's `choice` or its default. A card is never used for what the wallet covers. */
export function resolvePaymentMethod(choice, { sendAud, availableAud, minimumSendAud }) {
  const method = choice ?? (new Big(availableAud).lt(minimumSendAud) ? 'card' : 'wallet');
  return method === 'card' && sendAud && new Big(sendAud).lte(availableAud) ? 'wallet' : method;
}

/** Returns the `cardAud` and `walletAud` into which the server splits `sendAud`. */
export function splitCardPayment({ sendAud, availableAud, minimumCardAud }) {
  const shortfallAud = new Big(sendAud).minus(availableAud);
  const cardAud = shortfallAud.gt(minimumCardAud) ? shortfallAud : new Big(minimumCardAud);
  return {
    cardAud: cardAud.toFixed(AUD_DECIMALS),
    walletAud: new Big(sendAud).minus(cardAud).toFixed(AUD_DECIMALS),
  };
}

/** Returns about how much of an asset raises `sendAud` at its cached `price`. */
export function estimateSaleAmount(sendAud, price) {
  const salePriceAud = calculateMarketPrice(price, 'sell');
  return new Big(sendAud).div(salePriceAud).prec(ESTIMATE_SIGNIFICANT_DIGITS).toFixed();
}

/** Lists the `{ label, value }` of how a quote or a transfer is paid. The wallet alone has none. */
export function listPaymentRows(
  { sendAud, cardAud, sourceAsset, sourceAmount },
  { t, formatters },
) {
  const { formatAmount, formatAud } = formatters;
  if (sourceAsset) {
    return [{ label: t('send.payment.rows.sale'), value: formatAmount(sourceAmount, sourceAsset) }];
  }
  if (!cardAud) return [];

  const walletAud = new Big(sendAud).minus(cardAud);
  const cardRow = { label: t('send.payment.rows.card'), value: formatAud(cardAud) };
  const walletRow = { label: t('send.payment.rows.wallet'), value: formatAud(walletAud.toFixed()) };
  return walletAud.gt(0) ? [walletRow, cardRow] : [cardRow];
}
