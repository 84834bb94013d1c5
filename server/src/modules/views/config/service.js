import { Big } from '../../../utils/amounts.js';
import { MAXIMUM_FUNDING_AUD, MINIMUM_FUNDING_AUD } from '../../funding/fundings/rules.js';
import { TRANSFER_RULES } from '../../sending/quotes/rules.js';
import { ORDER_RULES } from '../../trading/orders/rules.js';
import { OTC_RULES } from '../../trading/otc/rules.js';
import { MAXIMUM_PRICE_AGE_SECONDS, SPREAD_BPS } from '../../trading/prices/rules.js';
import {
  MINIMUM_TRADE_AUD,
  OTC_THRESHOLD_AUD,
  TRADE_QUOTE_TTL_SECONDS,
} from '../../trading/trades/rules.js';

export function getPublicConfig(context, publicUrl) {
  return {
    transfers: formatRules(TRANSFER_RULES),
    fundings: { minimumAud: MINIMUM_FUNDING_AUD, maximumAud: MAXIMUM_FUNDING_AUD },
    bankDeposits: { isAvailable: Boolean(context.gateways.bank) },
    trades: {
      minimumAud: MINIMUM_TRADE_AUD,
      spreadBps: SPREAD_BPS,
      quoteTtlSeconds: TRADE_QUOTE_TTL_SECONDS,
      maximumPriceAgeSeconds: MAXIMUM_PRICE_AGE_SECONDS,
    },
    orders: ORDER_RULES,
    otc: { ...OTC_RULES, thresholdAud: OTC_THRESHOLD_AUD },
    app: context.config.app,
    legal: formatLegalSettings(context.config.legal, publicUrl),
  };
}

/** A relative document URL is resolved against `publicUrl`. */
function formatLegalSettings(legal, publicUrl) {
  return {
    ...legal,
    privacyPolicyUrl: new URL(legal.privacyPolicyUrl, publicUrl).href,
    termsUrl: new URL(legal.termsUrl, publicUrl).href,
  };
}

function formatRules(rules) {
  return Object.fromEntries(
    Object.entries(rules).map(([key, value]) => [
      key,
      value instanceof Big ? value.toFixed() : value,
    ]),
  );
}
