import Big from 'big.js';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAmountField } from '../../hooks/useAmountField';
import { useFormatters } from '../../hooks/useFormatters';
import { buildOrder, createSelection } from '../../utils/tradeOrder';

/** Holds the ticket's selection and amount, and derives the order from them. */
export function useTradeForm({ initialSelection, initialAmount }) {
  const { formatAmountInput } = useFormatters();
  const toInputText = (value) => (value ? formatAmountInput(new Big(value).toFixed()) : '');

  const [selection, setSelection] = useState(initialSelection);
  const { control, setValue } = useForm({ defaultValues: { amount: toInputText(initialAmount) } });
  const amount = useAmountField({
    control,
    name: 'amount',
    currency: selection[selection.inputLeg],
  });
  const order = useMemo(() => buildOrder(selection, amount.value), [selection, amount.value]);

  /** An amount typed for one side or pair means something else for another, so it is cleared. */
  function changeSelection(changes) {
    setSelection(createSelection({ ...selection, ...changes }));
    setValue('amount', '');
  }

  function setAmount(inputLeg, value) {
    setSelection({ ...selection, inputLeg });
    setValue('amount', toInputText(value));
  }

  return { selection, amount, order, changeSelection, setAmount };
}
