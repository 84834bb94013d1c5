import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../../components/forms/AmountInput';
import { useFormatters } from '../../../hooks/useFormatters';
import { getErrorMessage } from '../../../utils/getErrorMessage';

/** The amount `name` of `draft`. It shows the quoted amount until the user types in it. */
export function QuoteAmountInput({ draft, name, ...inputProps }) {
  const { t } = useTranslation();
  const { formatAmountInput, formatNumber } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const { amount, typedField, setTypedField, quote, error } = draft;
  const isTyped = typedField === name;

  function formatQuotedAmount() {
    if (!quote) return '';
    const value = quote[name];
    // Deleting a digit of "8,038" would turn the group separator into a decimal comma.
    return isFocused ? formatAmountInput(value) : formatNumber(value, value.split('.')[1]?.length);
  }

  const field = {
    value: isTyped ? amount.field.value : formatQuotedAmount(),
    onChange: amount.field.onChange,
    onBlur: () => setIsFocused(false),
  };

  return (
    <AmountInput
      amount={{ field, errorMessage: isTyped ? amount.errorMessage : null }}
      errorMessage={error?.params.field === name ? getErrorMessage(t, error) : null}
      onChangeText={() => setTypedField(name)}
      onFocus={() => setIsFocused(true)}
      {...inputProps}
    />
  );
}
