import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { AlertRow } from '../../components/rows/AlertRow';
import { ScheduleRow } from '../../components/schedules/ScheduleRow';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { ASSET_CODES } from '../../constants/currencies';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useListAlertsQuery } from '../../services/alertsApi';
import { useListOpenOrdersQuery, useListOrdersInfiniteQuery } from '../../services/ordersApi';
import { PRICE_POLLING_INTERVAL_MS } from '../../services/pricesApi';
import { useListSchedulesQuery } from '../../services/schedulesApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { OrderRow } from './OrderRow';

const ROWS = {
  open: (order) => <OrderRow order={order} />,
  recurring: (schedule) => <ScheduleRow schedule={schedule} />,
  alerts: (alert) => <AlertRow alert={alert} />,
  past: (order) => <OrderRow order={order} />,
};

const toEntries = (groups) =>
  Object.keys(ROWS).flatMap((group) =>
    groups[group].map((value) => ({ id: value.id, group, value })),
  );
const renderItem = ({ group, value }) => ROWS[group](value);

function useOrderList() {
  const pollingOptions = usePollingOptions(PRICE_POLLING_INTERVAL_MS);
  const openQuery = useListOpenOrdersQuery(undefined, pollingOptions);
  const pastQuery = useListOrdersInfiniteQuery({ state: 'closed' }, pollingOptions);
  const schedulesQuery = useListSchedulesQuery();
  const alertsQuery = useListAlertsQuery();
  const query = {
    ...pastQuery,
    ...combineQueries({
      open: openQuery,
      past: pastQuery,
      schedules: schedulesQuery,
      alerts: alertsQuery,
    }),
  };
  if (!query.currentData) return { query, items: [] };

  const pastOrders = query.currentData.past.pages.flatMap((page) => page.items);
  // An order that closes between the two responses is in both.
  const openOrders = query.currentData.open.filter(
    ({ id }) => !pastOrders.some((order) => order.id === id),
  );
  const { schedules, alerts } = query.currentData;
  const recurring = schedules.filter(({ type }) => type === 'buy');
  return { query, items: toEntries({ open: openOrders, recurring, alerts, past: pastOrders }) };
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
          illustration="market"
          title={t('orders.empty.title')}
          message={t('orders.empty.message')}
        />
      }
      footer={<NewOrderButton />}
    />
  );
}
