import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { PriceCountdown } from './PriceCountdown';
import { ERROR_APPEARANCE, TicketActions, useAccountRestriction } from './TicketActions';

const isTransient = (error) => error.status === null || error.status >= 500;

/** @returns {import('./TicketActions').Restriction | null} */
function useRestriction({ form: { selection, order }, quoteQuery, balances }) {
  const { t } = useTranslation();
  const { tradeQuote, error, isFetching, refetch } = quoteQuery;
  const accountRestriction = useAccountRestriction({
    selection,
    terms: tradeQuote ?? order,
    balances,
  });

  if (accountRestriction) return accountRestriction;
  if (!order) return { hint: { message: t('trade.enterAmount') } };
  if (error) {
    const hint = { message: getErrorMessage(t, error), ...ERROR_APPEARANCE };
    const retryAction = { label: t('common.retry'), isLoading: isFetching, onPress: refetch };
    return { hint, action: isTransient(error) ? retryAction : null };
  }
  return tradeQuote ? null : { hint: { message: t('trade.gettingPrice') } };
}

export function ConfirmFooter({ form, quoteQuery, balances, confirmation }) {
  const { t } = useTranslation();
  const restriction = useRestriction({ form, quoteQuery, balances });
  const { confirmTrade, failureMessage, isAwaitingQuote, isSubmitting, submittedQuote } =
    confirmation;
  const { tradeQuote } = quoteQuery;

  return (
    <>
      {failureMessage ? (
        <Notice tone="negative" title={failureMessage} message={t('trade.notTraded')} />
      ) : null}
      {restriction ? null : (
        <PriceCountdown tradeQuote={tradeQuote} submittedQuote={submittedQuote} />
      )}
      <TicketActions
        restriction={restriction}
        label={t('common.confirm')}
        isLoading={isAwaitingQuote || isSubmitting}
        onPress={() => confirmTrade(tradeQuote.price)}
      />
    </>
  );
}
