import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice, usePriceFreshness, usePricePolling } from '../../hooks/usePrices';

/** Shows the live market price of `asset`, or nothing while it is unknown or stale. */
export function ReferencePriceRow({ asset }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  usePricePolling();
  const price = usePrice(asset);
  const { isStale } = usePriceFreshness([asset]);

  if (!price || isStale) return null;
  return <DetailRow label={t('trade.referencePrice')} value={formatPrice(price.aud)} />;
}
