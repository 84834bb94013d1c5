import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DarkCard } from '../../components/layout/DarkCard';
import { Divider } from '../../components/layout/Divider';
import { AmountText } from '../../components/text/AmountText';
import { Statistic } from '../../components/text/Statistic';
import { Text } from '../../components/text/Text';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { getGainLabelKey, TOTAL_KEYS } from './buildTaxDocument';

/** @param {{ report: import('../../services/taxApi').TaxReport, isCurrent: boolean }} props */
export function TaxSummaryCard({ report, isCurrent }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatBalance = useBalanceFormatter();

  return (
    <DarkCard className="gap-0.5">
      <Text variant="caption" color="textSecondary">
        {t(getGainLabelKey(report))}
      </Text>
      <AmountText isFractionMuted text={formatBalance(report.gainAud, 'AUD')} />
      <Text variant="caption" color="textSecondary">
        {t(isCurrent ? 'activity.statements.periodToDate' : 'activity.statements.period', {
          startDate: formatDate(report.startDate),
          endDate: formatDate(report.endDate),
        })}
      </Text>
      <Divider className="mb-1.5 mt-3" />
      <View className="flex-row flex-wrap">
        {TOTAL_KEYS.map((key) => (
          <Statistic
            key={key}
            label={t(`tax.totals.${key}`)}
            value={formatBalance(report[key], 'AUD')}
            className="min-w-[50%] max-w-full pr-2 pt-2"
          />
        ))}
      </View>
    </DarkCard>
  );
}
