import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/rows/ListRow';
import { Statistic } from '../../components/text/Statistic';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter, useBalanceMask } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getChangeColor } from '../../utils/priceChange';
import { useHolding } from './useHolding';

function PositionStatistics({ holding }) {
  const { t } = useTranslation();
  const { formatNumber, formatMarketPrice } = useFormatters();
  const maskBalance = useBalanceMask();
  const formatBalance = useBalanceFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { walletAmount, vaultAmount, orderAmount, averageBuyPriceAud, costAud, realisedGainAud } =
    holding;
  const formatUnits = (amount) => maskBalance(formatNumber(amount));

  const statistics = [
    ['markets.accounts.wallet', formatUnits(walletAmount)],
    ['markets.accounts.vault', formatUnits(vaultAmount)],
    ['markets.accounts.orders', Number(orderAmount) > 0 && formatUnits(orderAmount)],
    [
      'markets.position.averageBuyPrice',
      averageBuyPriceAud && formatMarketPrice(averageBuyPriceAud),
    ],
    ['markets.position.cost', costAud && formatBalance(costAud, 'AUD')],
    [
      'markets.returns.realisedGainAud',
      Number(realisedGainAud) !== 0 && formatBalance(realisedGainAud, 'AUD', { isSigned: true }),
    ],
  ].filter(([, value]) => value);

  return (
    <View className={isNarrowScreen ? 'px-3 pb-2' : 'px-4 pb-2'}>
      <Divider className="mb-1.5" />
      <View className="flex-row flex-wrap">
        {statistics.map(([labelKey, value]) => (
          <Statistic
            key={labelKey}
            label={t(labelKey)}
            value={value}
            className="min-w-[50%] max-w-full py-1.5 pr-2"
          />
        ))}
      </View>
    </View>
  );
}

function getMissingHoldingKey({ isLoaded, isError }) {
  if (isLoaded) return 'markets.position.empty';
  return isError ? 'markets.position.unavailable' : 'common.loading';
}

export function PositionCard({ asset }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const { holding, ...status } = useHolding(asset);
  const { amount, valueAud, gainAud, gainPct } = holding ?? {};

  return (
    <Card padding="listRows">
      <ListRow
        leading={<AssetIcon asset={asset} />}
        title={t('markets.position.title', { asset, assetName: getAssetName(asset) })}
        subtitle={holding ? formatBalance(amount, asset) : t(getMissingHoldingKey(status))}
        isSubtitleAmount={Boolean(holding)}
        value={valueAud && formatBalance(valueAud, 'AUD')}
        valueCaption={
          gainAud &&
          `${formatBalance(gainAud, 'AUD', { isSigned: true })} (${formatPercent(gainPct)})`
        }
        valueCaptionColor={getChangeColor(gainAud ?? 0)}
      />
      {holding ? <PositionStatistics holding={holding} /> : null}
    </Card>
  );
}
