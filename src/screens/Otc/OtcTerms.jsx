import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { useFormatters } from '../../hooks/useFormatters';
import { TradeAmountRows } from '../../components/trading/TradeAmountRows';
import { ReferencePriceRow } from './ReferencePriceRow';
import { toTrade } from './toTrade';

/** @param {{ request: import('../../services/otcApi').OtcRequest }} props A priced request. */
export function OtcTerms({ request }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { base, quote, quotedPrice, status } = request;
  const isQuote = status === 'quoted';

  return (
    <Card padding="detailRows">
      <DetailRow
        label={t('otc.detail.price', { asset: base })}
        value={formatPrice(quotedPrice, quote)}
      />
      {isQuote ? <ReferencePriceRow pair={request} /> : null}
      <Divider className="my-1.5" />
      <TradeAmountRows trade={toTrade(request)} isQuote={isQuote} />
    </Card>
  );
}
