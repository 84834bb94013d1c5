import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsExpired } from '../../../hooks/useDeadline';
import { useMoneyAction } from '../../../hooks/useMoneyAction';
import { useOpenCheckout } from '../../../hooks/useOpenCheckout';
import { useResultNavigation } from '../../../hooks/useResultNavigation';
import { runWhenFocused } from '../../../hooks/useSubmit';
import { buildTransferRequest } from '../../../services/transfersApi';
import { hideToast, showErrorToast, showSuccessToast } from '../../../utils/toasts';

const REQUOTE_CODES = ['quote_expired', 'quote_invalidated', 'price_moved'];

/**
 * Provides `confirmQuote`, which submits the quote of `quoteQuery` with `transferFields`. An unusable
 * quote is replaced, and its replacement needs its own confirmation. `requote` is then
 * `{ code, previousQuote }`.
 */
export function useQuoteConfirmation({ currentData: quote, refetch }, transferFields) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCheckout = useOpenCheckout();
  const showResult = useResultNavigation();
  const { submit, isSubmitting, error, clearError, disabledReason } = useMoneyAction();
  const isExpired = useIsExpired(quote.deadlineMs);
  const [requote, setRequote] = useState(null);

  function replaceQuote(code) {
    // A toast, because the expiry stops being true once the new quote arrives.
    if (code === 'quote_expired') showErrorToast(t('errors.quote_expired'));
    setRequote({ code, previousQuote: quote });
    refetch();
  }

  function showTransfer(transfer) {
    showResult('TransferResult', { transfer });
    if (transfer.checkoutUrl) openCheckout(transfer.checkoutUrl);
  }

  function showExistingTransfer(transferId) {
    showSuccessToast(t('send.confirm.alreadySent'));
    runWhenFocused(navigation, () => showResult('TransferDetail', { transferId }));
  }

  function handleRefusal({ code, params }) {
    if (code === 'quote_used') showExistingTransfer(params.transferId);
    if (!REQUOTE_CODES.includes(code)) return;
    clearError();
    replaceQuote(code);
  }

  function submitQuote() {
    const { id, sendAud, recipient } = quote;
    // The previous quote's expiry must not remain above the result.
    hideToast();
    submit(buildTransferRequest({ quoteId: id, ...transferFields }), {
      promptMessage: t('send.confirm.prompt', { sendAud, name: recipient.name }),
      navigate: showTransfer,
      onError: handleRefusal,
    });
  }

  function confirmQuote() {
    clearError();
    if (isExpired) replaceQuote('quote_expired');
    else submitQuote();
  }

  return { confirmQuote, isExpired, isSubmitting, disabledReason, requote, submitError: error };
}
