import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { AmountInput } from '../../components/forms/AmountInput';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { FooterHint } from '../../components/forms/FooterHint';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { useAmountField } from '../../hooks/useAmountField';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { buildFundingRequest } from '../../services/fundingsApi';
import { useGetHomeQuery } from '../../services/homeApi';
import { useOpenCheckout } from '../../hooks/useOpenCheckout';

const PRESET_AMOUNTS_AUD = ['50', '100', '200', '500'];

function isWithinLimits(amountAud, { minimumAud, maximumAud }) {
  return (
    amountAud !== null && new Big(amountAud).gte(minimumAud) && new Big(amountAud).lte(maximumAud)
  );
}

function getNewBalance({ balanceAud, amountAud, debt }) {
  const netAud = new Big(balanceAud).plus(amountAud).minus(debt?.owedAud ?? 0);
  return netAud.gt(0) ? netAud : '0';
}

export function FundingForm({ header, limits, balanceAud, initialAmountAud, returnTo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmountInput } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const openCheckout = useOpenCheckout();
  const debt = useGetHomeQuery().currentData?.debt;
  const { submit, isSubmitting, errorMessage, disabledReason } = useMoneyAction({
    isFrozenAllowed: Boolean(debt),
  });
  const { control } = useForm({
    defaultValues: { amountAud: formatAmountInput(initialAmountAud) },
  });
  const amount = useAmountField({ control, name: 'amountAud', currency: 'AUD' });

  const isAmountValid = isWithinLimits(amount.value, limits);
  const blockingReason =
    disabledReason ?? (isAmountValid ? null : t('errors.funding_amount_out_of_range', limits));

  function showCheckout(funding) {
    navigation.replace('FundingResult', { fundingId: funding.id, returnTo });
    // A result recovered by its idempotency key has no checkoutUrl; the next screen fetches it.
    if (funding.checkoutUrl) openCheckout(funding.checkoutUrl);
  }

  const startPayment = () => submit(buildFundingRequest(amount.value), { navigate: showCheckout });

  const footer = (
    <>
      <Notice tone="negative" message={errorMessage} />
      <FooterHint message={blockingReason} />
      <Button
        icon="card-outline"
        label={t('funding.form.pay')}
        isDisabled={blockingReason !== null}
        isLoading={isSubmitting}
        onPress={startPayment}
      />
    </>
  );

  return (
    <Screen title={t('funding.form.title')} footer={footer}>
      {header}
      <Card>
        <AmountInput
          autoFocus
          amount={amount}
          label={t('funding.form.amount')}
          hint={t('funding.form.balance', { balance: formatBalance(balanceAud, 'AUD') })}
        />
      </Card>
      <ChipGroup
        options={PRESET_AMOUNTS_AUD.map((presetAud) => ({
          value: presetAud,
          label: t('funding.form.preset', { presetAud }),
        }))}
        onSelect={amount.field.onChange}
      />
      <Notice message={debt && t('funding.form.debt', debt)} />
      <Card padding="detailRows">
        <DetailRow label={t('funding.method')} value={t('funding.card')} />
        <DetailRow label={t('funding.fee')} value={t('funding.noFee')} />
        <DetailRow
          label={t('funding.form.newBalance')}
          value={formatBalance(
            getNewBalance({ balanceAud, amountAud: isAmountValid ? amount.value : 0, debt }),
            'AUD',
          )}
        />
      </Card>
      <Notice tone="positive" icon="lock-closed-outline" message={t('funding.form.security')} />
    </Screen>
  );
}
