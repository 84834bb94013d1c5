import { useGetEstimateQuery } from '../services/estimatesApi';
import { addDraftPrice, useTransferDraft } from './useTransferDraft';

export const SAMPLE_SEND_AUD = '300';

/** Holds a typed amount, and prices it for `corridor` without an account or a held rate. */
export function useEstimateDraft({ corridor, initialAmount }) {
  const draft = useTransferDraft({
    destination: { countryCode: corridor.countryCode },
    corridor,
    initialAmount,
    fallbackAud: SAMPLE_SEND_AUD,
  });
  return addDraftPrice(draft, useGetEstimateQuery(draft.debouncedRequest));
}
