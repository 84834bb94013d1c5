import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AmountText } from '../../components/text/AmountText';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Statistic } from '../../components/text/Statistic';
import { Text } from '../../components/text/Text';
import { selectIsOnline } from '../../features/networkSlice';
import { useBalanceMask } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { InterestBars } from './InterestBars';

/** @param {{ vault: import('../../services/vaultApi').Vault }} props */
export function VaultSummaryCard({ vault }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAud, formatDayAndMonth } = useFormatters();
  const maskBalance = useBalanceMask();
  const isLargeText = useIsLargeText();
  const isOnline = useSelector(selectIsOnline);
  const accruedText = maskBalance(formatAud(vault.accruedThisMonthAud));
  const hasAccruedInterest = vault.items.some(
    ({ accruedThisMonth }) => Number(accruedThisMonth) > 0,
  );

  const getButtonProps = (direction) => ({
    isCompact: true,
    isDisabled: !isOnline,
    label: t(`vault.${direction}.action`),
    onPress: () => navigation.navigate('VaultMove', { direction }),
  });

  return (
    <View className="rounded-card bg-primary p-5">
      <Text variant="caption" color="onPrimary">
        {t('vault.summary.title')}
      </Text>
      <AmountText color="onPrimary" text={maskBalance(formatAud(vault.totalValueAud))} />
      <View
        className={clsx('mb-4 mt-2.5 gap-3', !isLargeText && 'flex-row items-end justify-between')}
      >
        <Statistic
          label={t('vault.summary.accrued')}
          value={
            hasAccruedInterest
              ? t('vault.summary.payment', {
                  amount: accruedText,
                  date: formatDayAndMonth(vault.nextPaymentDate),
                })
              : accruedText
          }
          labelColor="onPrimary"
          valueColor="onPrimary"
          className="shrink"
        />
        <InterestBars vault={vault} />
      </View>
      <ButtonRow>
        <Button variant="onPrimary" {...getButtonProps('deposit')} />
        <Button variant="onPrimaryMuted" {...getButtonProps('withdrawal')} />
      </ButtonRow>
    </View>
  );
}
