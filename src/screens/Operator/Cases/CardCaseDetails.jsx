import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';

function ProcessorResponse({ response }) {
  const { t } = useTranslation();
  const { formatAud, formatRelativeDateTime } = useFormatters();
  if (!response) return <Text variant="row">{t('cases.providerResponse.none')}</Text>;

  const { status, receivedAud, summary, receivedAt } = response;
  return (
    <>
      <Text variant="row">{t(`cases.card.responses.${status}`)}</Text>
      {receivedAud ? (
        <Text>{t('cases.card.received', { amount: formatAud(receivedAud) })}</Text>
      ) : null}
      <Text variant="caption" color="textSecondary">
        {t('cases.card.summary', { summary, time: formatRelativeDateTime(receivedAt) })}
      </Text>
    </>
  );
}

/** Shows a top-up or a card refund, with what the card processor last said about it. */
export function CardCaseDetails({ staffCase: { subject } }) {
  const { t } = useTranslation();
  const { formatAud, formatDateTime } = useFormatters();
  const { amountAud, status, reference, processorRef, processorResponse, createdAt } = subject;

  return (
    <>
      <SectionHeader title={t('cases.card.response')} />
      <Card className="gap-1">
        <ProcessorResponse response={processorResponse} />
      </Card>
      <SectionHeader title={t('cases.card.record')} />
      <Card padding="detailRows">
        <DetailRow label={t('funding.amount')} value={formatAud(amountAud)} />
        <DetailRow label={t('cases.card.status')} value={t(`cases.card.statuses.${status}`)} />
        <DetailRow label={t('cases.card.createdAt')} value={formatDateTime(createdAt)} />
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
        <CopyableDetailRow label={t('cases.card.processorRef')} value={processorRef} />
      </Card>
    </>
  );
}
