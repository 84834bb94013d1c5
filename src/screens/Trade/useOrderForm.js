import Big from 'big.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ASSET_DECIMALS } from '../../constants/currencies';
import { useAmountField } from '../../hooks/useAmountField';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from '../../hooks/usePrices';
import { calculateMarketPrice, getOrderKind, isTriggered } from '../../utils/orders';
import { createSelection, getPaidCurrency } from '../../utils/tradeOrder';

const isPositive = ({ value }) => value !== null && new Big(value).gt(0);

/** Holds the order ticket's input. `order` is the body of POST /orders, or null while incomplete. */
export function useOrderForm({ base, side: initialSide }, initialAmount) {
  const { formatAmountInput } = useFormatters();
  const [{ side, type }, setKind] = useState({ side: initialSide, type: 'limit' });
  const selection = createSelection({ base, side });
  const referencePrice = usePrice(base);

  const { control, setValue, reset } = useForm({
    defaultValues: { price: '', amount: initialAmount ? formatAmountInput(initialAmount) : '' },
  });
  const price = useAmountField({
    control,
    name: 'price',
    currency: 'AUD',
    decimals: ASSET_DECIMALS,
  });
  const amount = useAmountField({ control, name: 'amount', currency: getPaidCurrency(selection) });
  const order =
    isPositive(price) && isPositive(amount)
      ? { base, side, type, price: price.value, [`${selection.inputLeg}Amount`]: amount.value }
      : null;

  const marketPrice = referencePrice && calculateMarketPrice(referencePrice, side);
  const isImmediate = Boolean(order && marketPrice) && isTriggered(order, marketPrice);

  function changeSide(newSide) {
    setKind({ side: newSide, type: 'limit' });
    reset({ price: '', amount: '' });
  }

  /** A limit above the market would trigger a stop at once, so the price is cleared. */
  function changeType(newType) {
    setKind({ side, type: newType });
    setValue('price', '');
  }

  return {
    selection,
    type,
    kind: getOrderKind({ side, type }),
    price,
    amount,
    order,
    marketPrice,
    isImmediate,
    fillPrice: isImmediate ? marketPrice : order?.price,
    changeSide,
    changeType,
    setField: (name, value) => setValue(name, formatAmountInput(value)),
  };
}
