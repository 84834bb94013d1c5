import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/text/AmountText';
import { DarkCard } from '../../components/layout/DarkCard';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Text } from '../../components/text/Text';
import { ASSETS } from '../../constants/currencies';
import { useBalanceMask } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useHoldingsState } from '../../services/holdingsApi';
import { ChangeLine } from './ChangeLine';

function Allocation({ holdings }) {
  const { formatPercent } = useFormatters();
  return (
    <View className="mt-3 gap-2.5">
      <View className="flex-row gap-[3px]">
        {holdings.map(({ asset, allocationPct }) => (
          <View
            key={asset}
            className="h-2 min-w-2 rounded-full"
            style={{ flexGrow: Number(allocationPct), backgroundColor: ASSETS[asset].color }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {holdings.map(({ asset, allocationPct }) => (
          <View key={asset} className="flex-row items-center gap-1.5">
            <View
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: ASSETS[asset].color }}
            />
            <Text variant="caption" color="textSecondary">
              {`${asset} ${formatPercent(allocationPct, { decimals: 0 })}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function HoldingsSummary() {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const maskBalance = useBalanceMask();
  const { currentData: holdingList, error } = useHoldingsState();

  if (!holdingList && error) {
    return (
      <Text>
        {t(error.code === 'offline' ? 'markets.holdings.offline' : 'markets.holdings.failed')}
      </Text>
    );
  }
  if (!holdingList) {
    return (
      <View className="gap-4 py-2">
        <Skeleton className="h-8 w-44 rounded-full" />
        <Skeleton className="h-3.5 w-36 rounded-full" />
        <Skeleton className="h-2 rounded-full" />
      </View>
    );
  }

  const { items, totalValueAud, change24hAud, change24hPct } = holdingList;
  return (
    <>
      <AmountText isFractionMuted isNumeric text={maskBalance(formatAud(totalValueAud))} />
      {items.length > 0 ? (
        <>
          <ChangeLine
            amountText={maskBalance(formatAud(change24hAud, { isSigned: true }))}
            changePct={change24hPct}
            period={t('markets.periods.1D')}
          />
          <Allocation holdings={items} />
        </>
      ) : (
        <Text color="textSecondary">{t('markets.holdings.empty')}</Text>
      )}
    </>
  );
}

export function HoldingsCard() {
  const { t } = useTranslation();
  return (
    <DarkCard className="gap-0.5">
      <Text variant="caption" color="textSecondary">
        {t('markets.holdings.title')}
      </Text>
      <HoldingsSummary />
    </DarkCard>
  );
}
