import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Sparkline } from '../../components/charts/Sparkline';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { ListRow, useRowSpacingClasses } from '../../components/rows/ListRow';
import { Text } from '../../components/text/Text';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePrice } from '../../hooks/usePrices';
import { getChangeColor } from '../../utils/priceChange';
import { useHolding } from './useHolding';

// Below this width, in points at normal font scale, the sparkline takes the held amount's room.
const THREE_COLUMN_MINIMUM_WIDTH = 380;

/** The amount that the user holds, or else the code. It re-renders without its row. */
function HeldAmount({ asset }) {
  const formatBalance = useBalanceFormatter();
  const { holding } = useHolding(asset);
  return (
    <Text variant="caption" color="textSecondary">
      {holding ? formatBalance(holding.amount, asset, { isAbbreviated: true }) : asset}
    </Text>
  );
}

export function AssetRow({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { formatMarketPrice, formatPercent } = useFormatters();
  const price = usePrice(asset);
  const isLargeText = useIsLargeText();
  const spacingClasses = useRowSpacingClasses();

  const name = getAssetName(asset);
  const icon = <AssetIcon asset={asset} />;
  if (!price) return <ListRow leading={icon} title={name} subtitle={t('markets.noPrice.title')} />;

  const priceText = formatMarketPrice(price.aud);
  const changeText = price.isPaused
    ? t('markets.paused')
    : formatPercent(price.change24hPct, { isSigned: true });
  const color = price.isPaused ? 'warning' : getChangeColor(price.change24hPct);
  const buttonProps = {
    'aria-label': t('markets.rowLabel', { name, price: priceText, change: changeText }),
    onPress: () => navigation.navigate('AssetDetail', { asset }),
  };
  if (isLargeText) {
    return (
      <ListRow
        leading={icon}
        title={name}
        value={priceText}
        subtitle={changeText}
        subtitleColor={color}
        {...buttonProps}
      />
    );
  }

  const nameCell = <Text variant="row">{name}</Text>;
  const priceCell = (
    <Text variant="row" isNumeric>
      {priceText}
    </Text>
  );
  const changeCell = (
    <Text variant="caption" weight="medium" isNumeric color={color} className="min-w-16 text-right">
      {changeText}
    </Text>
  );

  return (
    <Pressable
      role="button"
      {...buttonProps}
      className={clsx('min-h-16 flex-row items-center py-2.5 active:opacity-60', spacingClasses)}
    >
      {icon}
      {width / fontScale >= THREE_COLUMN_MINIMUM_WIDTH ? (
        <View className="flex-1 flex-row items-center gap-1.5">
          <View className="flex-1 gap-0.5">
            {nameCell}
            <HeldAmount asset={asset} />
          </View>
          <Sparkline prices={price.sparkline} color={color} height={28} />
          <View className="min-w-[102px] items-end gap-0.5">
            {priceCell}
            {changeCell}
          </View>
        </View>
      ) : (
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            {nameCell}
            {priceCell}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="caption" color="textSecondary" className="min-w-10">
              {asset}
            </Text>
            <Sparkline prices={price.sparkline} color={color} height={18} />
            {changeCell}
          </View>
        </View>
      )}
    </Pressable>
  );
}
