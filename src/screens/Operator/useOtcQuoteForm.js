import Big from 'big.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAmountField } from '../../hooks/useAmountField';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice, usePriceFreshness } from '../../hooks/usePrices';

const PRICE_DECIMALS = 4;

/** Holds the price and expiry for an OTC `request`, and compares the price with the reference. */
export function useOtcQuoteForm({ request: { base, side }, rules }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const referencePrice = usePrice(base)?.aud;
  const { isStale } = usePriceFreshness([base]);
  const [expiresInSeconds, setExpiresInSeconds] = useState(rules.maximumQuoteTtlSeconds);
  const { control } = useForm({ defaultValues: { price: '' } });
  const price = useAmountField({
    control,
    name: 'price',
    currency: 'AUD',
    decimals: PRICE_DECIMALS,
  });

  const deviationPct =
    price.value && referencePrice
      ? new Big(price.value).div(referencePrice).minus(1).times(100)
      : null;
  const rangeError = deviationPct?.abs().gt(rules.maximumPriceDeviationPct)
    ? t('errors.otc_price_out_of_range', { maximumDeviationPct: rules.maximumPriceDeviationPct })
    : null;
  const isLoss = side === 'buy' ? deviationPct?.lt(0) : deviationPct?.gt(0);

  function getIncompleteReason() {
    if (!referencePrice || isStale) return t('otc.desk.staleReference');
    return price.value && !rangeError ? null : t('otc.desk.priceRequired', rules);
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
