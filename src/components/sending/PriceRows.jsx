import { useTranslation } from 'react-i18next';
import { useTransferFormatters } from '../../hooks/useTransferFormatters';
import { isLocalPayout } from '../../utils/isLocalPayout';
import { QuoteRow } from './QuoteRow';

/** The fee and the rate. `terms` provides the rate. */
export function PriceRows({ quote, terms = quote, recipient = quote.recipient }) {
  const { t } = useTranslation();
  const { formatAud, formatRate } = useTransferFormatters();

  return (
    <>
      <QuoteRow label={t('send.labels.fee')} value={quote && formatAud(`-${quote.feeAud}`)} />
      {isLocalPayout(recipient) ? null : (
        <QuoteRow label={t('send.labels.rate')} value={terms && formatRate(terms)} />
      )}
    </>
  );
}
