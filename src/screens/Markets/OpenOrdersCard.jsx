import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LinkCard } from '../../components/layout/LinkCard';
import { selectPrice } from '../../features/priceCacheSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useListOpenOrdersQuery } from '../../services/ordersApi';
import { PRICE_POLLING_INTERVAL_MS } from '../../services/pricesApi';

/** Returns the order whose price is relatively closest to its asset's. */
function selectNearestOrder(state, orders) {
  const getDistance = ({ base, price }) => Math.abs(price / selectPrice(state, base)?.aud - 1);
  return orders.reduce(
    (nearest, order) => (getDistance(order) < getDistance(nearest) ? order : nearest),
    orders[0],
  );
}

/** Links to the open orders, or to those in `asset`. Renders nothing without any. */
export function OpenOrdersCard({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const query = useListOpenOrdersQuery(undefined, usePollingOptions(PRICE_POLLING_INTERVAL_MS));
  useRefetchOnFocus(query);
  const orders = (query.data ?? []).filter(({ base }) => !asset || base === asset);
  const nearestOrder = useSelector((state) => selectNearestOrder(state, orders));
  if (!nearestOrder) return null;

  return (
    <LinkCard
      icon="flag-outline"
      title={t('orders.openCount', { count: orders.length })}
      subtitle={t(`orders.nearest.${nearestOrder.side}`, {
        asset: nearestOrder.base,
        price: formatPrice(nearestOrder.price),
      })}
      onPress={() => navigation.navigate('Orders')}
    />
  );
}
