import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BalancePresets } from '../../components/buttons/BalancePresets';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { AmountInput } from '../../components/forms/AmountInput';
import { CurrencyPill } from '../../components/forms/CurrencyPill';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FooterHint } from '../../components/forms/FooterHint';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { DetailRow } from '../../components/rows/DetailRow';
import { Footnote } from '../../components/text/Footnote';
import { CustodyTerms } from '../../components/trading/CustodyTerms';
import { PairPicker } from '../../components/trading/PairPicker';
import { AUD_DECIMALS } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useCustomerDisabledReason } from '../../hooks/useCustomerDisabledReason';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { buildOtcCreationRequest } from '../../services/otcApi';
import { getOtherLeg, getPaidCurrency, getPaidLeg } from '../../utils/tradeOrder';
import { ReferencePriceRow } from './ReferencePriceRow';
import { SideSelector } from './SideSelector';
import { useOtcForm } from './useOtcForm';

function OtcFormFooter({ form: { order, valueAud }, thresholdAud }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submit, isSubmitting, errorMessage } = useMoneyAction();
  const disabledReason =
    useCustomerDisabledReason() ??
    (valueAud?.lt(thresholdAud) ? t('otc.form.amountRequired', { thresholdAud }) : null);

  const submitRequest = () =>
    submit(buildOtcCreationRequest(order), {
      navigate: ({ id }) => navigation.replace('OtcDetail', { otcRequestId: id }),
    });

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      <FooterHint message={disabledReason} />
      <Button
        label={t('otc.form.submit')}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={submitRequest}
      />
    </>
  );
}

export function OtcForm({ config, balances, params }) {
  const { thresholdAud } = config.otc;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const form = useOtcForm(params);
  const { selection, amount, otherAmount, changeSelection } = form;
  const paidCurrency = getPaidCurrency(selection);
  const otherCurrency = selection[getOtherLeg(selection.inputLeg)];

  return (
    <Screen
      title={t('otc.form.title')}
      footer={<OtcFormFooter form={form} thresholdAud={thresholdAud} />}
    >
      <SideSelector side={selection.side} onChange={(side) => changeSelection({ side })} />
      <CustodyTerms side={selection.side}>
        <PairPicker selection={selection} balances={balances} onChange={changeSelection} />
        <Card>
          <AmountInput
            amount={amount}
            label={t('otc.form.amount')}
            hint={
              otherAmount
                ? t('otc.form.estimate', { amount: formatAmount(otherAmount, otherCurrency) })
                : t('otc.form.minimum', { thresholdAud })
            }
            trailing={
              <CurrencyPill
                currency={amount.currency}
                icon="swap-vertical"
                label={t('trade.enterAmountIn', { currency: otherCurrency })}
                onPress={() => form.switchInputLeg(otherAmount)}
              />
            }
          />
        </Card>
        <BalancePresets
          balance={balances[paidCurrency]}
          decimals={paidCurrency === 'AUD' ? AUD_DECIMALS : undefined}
          onSelect={(value) => form.setAmount(getPaidLeg(selection.side), value)}
        />
        <Card padding="detailRows">
          <ReferencePriceRow pair={selection} />
          <DetailRow
            label={t('otc.form.available')}
            value={formatBalance(balances[paidCurrency], paidCurrency)}
          />
        </Card>
        <Footnote>{t('otc.form.terms')}</Footnote>
      </CustodyTerms>
      <DiscardGuard isDirty={form.isDirty} />
    </Screen>
  );
}
