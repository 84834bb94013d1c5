import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { ListRow } from '../../components/rows/ListRow';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { getHeldFunds, getOrderKind } from '../../utils/orders';

/** @param {{ order: import('../../services/ordersApi').Order }} props */
export function OrderRow({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const { id, base, price, status } = order;

  return (
    <ListRow
      leading={<AssetIcon asset={base} />}
      title={getAssetName(base)}
      subtitle={t(`orders.summaries.${getOrderKind(order)}`, { price: formatPrice(price) })}
      value={formatBalance(...getHeldFunds(order), { isAbbreviated: true })}
      valueCaption={status === 'open' ? undefined : t(`orders.statuses.${status}`)}
      valueCaptionColor={status === 'filled' ? 'positive' : 'textSecondary'}
      onPress={() => navigation.navigate('OrderDetail', { orderId: id })}
    />
  );
}
