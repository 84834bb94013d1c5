import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LinkCard } from '../../components/layout/LinkCard';
import { selectPrice } from '../../features/priceCacheSlice';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useScheduleFormatters } from '../../hooks/useScheduleFormatters';
import { useListOpenOrdersQuery } from '../../services/ordersApi';
import { PRICE_POLLING_INTERVAL_MS } from '../../services/pricesApi';
import { useListSchedulesQuery } from '../../services/schedulesApi';

/** Returns the order whose price is relatively closest to its asset's. */
function selectNearestOrder(state, orders) {
  const getDistance = ({ base, price }) => Math.abs(price / selectPrice(state, base)?.aud - 1);
  return orders.reduce(
    (nearest, order) => (getDistance(order) < getDistance(nearest) ? order : nearest),
    orders[0],
  );
}

/** Links to the open orders and recurring buys, or to those in `asset`. Renders nothing without any. */
export function OpenOrdersCard({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatScheduleState } = useScheduleFormatters();
  const query = useListOpenOrdersQuery(undefined, usePollingOptions(PRICE_POLLING_INTERVAL_MS));
  useRefetchOnFocus(query);
  const orders = (query.data ?? []).filter(({ base }) => !asset || base === asset);
  const nearestOrder = useSelector((state) => selectNearestOrder(state, orders));
  const { data: schedules = [] } = useListSchedulesQuery();
  const buys = schedules.filter((buy) => buy.type === 'buy' && (!asset || buy.asset === asset));
  if (!nearestOrder && buys.length === 0) return null;

  const counts = [
    orders.length > 0 && t('orders.openCount', { count: orders.length }),
    buys.length > 0 && t('orders.recurringCount', { count: buys.length }),
  ];
  const subtitle = nearestOrder
    ? t(`orders.nearest.${nearestOrder.side}`, {
        asset: nearestOrder.base,
        price: formatPrice(nearestOrder.price),
      })
    : formatScheduleState(buys[0]);

  return (
    <LinkCard
      icon="flag-outline"
      title={counts.filter(Boolean).join(', ')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Orders')}
    />
  );
}
