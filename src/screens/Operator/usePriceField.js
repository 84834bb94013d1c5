import Big from 'big.js';
import { useForm } from 'react-hook-form';
import { useAmountField } from '../../hooks/useAmountField';
import { usePairPrice } from '../../hooks/usePrices';
import { calculateChange } from '../../utils/priceChange';

const PRICE_DECIMALS = 4;

/**
 * Holds a typed `price` of `base` in `quote`, for AmountInput. `deviationPct` compares it with the
 * reference price, and is null while either is missing.
 */
export function usePriceField({ base, quote }) {
  const referencePrice = usePairPrice({ base, quote });
  const { control } = useForm({ defaultValues: { price: '' } });
  const price = useAmountField({
    control,
    name: 'price',
    currency: quote,
    decimals: PRICE_DECIMALS,
  });

  const hasPrice = new Big(price.value ?? 0).gt(0);
  const deviationPct =
    hasPrice && referencePrice ? calculateChange(referencePrice, price.value).changePct : null;
  return { price, hasPrice, referencePrice, deviationPct };
}
