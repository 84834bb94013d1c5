import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useIsExpired } from '../../hooks/useDeadline';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { buildTradeRequest, waitForTradeQuote } from '../../services/tradesApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { getTicketTitle } from './getTicketTitle';

const REQUOTE_CODES = ['quote_expired', 'price_moved'];
const REQUOTE_NOTICE_MS = 8000;

/** Executes the memoised `order` at the displayed price, and passes the trade to `onTraded`. */
export function useTradeConfirmation(order, onTraded) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { submit, isSubmitting } = useMoneyAction();
  const [isAwaitingQuote, setIsAwaitingQuote] = useState(false);
  const [lastSubmittedQuote, setLastSubmittedQuote] = useState(null);
  const [failure, setFailure] = useState(null);
  const isFailureOutdated = useIsExpired(failure?.deadlineMs);

  function showError(error) {
    // A void quote is replaced at once, so its notice must not stay beside the live one.
    const deadlineMs = REQUOTE_CODES.includes(error.code)
      ? Date.now() + REQUOTE_NOTICE_MS
      : undefined;
    setFailure({ order, message: getErrorMessage(t, error), deadlineMs });
  }

  function submitQuote(tradeQuote) {
    setLastSubmittedQuote(tradeQuote);
    return submit(buildTradeRequest(tradeQuote.id), {
      promptMessage: getTicketTitle(t, order),
      navigate: onTraded,
      onError: showError,
    });
  }

  async function confirmTrade(displayedPrice) {
    setFailure(null);
    // A refresh in flight has already invalidated the displayed quote.
    setIsAwaitingQuote(true);
    const { data: latestQuote, isSuccess } = await dispatch(waitForTradeQuote(order));
    setIsAwaitingQuote(false);

    // The footer reports a failed refresh.
    if (!isSuccess) return;
    if (latestQuote.price === displayedPrice) await submitQuote(latestQuote);
    else setFailure({ order, message: t('trade.priceChanged') });
  }

  return {
    confirmTrade,
    isAwaitingQuote,
    isSubmitting,
    submittedQuote: isSubmitting ? lastSubmittedQuote : null,
    failureMessage: failure?.order === order && !isFailureOutdated ? failure.message : null,
  };
}
