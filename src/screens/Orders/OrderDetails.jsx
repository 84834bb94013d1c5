import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { Timeline } from '../../components/rows/Timeline';
import { Footnote } from '../../components/text/Footnote';
import { OrderTerms } from '../../components/trading/OrderTerms';
import { TradeAmountRows } from '../../components/trading/TradeAmountRows';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice, usePriceFreshness, usePricePolling } from '../../hooks/usePrices';
import { useGetTradeQuery } from '../../services/tradesApi';
import { calculateMarketPrice, getHeldFunds, getOrderKind } from '../../utils/orders';

function OrderPriceRow({ order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return <DetailRow label={t(`orders.prices.${order.type}`)} value={formatPrice(order.price)} />;
}

function OpenOrderDetails({ order }) {
  const { t } = useTranslation();
  const { formatAmount, formatMarketPrice } = useFormatters();
  const { base, side, expiresAt } = order;
  const kind = getOrderKind(order);
  const { isFrozen } = useCurrentUser();
  const referencePrice = usePrice(base);
  const { isStale } = usePriceFreshness([base]);
  usePricePolling();

  return (
    <>
      <Notice message={isFrozen ? t('orders.detail.frozen') : null} />
      <OrderTerms base={base} kind={kind} order={order} expiresAt={expiresAt}>
        <OrderPriceRow order={order} />
        {referencePrice && !isStale ? (
          <DetailRow
            label={t(`orders.detail.marketPrice.${side}`)}
            value={formatMarketPrice(calculateMarketPrice(referencePrice, side))}
          />
        ) : null}
      </OrderTerms>
      {kind === 'stopLoss' ? <Notice message={t('orders.stopWarning')} /> : null}
      <Footnote>{t('orders.setAside', { amount: formatAmount(...getHeldFunds(order)) })}</Footnote>
    </>
  );
}

function ClosedOrderDetails({ order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { currentData: trade } = useGetTradeQuery(order.tradeId ?? skipToken);

  return (
    <>
      <Card padding="detailRows">
        <OrderPriceRow order={order} />
        {trade ? (
          <>
            <DetailRow label={t('trade.executedPrice')} value={formatPrice(trade.price)} />
            <TradeAmountRows trade={trade} />
          </>
        ) : null}
      </Card>
      {order.tradeId ? null : <Notice tone="neutral" message={t('orders.detail.released')} />}
    </>
  );
}

function OrderTimeline({ order: { status, createdAt, updatedAt } }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const firstStep = {
    title: t('orders.result.title'),
    caption: formatRelativeDateTime(createdAt),
    state: 'completed',
  };
  const lastStep =
    status === 'open'
      ? { title: t('orders.detail.waiting'), state: 'current' }
      : {
          title: t(`orders.statuses.${status}`),
          caption: formatRelativeDateTime(updatedAt),
          state: status === 'filled' ? 'completed' : 'stopped',
        };
  return <Timeline steps={[firstStep, lastStep]} />;
}

/** @param {{ order: import('../../services/ordersApi').Order }} props */
export function OrderDetails({ order }) {
  return (
    <>
      <OrderTimeline order={order} />
      {order.status === 'open' ? (
        <OpenOrderDetails order={order} />
      ) : (
        <ClosedOrderDetails order={order} />
      )}
    </>
  );
}
