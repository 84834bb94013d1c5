import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/text/AmountText';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Divider } from '../../components/layout/Divider';
import { FieldsSkeleton } from '../../components/feedback/FieldsSkeleton';
import { FooterHint } from '../../components/forms/FooterHint';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailRowsSkeleton } from '../../components/feedback/Skeleton';
import { Text } from '../../components/text/Text';
import { TextField } from '../../components/forms/TextField';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { createClosingWithdrawalRequest } from '../../services/closureApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';

function WithdrawalSkeleton() {
  return (
    <>
      <DetailRowsSkeleton />
      <FieldsSkeleton fieldCount={2} />
    </>
  );
}

function WithdrawalSummary({ amountAud }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { legalName } = useCurrentUser();

  return (
    <Card padding="detailRows">
      <View className="gap-0.5 pb-3 pt-2">
        <Text variant="caption" color="textSecondary">
          {t('account.withdrawal.amount')}
        </Text>
        <AmountText isFractionMuted text={formatAud(amountAud)} />
      </View>
      <Divider className="mb-2" />
      <DetailRow
        label={t('account.withdrawal.fee')}
        value={t('account.withdrawal.free')}
        valueColor="positive"
      />
      <DetailRow
        label={t('account.withdrawal.holder')}
        value={legalName ?? t('account.withdrawal.ownName')}
      />
    </Card>
  );
}

export function ClosingWithdrawalScreen({ navigation }) {
  const { t } = useTranslation();
  const balancesQuery = useGetAvailableBalancesQuery();
  const form = useForm({ defaultValues: { bsb: '', accountNumber: '' } });
  const { showApiError, formErrorMessage } = useFormErrors(form);
  const { submit, isSubmitting, disabledReason } = useMoneyAction();

  const submitForm = form.handleSubmit((bankAccount) =>
    submit(
      createClosingWithdrawalRequest({ ...bankAccount, amountAud: balancesQuery.currentData.AUD }),
      {
        promptMessage: t('account.withdrawal.submit'),
        navigate: (transfer) =>
          navigation.replace('ClosureStepResult', { action: 'withdraw', transfer }),
        onError: showApiError,
      },
    ),
  );

  const footer = (
    <>
      <Notice tone="negative" message={formErrorMessage} />
      <FooterHint message={disabledReason} />
      <Button
        icon="finger-print"
        label={t('account.withdrawal.submit')}
        isDisabled={Boolean(disabledReason)}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      title={t('account.withdrawal.title')}
      footer={balancesQuery.currentData ? footer : null}
    >
      <QueryState query={balancesQuery} skeleton={<WithdrawalSkeleton />}>
        {(balances) => (
          <>
            <WithdrawalSummary amountAud={balances.AUD} />
            <TextField
              control={form.control}
              name="bsb"
              label={t('account.withdrawal.bsb')}
              placeholder="000-000"
              rules={{ required: t('account.withdrawal.bsbRequired') }}
              inputMode="numeric"
              autoComplete="off"
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus('accountNumber')}
            />
            <TextField
              control={form.control}
              name="accountNumber"
              label={t('account.withdrawal.accountNumber')}
              rules={{ required: t('account.withdrawal.accountNumberRequired') }}
              inputMode="numeric"
              autoComplete="off"
              returnKeyType="done"
            />
            <Notice
              tone="positive"
              icon="shield-checkmark-outline"
              message={t('account.withdrawal.notice')}
            />
          </>
        )}
      </QueryState>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
