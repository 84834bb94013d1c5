import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountInput } from '../../components/forms/AmountInput';
import { Card } from '../../components/layout/Card';
import { CurrencyPill } from '../../components/forms/CurrencyPill';
import { DetailRow } from '../../components/rows/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { getLegAmount, getOtherLeg, getPaidLeg } from '../../utils/tradeOrder';

export function AmountCard({ form: { selection, amount, switchInputLeg }, tradeQuote, balances }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatBalance = useBalanceFormatter();

  const paidLeg = getPaidLeg(selection.side);
  const paidCurrency = selection[paidLeg];
  const otherLeg = getOtherLeg(selection.inputLeg);
  const otherAmount = getLegAmount(tradeQuote, otherLeg);
  const getLegLabel = (leg) =>
    t(leg === paidLeg ? `trade.youPay.${selection.side}` : 'trade.youGet');

  return (
    <Card padding="detailRows">
      <View className="pb-3.5 pt-1.5">
        <AmountInput
          amount={amount}
          label={getLegLabel(selection.inputLeg)}
          hint={t('trade.available', {
            amount: formatBalance(balances[paidCurrency], paidCurrency),
          })}
          trailing={
            <CurrencyPill
              currency={amount.currency}
              icon="swap-vertical"
              label={t('trade.enterAmountIn', { currency: selection[otherLeg] })}
              onPress={() => switchInputLeg(otherAmount)}
            />
          }
        />
      </View>
      <Divider className="mb-2" />
      <DetailRow
        label={getLegLabel(otherLeg)}
        value={
          otherAmount ? formatAmount(otherAmount, selection[otherLeg]) : `– ${selection[otherLeg]}`
        }
        valueColor={otherAmount ? 'text' : 'textSecondary'}
      />
    </Card>
  );
}
