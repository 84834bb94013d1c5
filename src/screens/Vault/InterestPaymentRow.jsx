import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export function InterestPaymentRow({
  payment: { id, asset, amount, valueAud, periodMonth, paidAt },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatAud, formatDayAndMonth, formatMonth } = useFormatters();

  return (
    <ListRow
      leading={<IconCircle icon="sparkles-outline" size={40} />}
      title={formatMonth(periodMonth)}
      subtitle={t('vault.payments.paidOn', { date: formatDayAndMonth(paidAt) })}
      value={formatAmount(amount, asset, { isSigned: true })}
      valueColor="positive"
      valueCaption={formatAud(valueAud)}
      onPress={() => navigation.navigate('InterestPaymentDetail', { paymentId: id })}
    />
  );
}
