import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BalancePresets } from '../../components/buttons/BalancePresets';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { Notice } from '../../components/feedback/Notice';
import { AmountInput } from '../../components/forms/AmountInput';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Footnote } from '../../components/text/Footnote';
import { OrderTerms } from '../../components/trading/OrderTerms';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetConfigQuery } from '../../services/configApi';
import { getHeldFunds, getOrderKind } from '../../utils/orders';
import { OrderFooter } from './OrderFooter';
import { OrderPriceField } from './OrderPriceField';
import { TicketFrame } from './TicketFrame';
import { useOrderForm } from './useOrderForm';

const SALE_TYPES = ['limit', 'stop'];

function SaleTypeSelector({ form: { type, changeType } }) {
  const { t } = useTranslation();
  const options = SALE_TYPES.map((value) => ({
    value,
    label: t(`orders.kinds.${getOrderKind({ side: 'sell', type: value })}`),
  }));
  return (
    <ChipGroup
      isOnCard
      label={t('orders.type')}
      options={options}
      value={type}
      onSelect={changeType}
    />
  );
}

export function OrderTicket({ initialSelection, initialAmount, balances, modes }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const { data: config } = useGetConfigQuery();
  const [openedAt] = useState(() => new Date());
  const form = useOrderForm(initialSelection, initialAmount);
  const { selection, kind, amount, order, fillPrice } = form;
  // Only a limit guarantees its price. A stop that has already triggered sells at the market's.
  const pricedOrder = order && kind === 'stopLoss' ? { ...order, price: fillPrice } : order;
  const isSale = selection.side === 'sell';
  const balance = balances[amount.currency];

  return (
    <TicketFrame
      selection={selection}
      amount={amount}
      modes={modes}
      onSideChange={form.changeSide}
      footer={<OrderFooter form={form} balances={balances} config={config} />}
    >
      <Card className="gap-3.5">
        {isSale ? <SaleTypeSelector form={form} /> : null}
        {kind === 'stopLoss' ? <Notice message={t('orders.stopWarning')} /> : null}
        <OrderPriceField form={form} />
        <Divider />
        <AmountInput
          amount={amount}
          label={t(`orders.amountLabels.${selection.side}`)}
          hint={t('trade.available', { amount: formatBalance(balance, amount.currency) })}
        />
      </Card>
      {isSale ? (
        <BalancePresets balance={balance} onSelect={(value) => form.setField('amount', value)} />
      ) : null}
      <OrderTerms
        base={selection.base}
        kind={kind}
        order={pricedOrder}
        expiresAt={config && addDays(openedAt, config.orders.ttlDays).toISOString()}
      />
      <Footnote>
        {order
          ? t('orders.setAside', { amount: formatAmount(...getHeldFunds(order)) })
          : t('orders.setAsideFunds')}
      </Footnote>
      <DiscardGuard isDirty={form.price.field.value !== ''} />
    </TicketFrame>
  );
}
