import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePairPrice, usePriceFreshness, usePricePolling } from '../../hooks/usePrices';

/** Shows the live market price of `pair`, or nothing while it is unknown or stale. */
export function ReferencePriceRow({ pair: { base, quote } }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  usePricePolling();
  const price = usePairPrice({ base, quote });
  const { isStale } = usePriceFreshness([base, quote]);

  if (!price || isStale) return null;
  return <DetailRow label={t('trade.referencePrice')} value={formatPrice(price, quote)} />;
}
