import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { AmountInput } from '../../components/forms/AmountInput';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FooterHint } from '../../components/forms/FooterHint';
import { Card } from '../../components/layout/Card';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { TimingRows } from '../../components/schedules/TimingRows';
import {
  CalculatorSkeleton,
  EstimateError,
  TransferCalculator,
} from '../../components/sending/TransferCalculator';
import { Footnote } from '../../components/text/Footnote';
import { useAmountField } from '../../hooks/useAmountField';
import { useEstimateDraft } from '../../hooks/useEstimateDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { useAuthenticatedSubmit } from '../../hooks/useMoneyAction';
import { useListCorridorsQuery } from '../../services/corridorsApi';
import { useEditScheduleMutation } from '../../services/schedulesApi';
import { getFutureDate, REPEATING_FREQUENCIES } from '../../utils/schedules';
import { showSuccessToast } from '../../utils/toasts';
import { getInitialAmount } from '../../utils/transferAmounts';

/** `children` holds the amount field, whose `amountField` and `amount` go to the server. */
function EditForm({ schedule, amountField, amount, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editSchedule] = useEditScheduleMutation();
  const { submit, isSubmitting, errorMessage, disabledReason } = useAuthenticatedSubmit();
  const { id, type, frequency, upcomingDate } = schedule;
  const [initialTiming] = useState({ frequency, startDate: upcomingDate ?? getFutureDate(1) });
  const [timing, setTiming] = useState(initialTiming);
  const [initialAmount] = useState(amount);
  // Sending the same date again would move a schedule for the 31st to a shorter month's last day.
  const dates = timing === initialTiming && upcomingDate ? {} : timing;
  const isDirty = timing !== initialTiming || amount !== initialAmount;
  const hint = disabledReason ?? (amount ? null : t('schedules.enterAmount'));

  const sendChanges = () => editSchedule({ id, [amountField]: amount, ...dates });
  const saveChanges = () =>
    submit(sendChanges, {
      findResult: sendChanges,
      promptMessage: t('schedules.prompt'),
      onSuccess: () => showSuccessToast(t('schedules.edit.saved')),
      navigate: () => navigation.popTo('ScheduleDetail', { scheduleId: id }),
    });

  const footer = (
    <>
      <Notice tone="negative" message={errorMessage} />
      <FooterHint message={hint} />
      <Button
        icon="finger-print"
        label={t('common.save')}
        isDisabled={Boolean(hint)}
        isLoading={isSubmitting}
        onPress={saveChanges}
      />
    </>
  );

  return (
    <Screen title={t('schedules.edit.title')} footer={footer}>
      {children}
      <Card padding="listRows">
        <TimingRows
          type={type}
          frequencies={['once', ...REPEATING_FREQUENCIES]}
          timing={timing}
          onChange={setTiming}
        />
      </Card>
      <Footnote>{t(`schedules.notes.${amountField}`)}</Footnote>
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}

function TransferEditForm({ schedule, corridor }) {
  const { sendAud, receiveAmount, currency, recipient } = schedule;
  const storedAmount = { sendAud: sendAud ?? '', receiveAmount, payoutCurrency: currency };
  const draft = useEstimateDraft({
    corridor,
    initialAmount: getInitialAmount(storedAmount, corridor),
  });

  return (
    <EditForm schedule={schedule} amountField={draft.typedField} amount={draft.amount.value}>
      <TransferCalculator draft={draft} destination={recipient} />
      <EstimateError draft={draft} />
    </EditForm>
  );
}

function BuyEditForm({ schedule }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { control } = useForm({ defaultValues: { amount: formatAmountInput(schedule.amountAud) } });
  const amount = useAmountField({ control, name: 'amount', currency: 'AUD' });

  return (
    <EditForm schedule={schedule} amountField="amountAud" amount={amount.value}>
      <Card>
        <AmountInput amount={amount} label={t('schedules.spendEachTime')} />
      </Card>
    </EditForm>
  );
}

export function ScheduleEditScreen({ route }) {
  const { t } = useTranslation();
  const { schedule } = route.params;
  const { recipient } = schedule;
  const query = useListCorridorsQuery(undefined, { skip: !recipient });
  if (!recipient) return <BuyEditForm schedule={schedule} />;

  return (
    <QueryScreen title={t('schedules.edit.title')} query={query} skeleton={<CalculatorSkeleton />}>
      {(corridors) => (
        <TransferEditForm
          schedule={schedule}
          corridor={corridors.find(({ countryCode }) => countryCode === recipient.countryCode)}
        />
      )}
    </QueryScreen>
  );
}
