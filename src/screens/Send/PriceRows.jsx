import { useTranslation } from 'react-i18next';
import { useTransferFormatters } from '../../hooks/useTransferFormatters';
import { isLocalPayout } from './isLocalPayout';
import { QuoteRow } from './QuoteRow';

/** The calculation from the amount sent to the amount received. `terms` provides the rate. */
export function PriceRows({ quote, terms = quote, recipient = quote.recipient }) {
  const { t } = useTranslation();
  const { formatAud, formatRate } = useTransferFormatters();

  return (
    <>
      <QuoteRow label={t('send.labels.fee')} value={quote && formatAud(`-${quote.feeAud}`)} />
      {isLocalPayout(recipient) ? null : (
        <>
          <QuoteRow
            label={t('send.labels.converted')}
            value={quote && formatAud(quote.convertedAud)}
          />
          <QuoteRow label={t('send.labels.rate')} value={terms && formatRate(terms)} />
        </>
      )}
    </>
  );
}
