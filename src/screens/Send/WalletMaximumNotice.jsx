import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/useFormatters';

/** Renders only when `quote` exceeds the typical maximum of the recipient's mobile wallet. */
export function WalletMaximumNotice({ quote }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  if (!quote?.exceededTypicalMaxAmount) return null;

  const provider = quote.recipient.providerName;
  const maximum = formatAmount(quote.exceededTypicalMaxAmount, quote.payoutCurrency);
  return (
    <Notice
      title={t('send.quote.walletMaximum.title', { provider })}
      message={t('send.quote.walletMaximum.message', { provider, maximum })}
    />
  );
}
