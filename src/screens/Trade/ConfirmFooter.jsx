import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { FooterHint } from '../../components/forms/FooterHint';
import { Notice } from '../../components/feedback/Notice';
import { useTradingDisabledReason } from '../../hooks/usePrices';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { calculateShortfall, getPaidCurrency } from '../../utils/tradeOrder';
import { PriceCountdown } from './PriceCountdown';

const ERROR_APPEARANCE = { color: 'negative', icon: 'alert-circle' };

const isTransient = (error) => error.status === null || error.status >= 500;

/**
 * Returns why Confirm is disabled, or null. `hint` holds FooterHint props, and `action` the props of
 * a Button that resolves the restriction, if there is one.
 */
function useRestriction({ form: { selection, order }, quoteQuery, balances }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useTradingDisabledReason([selection.base, selection.quote]);
  const { tradeQuote, error, isFetching, refetch } = quoteQuery;
  const currency = getPaidCurrency(selection);
  const shortfall = calculateShortfall(tradeQuote ?? order, balances);

  const openFunding = () =>
    navigation.navigate('FundWallet', { amountAud: shortfall?.amount, returnTo: 'TradeTicket' });
  const fundingAction =
    currency === 'AUD' ? { label: t('common.fundWallet'), onPress: openFunding } : null;
  const retryAction = { label: t('common.retry'), isLoading: isFetching, onPress: refetch };

  if (disabledReason) return { hint: { message: disabledReason } };
  if (shortfall) {
    const hint = { message: t('common.insufficientBalance'), ...ERROR_APPEARANCE };
    return { hint, action: fundingAction };
  }
  if (new Big(balances[currency]).eq(0)) {
    return { hint: { message: t('trade.emptyBalance', { currency }) }, action: fundingAction };
  }
  if (!order) return { hint: { message: t('trade.enterAmount') } };
  if (error) {
    const hint = { message: getErrorMessage(t, error), ...ERROR_APPEARANCE };
    return { hint, action: isTransient(error) ? retryAction : null };
  }
  return tradeQuote ? null : { hint: { message: t('trade.gettingPrice') } };
}

export function ConfirmFooter({ form, quoteQuery, balances, confirmation }) {
  const { t } = useTranslation();
  const restriction = useRestriction({ form, quoteQuery, balances });
  const { confirmTrade, failureMessage, isAwaitingQuote, isSubmitting } = confirmation;
  const { tradeQuote } = quoteQuery;

  return (
    <>
      {failureMessage ? (
        <Notice tone="negative" title={failureMessage} message={t('trade.notTraded')} />
      ) : null}
      {restriction ? (
        <FooterHint {...restriction.hint} />
      ) : (
        <PriceCountdown tradeQuote={tradeQuote} isSubmitting={isSubmitting} />
      )}
      <ButtonRow>
        {restriction?.action ? <Button variant="contrast" {...restriction.action} /> : null}
        <Button
          icon={restriction?.action ? undefined : 'finger-print'}
          label={t('common.confirm')}
          isDisabled={restriction !== null}
          isLoading={isAwaitingQuote || isSubmitting}
          onPress={() => confirmTrade(tradeQuote.price)}
        />
      </ButtonRow>
    </>
  );
}
