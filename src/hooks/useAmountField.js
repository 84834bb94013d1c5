import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ASSET_DECIMALS, AUD_DECIMALS } from '../constants/currencies';
import { parseAmount } from '../utils/parseAmount';

/**
 * Binds a react-hook-form field to the amount parser. Pass the result to AmountInput.
 * `decimals` is required for a payout currency.
 *
 * @returns `{ field, currency, decimals, value, errorMessage }`.
 *   `value` is a plain decimal string, or null while the text is empty or invalid.
 */
export function useAmountField({
  control,
  name,
  currency,
  decimals = currency === 'AUD' ? AUD_DECIMALS : ASSET_DECIMALS,
}) {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name });
  const { value, error } = parseAmount(field.value, {
    language: i18n.language,
    currency,
    decimals,
  });
  const errorMessage = error && t(`common.amountErrors.${error}`, { currency, count: decimals });
  return { field, currency, decimals, value, errorMessage };
}
