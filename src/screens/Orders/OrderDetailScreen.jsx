import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { SupportButton } from '../../components/buttons/SupportButton';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { DecisionSheet } from '../../components/sheets/DecisionSheet';
import { PriceBanner } from '../../components/trading/PriceBanner';
import { getAssetName } from '../../constants/currencies';
import { selectIsOnline } from '../../features/networkSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useCancelOrderMutation, useGetOrderQuery, useOrderState } from '../../services/ordersApi';
import { getHeldFunds, getOrderKind } from '../../utils/orders';
import { OrderDetails } from './OrderDetails';

const POLLING_INTERVAL_MS = 3000;
const STATUS_TONES = { open: 'warning', filled: 'positive' };

function OrderActions({ order: { status, tradeId, base, side }, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  if (status === 'open') {
    return (
      <Button
        variant="secondary"
        label={t('orders.cancellation.action')}
        isDisabled={!isOnline}
        onPress={onCancel}
      />
    );
  }
  if (tradeId) {
    return (
      <Button
        label={t('trade.result.view')}
        onPress={() => navigation.navigate('TradeDetail', { tradeId })}
      />
    );
  }
  return (
    <Button
      label={t('orders.newOrder')}
      onPress={() => navigation.replace('TradeTicket', { asset: base, side, mode: 'price' })}
    />
  );
}

export function OrderDetailScreen({ route }) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [cancelOrder] = useCancelOrderMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const isOpen = useOrderState(orderId).currentData?.status === 'open';
  const query = useGetOrderQuery(
    orderId,
    usePollingOptions(POLLING_INTERVAL_MS, { isEnabled: isOpen }),
  );
  const order = query.currentData;
  const heldAmount = order && formatAmount(...getHeldFunds(order));

  return (
    <Screen
      title={t('orders.detail.title')}
      headerAction={<SupportButton />}
      banner={isOpen ? <PriceBanner assets={[order.base]} /> : undefined}
      refreshQuery={query}
      footer={order ? <OrderActions order={order} onCancel={() => setIsCancelling(true)} /> : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {({ base, status }) => (
          <>
            <DetailHeader
              icon={<AssetIcon asset={base} size={64} />}
              amount={heldAmount}
              caption={`${t(`orders.kinds.${getOrderKind(order)}`)} · ${getAssetName(base)}`}
              badge={
                <StatusBadge tone={STATUS_TONES[status]} label={t(`orders.statuses.${status}`)} />
              }
            />
            <OrderDetails order={order} />
          </>
        )}
      </QueryState>
      <DecisionSheet
        isDestructive
        isVisible={isCancelling}
        textKey="orders.cancellation"
        textParams={{ amount: heldAmount }}
        cancelLabel={t('orders.cancellation.keep')}
        onSubmit={() => cancelOrder(orderId)}
        findResult={() => cancelOrder(orderId)}
        onClose={() => setIsCancelling(false)}
      />
    </Screen>
  );
}
