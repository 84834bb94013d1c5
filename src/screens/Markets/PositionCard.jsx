import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/rows/ListRow';
import { ASSETS } from '../../constants/currencies';
import { useBalanceMask } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePrice } from '../../hooks/usePrices';
import { useHoldingsState } from '../../services/holdingsApi';
import { convertBpsToPercent } from '../../utils/basisPoints';
import { getChangeColor } from '../../utils/priceChange';

function getMissingHoldingKey({ currentData, error }) {
  if (currentData) return 'markets.position.empty';
  return error ? 'markets.position.unavailable' : 'common.loading';
}

export function PositionCard({ asset }) {
  const { t } = useTranslation();
  const { formatAmount, formatAud, formatPercent, formatMarketPrice } = useFormatters();
  const maskBalance = useBalanceMask();
  const isNarrowScreen = useIsNarrowScreen();
  const { spreadBps } = usePrice(asset);
  const holdingsState = useHoldingsState();
  const holding = holdingsState.currentData?.items.find((item) => item.asset === asset);
  const { amount, valueAud, averageBuyPriceAud, gainAud, gainPct } = holding ?? {};

  return (
    <Card padding="listRows">
      <ListRow
        leading={<AssetIcon asset={asset} size={40} />}
        title={t('markets.position.title', { asset, assetName: ASSETS[asset].name })}
        subtitle={
          holding
            ? maskBalance(formatAmount(amount, asset))
            : t(getMissingHoldingKey(holdingsState))
        }
        value={valueAud && maskBalance(formatAud(valueAud))}
      />
      <View className={isNarrowScreen ? 'px-3 pb-2' : 'px-4 pb-2'}>
        <Divider className="mb-2" />
        {averageBuyPriceAud ? (
          <>
            <DetailRow
              label={t('markets.position.gain')}
              value={`${maskBalance(formatAud(gainAud, { isSigned: true }))} (${formatPercent(gainPct)})`}
              valueColor={getChangeColor(gainAud)}
            />
            <DetailRow
              label={t('markets.position.averageBuyPrice')}
              value={formatMarketPrice(averageBuyPriceAud)}
            />
          </>
        ) : null}
        <DetailRow
          label={t('trade.spread')}
          value={formatPercent(convertBpsToPercent(spreadBps))}
        />
      </View>
    </Card>
  );
}
