import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../components/forms/AmountInput';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FooterHint } from '../../components/forms/FooterHint';
import { Footnote } from '../../components/text/Footnote';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { SelectField } from '../../components/forms/SelectField';
import { ASSET_CODES, ASSETS } from '../../constants/currencies';
import { useAmountField } from '../../hooks/useAmountField';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useCustomerDisabledReason } from '../../hooks/useCustomerDisabledReason';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormErrors } from '../../hooks/useFormErrors';
import { buildOtcCreation } from '../../services/otcApi';
import { CustodyNotice } from '../../components/trading/CustodyNotice';
import { createSelection } from '../../utils/tradeOrder';
import { SideSelector } from '../../components/trading/SideSelector';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { ReferencePriceRow } from './ReferencePriceRow';

const ASSET_OPTIONS = ASSET_CODES.map((asset) => ({
  value: asset,
  label: ASSETS[asset].name,
  leading: <AssetIcon asset={asset} size={28} />,
}));

/** Replaces missing or invalid route `params`. */
function useDefaultValues({ amount, ...selection } = {}) {
  const { formatAmountInput } = useFormatters();
  const { base, side } = createSelection(selection);
  return { base, side, amount: typeof amount === 'string' ? formatAmountInput(amount) : '' };
}

export function OtcForm({ config, balances, params }) {
  const { thresholdAud } = config.otc;
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const navigation = useNavigation();
  const customerDisabledReason = useCustomerDisabledReason();
  const { submit, isSubmitting } = useMoneyAction();

  const form = useForm({ defaultValues: useDefaultValues(params) });
  const { control, formState } = form;
  const { showApiError, formErrorMessage } = useFormErrors(form);
  const { base, side } = useWatch({ control });
  const amount = useAmountField({ control, name: 'amount', currency: 'AUD' });

  const submitForm = form.handleSubmit(() =>
    submit(buildOtcCreation({ base, side, amount: amount.value }), {
      navigate: ({ id }) => navigation.replace('OtcDetail', { otcRequestId: id }),
      onError: showApiError,
    }),
  );

  const isBelowThreshold = new Big(amount.value ?? 0).lt(thresholdAud);
  const disabledReason =
    customerDisabledReason ??
    (isBelowThreshold ? t('otc.form.amountRequired', { thresholdAud }) : null);
  const paymentCurrency = side === 'buy' ? 'AUD' : base;
  const footer = (
    <>
      <Notice tone="negative" message={formErrorMessage} />
      <FooterHint message={disabledReason} />
      <Button
        label={t('otc.form.submit')}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t('otc.form.title')} footer={footer}>
      <SideSelector side={side} onChange={(value) => form.setValue('side', value)} />
      <SelectField control={control} name="base" label={t('trade.asset')} options={ASSET_OPTIONS} />
      <Card>
        <AmountInput
          amount={amount}
          label={t('otc.form.amount')}
          hint={t('otc.form.minimum', { thresholdAud })}
          errorMessage={formState.errors.amount?.message}
        />
      </Card>
      <Card padding="detailRows">
        <ReferencePriceRow asset={base} />
        <DetailRow
          label={t('otc.form.available')}
          value={formatBalance(balances[paymentCurrency], paymentCurrency)}
        />
      </Card>
      {side === 'buy' ? <CustodyNotice /> : null}
      <Footnote>{t('otc.form.terms')}</Footnote>
      <DiscardGuard isDirty={Boolean(formState.dirtyFields.amount)} />
    </Screen>
  );
}
