import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { ASSET_CODES } from '../../constants/currencies';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useListOpenOrdersQuery, useListOrdersInfiniteQuery } from '../../services/ordersApi';
import { PRICE_POLLING_INTERVAL_MS } from '../../services/pricesApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { OrderRow } from './OrderRow';

const toEntries = (group, orders) => orders.map((order) => ({ id: order.id, group, order }));
const renderItem = ({ order }) => <OrderRow order={order} />;

function useOrderList() {
  const pollingOptions = usePollingOptions(PRICE_POLLING_INTERVAL_MS);
  const openQuery = useListOpenOrdersQuery(undefined, pollingOptions);
  const pastQuery = useListOrdersInfiniteQuery({ state: 'closed' }, pollingOptions);
  const query = { ...pastQuery, ...combineQueries({ open: openQuery, past: pastQuery }) };
  if (!query.currentData) return { query, items: [] };

  const pastOrders = query.currentData.past.pages.flatMap((page) => page.items);
  // An order that closes between the two responses is in both.
  const openOrders = query.currentData.open.filter(
    ({ id }) => !pastOrders.some((order) => order.id === id),
  );
  return { query, items: [...toEntries('open', openOrders), ...toEntries('past', pastOrders)] };
}

function NewOrderButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: balances } = useGetAvailableBalancesQuery();
  const [isChoosingAsset, setIsChoosingAsset] = useState(false);

  return (
    <>
      <Button label={t('orders.newOrder')} onPress={() => setIsChoosingAsset(true)} />
      <CurrencySheet
        isVisible={isChoosingAsset}
        title={t('trade.asset')}
        currencies={ASSET_CODES}
        balances={balances}
        onChange={(asset) =>
          navigation.navigate('TradeTicket', { asset, side: 'buy', mode: 'price' })
        }
        onClose={() => setIsChoosingAsset(false)}
      />
    </>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation();
  const { query, items } = useOrderList();

  return (
    <ListScreen
      title={t('orders.title')}
      query={query}
      items={items}
      renderItem={renderItem}
      getGroupTitle={({ group }) => t(`orders.groups.${group}`)}
      emptyState={
        <EmptyState
          icon="flag"
          badges={['BTC', 'ETH', 'XRP']}
          title={t('orders.empty.title')}
          message={t('orders.empty.message')}
        />
      }
      footer={<NewOrderButton />}
    />
  );
}
