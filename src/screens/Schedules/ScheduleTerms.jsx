import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { useTransferFormatters } from '../../hooks/useTransferFormatters';

export function ScheduleTerms({ schedule: { frequency, nextDate, recipient, paymentReference } }) {
  const { t } = useTranslation();
  const { formatWeekdayAndDate, getAccountRow } = useTransferFormatters();

  return (
    <Card padding="detailRows">
      <DetailRow
        label={t('schedules.terms.frequency')}
        value={t(`schedules.frequencies.${frequency}`)}
      />
      {nextDate ? (
        <>
          <DetailRow label={t('schedules.terms.next')} value={formatWeekdayAndDate(nextDate)} />
          <DetailRow label={t('schedules.terms.time')} value={t('schedules.terms.runTime')} />
        </>
      ) : null}
      <DetailRow label={t('schedules.terms.source')} value={t('schedules.terms.wallet')} />
      {recipient ? <DetailRow {...getAccountRow(recipient)} /> : null}
      {paymentReference ? (
        <DetailRow label={t('send.paymentReference.label')} value={paymentReference} />
      ) : null}
    </Card>
  );
}
