import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from '../../hooks/usePrices';
import { useListAlertsQuery } from '../../services/alertsApi';
import { useListOpenOrdersQuery } from '../../services/ordersApi';
import { getOrderKind } from '../../utils/orders';
import { useHolding } from './useHolding';

const MAXIMUM_LEVEL_COUNT = 5;

/** Returns the chart markers of the user's nearest orders and alerts in `asset`, and average price. */
export function usePriceMarkers(asset) {
  const { t } = useTranslation();
  const { formatPrice, formatMarketPrice } = useFormatters();
  const { aud } = usePrice(asset);
  const { data: orders = [] } = useListOpenOrdersQuery();
  const { data: alerts = [] } = useListAlertsQuery();
  const averagePriceAud = useHolding(asset).holding?.averageBuyPriceAud;

  const orderMarkers = orders
    .filter(({ base }) => base === asset)
    .map((order) => ({
      id: order.id,
      value: order.price,
      color: 'warning',
      label: `${t(`orders.kinds.${getOrderKind(order)}`)} ${formatPrice(order.price)}`,
    }));
  const alertMarkers = alerts
    .filter(({ currency }) => currency === asset)
    .map(({ id, target }) => ({
      id,
      value: target,
      color: 'text',
      label: `${t('alerts.detail.title')} ${formatPrice(target)}`,
    }));
  const levelMarkers = [...orderMarkers, ...alertMarkers]
    .sort((first, second) => Math.abs(first.value - aud) - Math.abs(second.value - aud))
    .slice(0, MAXIMUM_LEVEL_COUNT);
  if (!averagePriceAud) return levelMarkers;

  const label = t('markets.chart.average', { price: formatMarketPrice(averagePriceAud) });
  return [
    ...levelMarkers,
    { id: 'average', value: averagePriceAud, color: 'textSecondary', label },
  ];
}
