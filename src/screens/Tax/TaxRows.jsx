import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { ListRow } from '../../components/rows/ListRow';
import { Text } from '../../components/text/Text';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getChangeColor } from '../../utils/priceChange';

function Leg({ label, amount }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="caption">{amount}</Text>
    </View>
  );
}

/** @param {{ disposal: import('../../services/api').Schemas['Disposal'] }} props */
export function DisposalRow({ disposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMediumDate } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { type, resourceId, asset, amount, acquiredDate, disposedDate, gainAud } = disposal;
  const openTrade = () => navigation.navigate('TradeDetail', { tradeId: resourceId });

  return (
    <View className="pb-2.5">
      <ListRow
        leading={<AssetIcon asset={asset} />}
        title={getAssetName(asset)}
        subtitle={formatBalance(amount, asset)}
        isSubtitleAmount
        value={formatBalance(gainAud, 'AUD', { isSigned: true })}
        valueColor={getChangeColor(gainAud)}
        valueCaption={
          acquiredDate && t(disposal.isHeldOver12Months ? 'tax.longTerm' : 'tax.shortTerm')
        }
        onPress={type === 'forfeiture' ? undefined : openTrade}
      />
      <View className={isNarrowScreen ? 'gap-0.5 px-3' : 'gap-0.5 pl-[68px] pr-4'}>
        <Leg
          label={
            acquiredDate
              ? t('tax.acquiredOn', { date: formatMediumDate(acquiredDate) })
              : t('tax.noAcquisition')
          }
          amount={formatBalance(disposal.costAud, 'AUD')}
        />
        <Leg
          label={t(`tax.disposedOn.${type}`, { date: formatMediumDate(disposedDate) })}
          amount={formatBalance(disposal.proceedsAud, 'AUD')}
        />
      </View>
    </View>
  );
}

export function InterestIncomeRow({ payment: { id, asset, amount, valueAud, paidDate } }) {
  const navigation = useNavigation();
  const { formatMediumDate } = useFormatters();
  const formatBalance = useBalanceFormatter();
  return (
    <ListRow
      leading={<AssetIcon asset={asset} />}
      title={getAssetName(asset)}
      subtitle={formatMediumDate(paidDate)}
      value={formatBalance(valueAud, 'AUD')}
      valueCaption={formatBalance(amount, asset)}
      onPress={() => navigation.navigate('InterestPaymentDetail', { paymentId: id })}
    />
  );
}
