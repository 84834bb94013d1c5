import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../components/AmountInput';
import { AssetIcon } from '../../components/AssetIcon';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FooterHint } from '../../components/FooterHint';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { ASSET_CODES, ASSETS } from '../../constants/currencies';
import { useAmountField } from '../../hooks/useAmountField';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useMoneyDisabledReason } from '../../hooks/useMoneyAction';
import { useCreateOtcRequestMutation } from '../../services/otcApi';
import { CustodyNotice } from '../Trade/CustodyNotice';
import { ReferencePriceRow } from './ReferencePriceRow';

const SIDES = ['buy', 'sell'];

const ASSET_OPTIONS = ASSET_CODES.map((asset) => ({
  value: asset,
  label: ASSETS[asset].name,
  leading: <AssetIcon asset={asset} size={28} />,
}));

/** Replaces missing or invalid route `params`. */
function useDefaultValues({ base, side, amount } = {}) {
  const { formatAmountInput } = useFormatters();
  return {
    base: ASSET_CODES.includes(base) ? base : ASSET_CODES[0],
    side: SIDES.includes(side) ? side : 'buy',
    amount: typeof amount === 'string' ? formatAmountInput(amount) : '',
  };
}

export function OtcForm({ config, balances, params }) {
  const { thresholdAud } = config.otc;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { role } = useCurrentUser();
  const moneyDisabledReason = useMoneyDisabledReason();
  const [createRequest] = useCreateOtcRequestMutation();

  const form = useForm({ defaultValues: useDefaultValues(params) });
  const { control, formState } = form;
  const { showApiError, formErrorMessage } = useFormErrors(form);
  const { base, side } = useWatch({ control });
  const amount = useAmountField({ control, name: 'amount', currency: 'AUD' });

  function getDisabledReason() {
    if (moneyDisabledReason) return moneyDisabledReason;
    if (role === 'operator') return t('errors.customers_only');
    const isTooSmall = new Big(amount.value ?? 0).lt(thresholdAud);
    return isTooSmall ? t('otc.form.amountRequired', { thresholdAud }) : null;
  }

  const submitRequest = form.handleSubmit(async () => {
    const { data, error } = await createRequest({ base, side, amount: amount.value });
    if (error) showApiError(error);
    else navigation.replace('OtcDetail', { otcRequestId: data.id });
  });

  const disabledReason = getDisabledReason();
  const paymentCurrency = side === 'buy' ? 'AUD' : base;
  const footer = (
    <>
      <Notice tone="negative" message={formErrorMessage} />
      <FooterHint message={disabledReason} />
      <Button
        label={t('otc.form.submit')}
        isDisabled={disabledReason !== null}
        isLoading={formState.isSubmitting}
        onPress={submitRequest}
      />
    </>
  );

  return (
    <Screen title={t('otc.form.title')} footer={footer}>
      <SegmentedControl
        label={t('otc.form.side')}
        options={SIDES.map((value) => ({ value, label: t(`otc.form.${value}`) }))}
        value={side}
        onChange={(value) => form.setValue('side', value)}
      />
      <SelectField
        control={control}
        name="base"
        label={t('otc.form.asset')}
        options={ASSET_OPTIONS}
      />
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
          value={formatAmount(balances[paymentCurrency], paymentCurrency)}
        />
      </Card>
      <Text variant="caption" color="textSecondary" className="px-1">
        {t('otc.form.terms')}
      </Text>
      {side === 'buy' ? <CustodyNotice /> : null}
      <DiscardGuard isDirty={Boolean(formState.dirtyFields.amount)} />
    </Screen>
  );
}
