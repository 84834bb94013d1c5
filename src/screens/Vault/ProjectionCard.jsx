import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/text/AmountText';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Text } from '../../components/text/Text';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice, usePricePolling } from '../../hooks/usePrices';

const PROJECTION_DAYS = 30;
const DAYS_PER_YEAR = 365;

function projectMonthlyInterest(balance, aprPct) {
  return balance.times(aprPct).times(PROJECTION_DAYS).div(100).div(DAYS_PER_YEAR);
}

/** Shows what the Big vault `balance` would earn at `aprPct`. */
export function ProjectionCard({ asset, balance, aprPct, nextPaymentDate }) {
  const { t } = useTranslation();
  const { formatAmount, formatDayAndMonth, formatPercent } = useFormatters();
  const formatBalance = useBalanceFormatter();
  usePricePolling();
  const price = usePrice(asset);
  const interest = projectMonthlyInterest(balance, aprPct);

  return (
    <Card padding="detailRows">
      <View accessible className="py-2">
        <Text variant="caption" color="textSecondary">
          {t('vault.form.projection')}
        </Text>
        <AmountText
          size={22}
          color={interest.gt(0) ? 'positive' : 'textSecondary'}
          text={formatAmount(interest, asset, { isSigned: true })}
        />
        {price && interest.gt(0) ? (
          <Text variant="caption" color="textSecondary">
            {t('vault.form.projectionValue', { valueAud: interest.times(price.aud).toFixed() })}
          </Text>
        ) : null}
      </View>
      <Divider className="my-1.5" />
      <DetailRow
        label={t('vault.form.rate')}
        value={t('vault.apr', { rate: formatPercent(aprPct) })}
      />
      <DetailRow label={t('vault.form.balanceAfter')} value={formatBalance(balance, asset)} />
      <DetailRow label={t('vault.nextPayment')} value={formatDayAndMonth(nextPaymentDate)} />
    </Card>
  );
}
