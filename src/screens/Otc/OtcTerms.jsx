import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { useFormatters } from '../../hooks/useFormatters';
import { ReferencePriceRow } from './ReferencePriceRow';

/** @param {{ request: import('../../services/otcApi').OtcRequest }} props A priced request. */
export function OtcTerms({ request: { base, side, amount, baseAmount, quotedPrice, status } }) {
  const { t } = useTranslation();
  const { formatAmount, formatAud, formatPrice } = useFormatters();
  const [audText, assetText] = [formatAud(amount), formatAmount(baseAmount, base)];
  const isBuy = side === 'buy';

  return (
    <Card padding="detailRows">
      <DetailRow label={t('otc.terms.price', { asset: base })} value={formatPrice(quotedPrice)} />
      {status === 'quoted' ? <ReferencePriceRow asset={base} /> : null}
      <Divider className="my-1.5" />
      <DetailRow
        label={t('otc.terms.pay', { context: status })}
        value={isBuy ? audText : assetText}
      />
      <DetailRow
        label={t('otc.terms.receive', { context: status })}
        value={isBuy ? assetText : audText}
      />
    </Card>
  );
}
