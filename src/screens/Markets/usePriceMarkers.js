import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from '../../hooks/usePrices';
import { useListOpenOrdersQuery } from '../../services/ordersApi';
import { getOrderKind } from '../../utils/orders';
import { useHolding } from './useHolding';

const MAXIMUM_ORDER_COUNT = 5;

/** Returns the chart markers of the user's nearest open orders in `asset`, and their average price. */
export function usePriceMarkers(asset) {
  const { t } = useTranslation();
  const { formatPrice, formatMarketPrice } = useFormatters();
  const { aud } = usePrice(asset);
  const { data: orders = [] } = useListOpenOrdersQuery();
  const averagePriceAud = useHolding(asset).holding?.averageBuyPriceAud;

  const orderMarkers = orders
    .filter(({ base }) => base === asset)
    .sort((first, second) => Math.abs(first.price - aud) - Math.abs(second.price - aud))
    .slice(0, MAXIMUM_ORDER_COUNT)
    .map((order) => ({
      id: order.id,
      value: order.price,
      color: 'warning',
      label: `${t(`orders.kinds.${getOrderKind(order)}`)} ${formatPrice(order.price)}`,
    }));
  if (!averagePriceAud) return orderMarkers;

  const label = t('markets.chart.average', { price: formatMarketPrice(averagePriceAud) });
  return [
    ...orderMarkers,
    { id: 'average', value: averagePriceAud, color: 'textSecondary', label },
  ];
}
