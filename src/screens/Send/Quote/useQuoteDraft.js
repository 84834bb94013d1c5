import { addDraftPrice, useTransferDraft } from '../../../hooks/useTransferDraft';
import { useQuoteQuery } from '../../../services/quotesApi';

/** Holds the typed amount, and quotes it for `recipient`. */
export function useQuoteDraft({ recipient, payoutDecimals, initialAmount, minimumAud }) {
  const draft = useTransferDraft({
    destination: { recipientId: recipient.id, handle: recipient.payeeId ?? recipient.handle },
    corridor: { payoutCurrency: recipient.payoutCurrency, payoutDecimals },
    initialAmount,
    fallbackAud: minimumAud,
  });
  return addDraftPrice(draft, useQuoteQuery(draft.debouncedRequest));
}
