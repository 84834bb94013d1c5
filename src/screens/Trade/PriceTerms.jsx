import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePairPrice, usePrice } from '../../hooks/usePrices';
import { convertBpsToPercent } from '../../utils/basisPoints';

const SPREAD_COST_DECIMALS = 2;

/** The pricing of a trade or a trade quote. */
export function PriceTerms({ terms: { quote, referencePrice, price, spreadBps, feeQuote } }) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent, formatPrice } = useFormatters();
  const spread = formatPercent(convertBpsToPercent(spreadBps));
  const spreadCost = feeQuote && formatAmount(new Big(feeQuote).round(SPREAD_COST_DECIMALS), quote);

  return (
    <Card padding="detailRows">
      {price ? (
        <DetailRow label={t('trade.executedPrice')} value={formatPrice(price, quote)} />
      ) : null}
      <DetailRow
        label={t(spreadCost ? 'trade.spreadIncluded' : 'trade.spread')}
        value={spreadCost ? `${spread} · ${spreadCost}` : spread}
      />
      <DetailRow label={t('trade.referencePrice')} value={formatPrice(referencePrice, quote)} />
    </Card>
  );
}

/** The spread and reference price of the selected pair, for a ticket that has no quote yet. */
export function MarketTerms({ selection: { base, quote } }) {
  const basePrice = usePrice(base);
  const referencePrice = usePairPrice({ base, quote });
  if (!referencePrice) return null;

  return <PriceTerms terms={{ quote, referencePrice, spreadBps: basePrice.spreadBps }} />;
}
