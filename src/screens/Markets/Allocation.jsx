import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/rows/ListRow';
import { getAssetColor, getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { getChangeColor } from '../../utils/priceChange';

function HoldingRow({ holding: { asset, valueAud, allocationPct, gainAud } }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatBalance = useBalanceFormatter();
  return (
    <ListRow
      leading={<AssetIcon asset={asset} />}
      title={getAssetName(asset)}
      subtitle={t('markets.portfolio.share', {
        share: formatPercent(allocationPct, { decimals: 0 }),
      })}
      value={formatBalance(valueAud, 'AUD')}
      valueCaption={gainAud && formatBalance(gainAud, 'AUD', { isSigned: true })}
      valueCaptionColor={getChangeColor(gainAud ?? 0)}
      onPress={() => navigation.navigate('AssetDetail', { asset })}
    />
  );
}

/** Each holding's share of the portfolio, largest first. Renders nothing without holdings. */
export function Allocation({ holdings }) {
  const { t } = useTranslation();
  if (holdings.length === 0) return null;
  const sortedHoldings = [...holdings].sort((first, second) => second.valueAud - first.valueAud);

  return (
    <>
      <SectionHeader title={t('markets.portfolio.allocation')} />
      <Card padding="listRows">
        <View className="flex-row gap-[3px] px-4 pb-2 pt-4">
          {sortedHoldings.map(({ asset, allocationPct }) => (
            <View
              key={asset}
              className="h-2 min-w-2 rounded-full"
              style={{ flexGrow: Number(allocationPct), backgroundColor: getAssetColor(asset) }}
            />
          ))}
        </View>
        {sortedHoldings.map((holding) => (
          <HoldingRow key={holding.asset} holding={holding} />
        ))}
      </Card>
    </>
  );
}
