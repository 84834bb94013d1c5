import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { ListRow } from '../../components/rows/ListRow';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';

export function InterestPaymentRow({ payment: { id, asset, amount, valueAud, paidAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const formatBalance = useBalanceFormatter();

  return (
    <ListRow
      leading={<AssetIcon asset={asset} />}
      title={getAssetName(asset)}
      subtitle={t('vault.payments.paidOn', { date: formatShortDate(paidAt) })}
      value={formatBalance(valueAud, 'AUD', { isSigned: true })}
      valueColor="positive"
      valueCaption={formatBalance(amount, asset, { isSigned: true, isAbbreviated: true })}
      onPress={() => navigation.navigate('InterestPaymentDetail', { paymentId: id })}
    />
  );
}
