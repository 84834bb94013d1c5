import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AUD_DECIMALS } from '../../../constants/currencies';
import { useAmountField } from '../../../hooks/useAmountField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQuoteQuery } from '../../../services/quotesApi';

const DEBOUNCE_DELAY_MS = 350;

/**
 * Holds the typed amount and quotes it. `typedField` is `sendAud` or `receiveAmount`. `quote` and
 * `error` belong to the current text only. `terms` is the latest quote for any amount: read only
 * its rate, delivery estimate and remaining limit.
 */
export function useQuoteDraft({ recipient, payoutDecimals, initialAmount, minimumAud }) {
  const { id: recipientId, payoutCurrency } = recipient;
  const handle = recipient.payeeId ?? recipient.handle;
  const { formatAmountInput } = useFormatters();
  const { control } = useForm({
    defaultValues: { amount: formatAmountInput(initialAmount.value) },
  });
  const [typedField, setTypedField] = useState(initialAmount.field);
  const units = {
    sendAud: { currency: 'AUD', decimals: AUD_DECIMALS },
    receiveAmount: { currency: payoutCurrency, decimals: payoutDecimals },
  };
  const amount = useAmountField({ control, name: 'amount', ...units[typedField] });

  const request = useMemo(() => {
    // Without an amount, a quote for `minimumAud` provides the terms.
    const amountFields = amount.value ? { [typedField]: amount.value } : { sendAud: minimumAud };
    return { recipientId, handle, ...amountFields };
  }, [recipientId, handle, typedField, amount.value, minimumAud]);
  const debouncedRequest = useDebouncedValue(request, DEBOUNCE_DELAY_MS);
  const query = useQuoteQuery(debouncedRequest);

  const isPending = request !== debouncedRequest || query.isFetching;
  const error = isPending ? undefined : query.error;
  const quote = amount.value && !isPending && !error ? query.currentData : undefined;

  return {
    amount,
    units,
    typedField,
    setTypedField,
    request,
    quote,
    error,
    terms: query.data,
    refreshQuote: query.refetch,
  };
}
