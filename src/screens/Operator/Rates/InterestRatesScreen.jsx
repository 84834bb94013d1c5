import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/rows/ListRow';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ASSET_CODES, getAssetName } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListInterestRatesQuery } from '../../../services/vaultApi';

function RateList({ rateList: { items, businessDate } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatPercent } = useFormatters();

  const scheduledRates = items.filter((rate) => rate.effectiveFrom > businessDate);
  const getCurrentRate = (asset) =>
    items.find((rate) => rate.asset === asset && rate.effectiveFrom <= businessDate) ?? {
      asset,
      aprPct: '0',
    };

  function renderRate({ asset, aprPct, effectiveFrom }) {
    const isScheduled = effectiveFrom > businessDate;
    const dateKey = isScheduled ? 'vault.rates.from' : 'vault.rates.since';
    const formParams = {
      asset,
      businessDate,
      currentAprPct: getCurrentRate(asset).aprPct,
      scheduledRate: isScheduled ? { aprPct, effectiveFrom } : undefined,
    };

    return (
      <ListRow
        key={`${asset} ${effectiveFrom}`}
        hasChevron
        leading={<AssetIcon asset={asset} />}
        title={getAssetName(asset)}
        subtitle={
          effectiveFrom ? t(dateKey, { date: formatDate(effectiveFrom) }) : t('vault.rates.unset')
        }
        value={formatPercent(aprPct)}
        onPress={() => navigation.navigate('OperatorInterestRateForm', formParams)}
      />
    );
  }

  return (
    <>
      <Card padding="listRows">{ASSET_CODES.map(getCurrentRate).map(renderRate)}</Card>
      {scheduledRates.length > 0 ? (
        <>
          <SectionHeader title={t('vault.rates.scheduled')} />
          <Card padding="listRows">{scheduledRates.map(renderRate)}</Card>
        </>
      ) : null}
    </>
  );
}

export function InterestRatesScreen() {
  const { t } = useTranslation();
  const ratesQuery = useListInterestRatesQuery();

  return (
    <Screen title={t('operator.links.interestRates.title')} refreshQuery={ratesQuery}>
      <QueryState query={ratesQuery}>{(rateList) => <RateList rateList={rateList} />}</QueryState>
    </Screen>
  );
}
