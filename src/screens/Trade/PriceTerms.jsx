import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from '../../hooks/usePrices';
import { convertBpsToPercent } from '../../utils/basisPoints';

/** The pricing of a trade or a trade quote. */
export function PriceTerms({ terms: { quote, referencePrice, price, spreadBps, feeQuote } }) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent, formatPrice } = useFormatters();
  const spread = formatPercent(convertBpsToPercent(spreadBps));

  return (
    <Card padding="detailRows">
      <DetailRow label={t('trade.referencePrice')} value={formatPrice(referencePrice, quote)} />
      {price ? (
        <DetailRow label={t('trade.executedPrice')} value={formatPrice(price, quote)} />
      ) : null}
      <DetailRow
        label={t(feeQuote ? 'trade.spreadIncluded' : 'trade.spread')}
        value={feeQuote ? `${spread} · ${formatAmount(feeQuote, quote)}` : spread}
      />
    </Card>
  );
}

/** The AUD market price and the spread of `asset`, for a ticket that has no quote yet. */
export function MarketTerms({ asset }) {
  const price = usePrice(asset);
  if (!price) return null;
  return (
    <PriceTerms terms={{ quote: 'AUD', referencePrice: price.aud, spreadBps: price.spreadBps }} />
  );
}
