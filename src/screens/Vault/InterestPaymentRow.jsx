import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/graphics/IconCircle';
import { ListRow } from '../../components/rows/ListRow';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { abbreviateAmount } from './abbreviateAmount';

export function InterestPaymentRow({
  payment: { id, asset, amount, valueAud, periodMonth, paidAt },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMonthName } = useFormatters();
  const formatBalance = useBalanceFormatter();

  return (
    <ListRow
      leading={<IconCircle icon="sparkles-outline" size={40} />}
      title={formatMonthName(periodMonth)}
      subtitle={t('vault.payments.paidOn', { date: formatDate(paidAt) })}
      value={formatBalance(abbreviateAmount(amount), asset, { isSigned: true })}
      valueColor="positive"
      valueCaption={formatBalance(valueAud, 'AUD')}
      onPress={() => navigation.navigate('InterestPaymentDetail', { paymentId: id })}
    />
  );
}
