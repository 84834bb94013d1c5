import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BalancePresets } from '../../components/buttons/BalancePresets';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { AmountInput } from '../../components/forms/AmountInput';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FooterHint } from '../../components/forms/FooterHint';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { DetailRow } from '../../components/rows/DetailRow';
import { AmountText } from '../../components/text/AmountText';
import { Text } from '../../components/text/Text';
import { useAmountField } from '../../hooks/useAmountField';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { AUD_DECIMALS } from '../../constants/currencies';
import { buildWithdrawalRequest } from '../../services/withdrawalsApi';
import { BankAccountFields, RememberedAccountCard } from './BankAccountFields';

function AmountCard({ amount, balanceAud }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const formatBalance = useBalanceFormatter();

  return (
    <>
      <Card>
        <AmountInput
          amount={amount}
          label={t('withdrawals.amount')}
          hint={t('withdrawals.balance', { balance: formatBalance(balanceAud, 'AUD') })}
        />
      </Card>
      <BalancePresets
        balance={balanceAud}
        decimals={AUD_DECIMALS}
        onSelect={(value) => amount.field.onChange(formatAmountInput(value))}
      />
    </>
  );
}

function WholeBalanceCard({ balanceAud }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();

  return (
    <Card className="gap-0.5">
      <Text variant="caption" color="textSecondary">
        {t('withdrawals.amount')}
      </Text>
      <AmountText isFractionMuted text={formatAud(balanceAud)} />
    </Card>
  );
}

function WithdrawalTerms({ isReviewExpected }) {
  const { t } = useTranslation();
  const { legalName } = useCurrentUser();

  return (
    <>
      <Card padding="detailRows">
        <DetailRow label={t('withdrawals.holder')} value={legalName ?? t('withdrawals.ownName')} />
        <DetailRow label={t('funding.fee')} value={t('funding.noFee')} />
      </Card>
      {isReviewExpected ? <Notice icon="person-outline" message={t('withdrawals.notice')} /> : null}
    </>
  );
}

function findAmountProblem({ amountAud, balanceAud }, t) {
  if (new Big(balanceAud).eq(0)) return t('errors.no_aud_balance');
  if (amountAud === null || new Big(amountAud).eq(0)) return t('withdrawals.amountRequired');
  return new Big(amountAud).gt(balanceAud) ? t('common.insufficientBalance') : null;
}

export function WithdrawalForm({ title, balanceAud, rememberedAccount, isClosing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAud } = useFormatters();
  const form = useForm({ defaultValues: { amount: '', bsb: '', accountNumber: '' } });
  const amount = useAmountField({ control: form.control, name: 'amount', currency: 'AUD' });
  const { showApiError, formErrorMessage } = useFormErrors(form);
  const { submit, isSubmitting, disabledReason } = useMoneyAction();
  const [isChangingAccount, setIsChangingAccount] = useState(false);

  const { dirtyFields } = form.formState;
  const isTypingAccount = isChangingAccount || dirtyFields.bsb || dirtyFields.accountNumber;
  const selectedAccount = isTypingAccount ? null : rememberedAccount;
  const amountAud = isClosing ? balanceAud : amount.value;
  const blockingReason = disabledReason ?? findAmountProblem({ amountAud, balanceAud }, t);

  const submitForm = form.handleSubmit((values) => {
    const { bsb, accountNumber } = selectedAccount ?? values;
    return submit(buildWithdrawalRequest({ bsb, accountNumber, amountAud }, { isClosing }), {
      promptMessage: t('withdrawals.prompt', { amount: formatAud(amountAud) }),
      navigate: (transfer) => navigation.replace('WithdrawalResult', { transfer, isClosing }),
      onError: showApiError,
    });
  });

  const footer = (
    <>
      <Notice tone="negative" message={formErrorMessage} />
      <FooterHint message={isSubmitting ? null : blockingReason} />
      <Button
        icon="finger-print"
        label={t('withdrawals.submit')}
        isDisabled={blockingReason !== null}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {isClosing ? (
        <WholeBalanceCard balanceAud={balanceAud} />
      ) : (
        <AmountCard amount={amount} balanceAud={balanceAud} />
      )}
      {selectedAccount ? (
        <RememberedAccountCard
          account={selectedAccount}
          onChange={() => setIsChangingAccount(true)}
        />
      ) : (
        <BankAccountFields form={form} />
      )}
      <WithdrawalTerms isReviewExpected={isClosing || !selectedAccount?.isReviewed} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
