import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AUD_DECIMALS } from '../constants/currencies';
import { useAmountField } from './useAmountField';
import { useDebouncedValue } from './useDebouncedValue';
import { useFormatters } from './useFormatters';

const DEBOUNCE_DELAY_MS = 350;

/**
 * Holds the typed amount of a transfer. `typedField` is `sendAud` or `receiveAmount`. Price its
 * `debouncedRequest`, and pass that query to `addDraftPrice`.
 *
 * @param {object} options
 * @param {object} options.destination The request's `recipientId`, `handle` or `countryCode`.
 * @param {string} [options.sourceAsset] The holding whose sale pays for the transfer.
 * @param {string} options.fallbackAud Priced while no amount is typed, to provide the terms.
 */
export function useTransferDraft({
  destination,
  corridor,
  sourceAsset,
  initialAmount,
  fallbackAud,
}) {
  const { recipientId, handle, countryCode } = destination;
  const { formatAmountInput } = useFormatters();
  const { control } = useForm({
    defaultValues: { amount: formatAmountInput(initialAmount.value) },
  });
  const [typedField, setTypedField] = useState(initialAmount.field);
  const units = {
    sendAud: { currency: 'AUD', decimals: AUD_DECIMALS },
    receiveAmount: { currency: corridor.payoutCurrency, decimals: corridor.payoutDecimals },
  };
  const amount = useAmountField({ control, name: 'amount', ...units[typedField] });

  const request = useMemo(() => {
    const amountFields = amount.value
      ? { [typedField]: amount.value, sourceAsset }
      : { sendAud: fallbackAud };
    return { recipientId, handle, countryCode, ...amountFields };
  }, [recipientId, handle, countryCode, typedField, amount.value, fallbackAud, sourceAsset]);
  const debouncedRequest = useDebouncedValue(request, DEBOUNCE_DELAY_MS);

  return { amount, units, typedField, setTypedField, request, debouncedRequest };
}

/**
 * Adds `quote` and `error`, which belong to the current text only, and `terms`, which is the latest
 * price for any amount: read only its rate, delivery estimate and remaining limit.
 */
export function addDraftPrice(draft, query) {
  const isPending = draft.request !== draft.debouncedRequest || query.isFetching;
  const error = isPending ? undefined : query.error;
  const quote = draft.amount.value && !isPending && !error ? query.currentData : undefined;
  return { ...draft, quote, error, terms: query.data, refreshQuote: query.refetch };
}
