import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PushPermissionCard } from '../../components/feedback/PushPermissionCard';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { OrderTerms } from '../../components/trading/OrderTerms';
import { useFormatters } from '../../hooks/useFormatters';
import { getHeldFunds, getOrderKind } from '../../utils/orders';

export function OrderResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAmount, formatPrice } = useFormatters();
  const { order } = route.params;
  const kind = getOrderKind(order);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('orders.result.view')}
        onPress={() => navigation.replace('OrderDetail', { orderId: order.id })}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen variant="result" footer={footer}>
      <ResultHeader
        icon="flag"
        badges={[order.base, 'AUD']}
        title={t('orders.result.title')}
        amount={formatAmount(...getHeldFunds(order))}
        message={t(`orders.result.messages.${kind}`, {
          asset: order.base,
          price: formatPrice(order.price),
        })}
      />
      <OrderTerms base={order.base} kind={kind} order={order} expiresAt={order.expiresAt} />
      <PushPermissionCard
        title={t('orders.result.push.title')}
        message={t('orders.result.push.message')}
      />
    </Screen>
  );
}
