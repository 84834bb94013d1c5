import { useTranslation } from 'react-i18next';
import { AmountInput } from '../forms/AmountInput';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../utils/getErrorMessage';

/** The amount `name` of `draft`. It shows the quoted amount until the user types in it. */
export function QuoteAmountInput({ draft, name, ...inputProps }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { amount, units, typedField, setTypedField, quote, error } = draft;
  const isTyped = typedField === name;

  const field = {
    value: isTyped ? amount.field.value : formatAmountInput(quote?.[name] ?? ''),
    onChange: amount.field.onChange,
  };

  return (
    <AmountInput
      amount={{ field, ...units[name], errorMessage: isTyped ? amount.errorMessage : null }}
      errorMessage={error?.params.field === name ? getErrorMessage(t, error) : null}
      // A zero would read as the price of the typed amount.
      placeholder={amount.value && !isTyped ? '–' : '0'}
      onChangeText={() => setTypedField(name)}
      {...inputProps}
    />
  );
}
