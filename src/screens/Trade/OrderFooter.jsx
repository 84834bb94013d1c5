import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useResultNavigation } from '../../hooks/useResultNavigation';
import { buildOrderRequest } from '../../services/ordersApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ERROR_APPEARANCE, TicketActions, useAccountRestriction } from './TicketActions';

/** Returns the error that the server would give for the size of `order`, or null. */
function findSizeError({ order, fillPrice, balances, config }) {
  const { quoteAmount, baseAmount, base } = order;
  const valueAud = quoteAmount ? new Big(quoteAmount) : new Big(baseAmount).times(fillPrice);
  const isSellAll = baseAmount && new Big(baseAmount).eq(balances[base]);

  if (valueAud.gte(config.otc.thresholdAud)) return { code: 'otc_required', params: config.otc };
  if (valueAud.gte(config.trades.minimumAud) || isSellAll) return null;
  return { code: 'trade_below_minimum', params: config.trades };
}

/** @returns {import('./TicketActions').Restriction | null} */
function useRestriction({ form: { selection, order, fillPrice }, balances, config }) {
  const { t } = useTranslation();
  const terms = order && { ...order, quote: 'AUD' };
  const accountRestriction = useAccountRestriction({ selection, terms, balances });

  if (accountRestriction) return accountRestriction;
  if (!order) return { hint: { message: t('orders.enterTerms') } };
  const sizeError = config && findSizeError({ order, fillPrice, balances, config });
  return sizeError
    ? { hint: { message: getErrorMessage(t, sizeError), ...ERROR_APPEARANCE } }
    : null;
}

export function OrderFooter({ form, balances, config }) {
  const { t } = useTranslation();
  const { formatMarketPrice } = useFormatters();
  const showResult = useResultNavigation();
  const { submit, isSubmitting, errorMessage } = useMoneyAction();
  const { order, marketPrice, isImmediate } = form;
  const restriction = useRestriction({ form, balances, config });

  const placeOrder = () =>
    submit(buildOrderRequest(order), {
      promptMessage: t('orders.place'),
      navigate: (placedOrder) => showResult('OrderResult', { order: placedOrder }),
    });

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      {isImmediate && !restriction ? (
        <Notice
          icon="flash-outline"
          title={t('orders.immediate.title')}
          message={t('orders.immediate.message', { price: formatMarketPrice(marketPrice) })}
        />
      ) : null}
      <TicketActions
        restriction={restriction}
        label={t('orders.place')}
        isLoading={isSubmitting}
        onPress={placeOrder}
      />
    </>
  );
}
