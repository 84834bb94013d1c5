import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { isLocalPayout } from '../isLocalPayout';
import { QuoteRow } from '../QuoteRow';

export function QuoteTerms({ draft: { quote, terms }, recipient, rollingLimitDays }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();

  return (
    <Card padding="detailRows">
      <QuoteRow
        label={t('send.labels.arrives')}
        value={terms && t(`send.estimates.${terms.deliveryEstimate}`)}
      />
      {isLocalPayout(recipient) ? null : (
        <QuoteRow
          label={t('send.labels.totalCost')}
          value={quote && formatAud(quote.totalCostAud)}
        />
      )}
      <QuoteRow
        label={t('send.labels.remainingLimit', { dayCount: rollingLimitDays })}
        value={terms && formatAud(terms.remainingLimitAud)}
      />
    </Card>
  );
}
