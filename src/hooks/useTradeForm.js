import Big from 'big.js';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAmountField } from './useAmountField';
import { useFormatters } from './useFormatters';
import { buildOrder, createSelection, getOtherLeg } from '../utils/tradeOrder';

/** Holds the selection and amount of a ticket or an OTC request, and derives the order from them. */
export function useTradeForm({ initialSelection, initialAmount }) {
  const { formatAmountInput } = useFormatters();
  const toInputText = (value) => (value ? formatAmountInput(new Big(value).toFixed()) : '');

  const [selection, setSelection] = useState(initialSelection);
  const [lastSwitch, setLastSwitch] = useState(null);
  const { control, formState, setValue } = useForm({
    defaultValues: { amount: toInputText(initialAmount) },
  });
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
    setLastSwitch(null);
  }

  function setAmount(inputLeg, value) {
    setSelection({ ...selection, inputLeg });
    setValue('amount', toInputText(value));
    setLastSwitch(null);
  }

  /** Converting twice would round twice, so switching back unedited restores the first amount. */
  function switchInputLeg(quotedAmount) {
    const isUnedited = lastSwitch?.text === amount.field.value;
    const value = isUnedited ? lastSwitch.previousValue : quotedAmount;
    setAmount(getOtherLeg(selection.inputLeg), value);
    if (!isUnedited) setLastSwitch({ text: toInputText(value), previousValue: amount.value });
  }

  return {
    selection,
    amount,
    order,
    isDirty: formState.isDirty,
    changeSelection,
    setAmount,
    switchInputLeg,
  };
}
