import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePriceFreshness } from '../../../hooks/usePrices';
import { usePriceField } from '../usePriceField';

/** Holds the price and expiry for an OTC `request`, and compares the price with the reference. */
export function useOtcQuoteForm({ request: { base, quote, side }, rules }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { price, hasPrice, referencePrice, deviationPct } = usePriceField({ base, quote });
  const { isStale } = usePriceFreshness([base, quote]);
  const [expiresInSeconds, setExpiresInSeconds] = useState(rules.maximumQuoteTtlSeconds);

  const rangeError = deviationPct?.abs().gt(rules.maximumPriceDeviationPct)
    ? t('errors.otc_price_out_of_range', { maximumDeviationPct: rules.maximumPriceDeviationPct })
    : null;
  const isLoss = side === 'buy' ? deviationPct?.lt(0) : deviationPct?.gt(0);

  function getIncompleteReason() {
    if (!referencePrice || isStale) return t('otc.desk.staleReference');
    return hasPrice && !rangeError ? null : t('otc.desk.priceRequired', rules);
  }

  return {
    price,
    referencePrice,
    rangeError,
    expiresInSeconds,
    setExpiresInSeconds,
    deviationMessage:
      deviationPct &&
      t('otc.desk.deviation', { deviation: formatPercent(deviationPct, { isSigned: true }) }),
    lossWarning: isLoss && !rangeError ? t('otc.desk.loss') : null,
    incompleteReason: getIncompleteReason(),
  };
}
