import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsExpired } from '../../../hooks/useDeadline';
import { useMoneyAction } from '../../../hooks/useMoneyAction';
import { useResultNavigation } from '../../../hooks/useResultNavigation';
import { createTransferRequest } from '../../../services/transfersApi';

const REQUOTE_CODES = ['quote_expired', 'quote_invalidated'];

/**
 * Provides `confirmQuote`, which submits the quote of `quoteQuery`. An unusable quote is replaced,
 * and its replacement needs its own confirmation. `requote` is then `{ code, previousQuote }`.
 */
export function useQuoteConfirmation({ currentData: quote, refetch }) {
  const { t } = useTranslation();
  const showResult = useResultNavigation();
  const { submit, isSubmitting, disabledReason } = useMoneyAction();
  const isExpired = useIsExpired(quote.deadlineMs);
  const [requote, setRequote] = useState(null);
  const [submitError, setSubmitError] = useState(null);

  function replaceQuote(code) {
    setRequote({ code, previousQuote: quote });
    refetch();
  }

  async function submitQuote() {
    const { id, sendAud, recipient } = quote;
    const promptMessage = t('send.confirm.prompt', { sendAud, name: recipient.name });
    const { data: transfer, error } = await submit(createTransferRequest(id), { promptMessage });

    if (transfer) showResult('TransferResult', { transfer });
    else if (REQUOTE_CODES.includes(error?.code)) replaceQuote(error.code);
    else setSubmitError(error);
  }

  function confirmQuote() {
    setSubmitError(null);
    if (isExpired) replaceQuote('quote_expired');
    else submitQuote();
  }

  return { confirmQuote, isExpired, isSubmitting, disabledReason, requote, submitError };
}
