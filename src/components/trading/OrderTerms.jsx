import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from '../../hooks/usePrices';
import { convertBpsToPercent } from '../../utils/basisPoints';
import { calculateProceeds } from '../../utils/orders';
import { Card } from '../layout/Card';
import { DetailRow } from '../rows/DetailRow';

/** The terms of an open order, under `children`. `order` is null while its ticket is incomplete. */
export function OrderTerms({ base, kind, order, expiresAt, children }) {
  const { t } = useTranslation();
  const { formatAmount, formatDayAndMonth, formatPercent } = useFormatters();
  const spreadBps = usePrice(base)?.spreadBps;
  const receivedCurrency = kind === 'limitBuy' ? base : 'AUD';

  return (
    <Card padding="detailRows">
      {children}
      <DetailRow
        label={t(kind === 'stopLoss' ? 'orders.youGetAbout' : 'orders.youGetAtLeast')}
        value={order ? formatAmount(...calculateProceeds(order)) : `– ${receivedCurrency}`}
        valueColor={order ? 'text' : 'textSecondary'}
      />
      {spreadBps ? (
        <DetailRow
          label={t('trade.spread')}
          value={t('orders.spreadIncluded', {
            spread: formatPercent(convertBpsToPercent(spreadBps)),
          })}
        />
      ) : null}
      {expiresAt ? (
        <DetailRow label={t('orders.openUntil')} value={formatDayAndMonth(expiresAt)} />
      ) : null}
    </Card>
  );
}
