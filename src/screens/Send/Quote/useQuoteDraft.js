import { addDraftPrice, useTransferDraft } from '../../../hooks/useTransferDraft';
import { useQuoteQuery } from '../../../services/quotesApi';

/** Holds the typed amount, and quotes it for `recipient`, as paid by any `sourceAsset`. */
export function useQuoteDraft({
  recipient,
  payoutDecimals,
  initialAmount,
  minimumAud,
  sourceAsset,
}) {
  const draft = useTransferDraft({
    destination: { recipientId: recipient.id, handle: recipient.payeeId ?? recipient.handle },
    corridor: { payoutCurrency: recipient.payoutCurrency, payoutDecimals },
    sourceAsset,
    initialAmount,
    fallbackAud: minimumAud,
  });
  return addDraftPrice(draft, useQuoteQuery(draft.debouncedRequest));
}
