import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { AmountInput } from '../../components/forms/AmountInput';
import { Card } from '../../components/layout/Card';
import { TimingRows } from '../../components/schedules/TimingRows';
import { Footnote } from '../../components/text/Footnote';
import { useAmountField } from '../../hooks/useAmountField';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useCustomerDisabledReason } from '../../hooks/useCustomerDisabledReason';
import { useFormatters } from '../../hooks/useFormatters';
import { useScheduleCreation } from '../../hooks/useScheduleCreation';
import { getFutureDate, REPEATING_FREQUENCIES } from '../../utils/schedules';
import { createSelection } from '../../utils/tradeOrder';
import { TicketActions } from './TicketActions';
import { TicketFrame } from './TicketFrame';

/** Schedules a recurring buy. Only buys repeat, so switching to Sell returns to a market order. */
export function RepeatTicket({ initialSelection: { base }, initialAmount, balances, modes }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const disabledReason = useCustomerDisabledReason();
  const { createSchedule, isSubmitting, errorMessage, clearError } = useScheduleCreation();
  const { formatAmountInput } = useFormatters();
  const { control } = useForm({
    defaultValues: { amount: initialAmount ? formatAmountInput(initialAmount) : '' },
  });
  const amount = useAmountField({ control, name: 'amount', currency: 'AUD' });
  const [timing, setTiming] = useState(() => ({
    frequency: 'weekly',
    startDate: getFutureDate(1),
  }));
  const hint = disabledReason ?? (Number(amount.value) > 0 ? null : t('schedules.enterAmount'));

  const footer = (
    <>
      <Notice tone="negative" message={errorMessage} />
      <TicketActions
        restriction={hint ? { hint: { message: hint } } : null}
        label={t('schedules.submit.buy')}
        isLoading={isSubmitting}
        onPress={() =>
          createSchedule({ type: 'buy', asset: base, amountAud: amount.value, ...timing })
        }
      />
    </>
  );

  return (
    <TicketFrame
      selection={createSelection({ base, side: 'buy' })}
      amount={amount}
      modes={modes}
      onSideChange={(side) => modes.onChange('now', { base, side })}
      footer={footer}
    >
      <Card>
        <AmountInput
          amount={amount}
          label={t('schedules.spendEachTime')}
          hint={t('trade.available', { amount: formatBalance(balances.AUD, 'AUD') })}
          onChangeText={clearError}
        />
      </Card>
      <Card padding="listRows">
        <TimingRows
          type="buy"
          frequencies={REPEATING_FREQUENCIES}
          timing={timing}
          onChange={setTiming}
        />
      </Card>
      <Footnote>{t('schedules.notes.amountAud')}</Footnote>
    </TicketFrame>
  );
}
