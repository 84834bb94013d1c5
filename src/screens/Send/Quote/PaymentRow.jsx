import { useTranslation } from 'react-i18next';
import { useBalanceFormatter } from '../../../hooks/useBalanceMask';
import { OptionRow } from '../../../components/rows/OptionRow';

export function PaymentRow({ balances }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();

  return (
    <OptionRow
      hasChevron={false}
      icon="wallet-outline"
      title={t('send.payment.wallet.title')}
      subtitle={t('send.quote.balance', { balance: formatBalance(balances.AUD, 'AUD') })}
    />
  );
}
