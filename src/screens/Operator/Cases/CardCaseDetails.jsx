import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { ProviderReferenceRow } from '../../../components/rows/TracingRows';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecheckFundingMutation } from '../../../services/customersApi';
import { RecheckButton } from '../RecheckButton';

function ProcessorResponse({ response }) {
  const { t } = useTranslation();
  const { formatAud, formatRelativeDateTime } = useFormatters();
  if (!response) return <Text variant="row">{t('cases.providerResponse.none')}</Text>;

  const { status, receivedAud, summary, receivedAt } = response;
  const time = formatRelativeDateTime(receivedAt);
  return (
    <>
      <Text variant="row">{t(`cases.card.responses.${status}`)}</Text>
      {receivedAud ? (
        <Text>{t('cases.card.received', { amount: formatAud(receivedAud) })}</Text>
      ) : null}
      <Text variant="caption" color="textSecondary">
        {summary === status ? time : t('cases.card.summary', { summary, time })}
      </Text>
    </>
  );
}

/** Shows a top-up or a card refund, with what the card processor last said about it. */
export function CardCaseDetails({ staffCase: { subject }, children }) {
  const { t } = useTranslation();
  const { formatAud, formatDateTime } = useFormatters();
  const { amountAud, status, reference, processorRef, processorResponse, createdAt } = subject;

  return (
    <>
      <SectionHeader title={t('cases.card.response')} />
      <Card className="gap-1">
        <ProcessorResponse response={processorResponse} />
        {children}
      </Card>
      <SectionHeader title={t('cases.card.record')} />
      <Card padding="detailRows">
        <DetailRow label={t('funding.amount')} value={formatAud(amountAud)} />
        <DetailRow label={t('cases.card.status')} value={t(`cases.card.statuses.${status}`)} />
        <DetailRow label={t('cases.card.createdAt')} value={formatDateTime(createdAt)} />
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
        {processorRef ? (
          <ProviderReferenceRow label={t('cases.card.processorRef')} reference={processorRef} />
        ) : null}
      </Card>
    </>
  );
}

/** A top-up, which staff can recheck until it is credited. */
export function FundingCaseDetails({ staffCase }) {
  const { t } = useTranslation();
  const [recheckFunding] = useRecheckFundingMutation();
  const { id, status } = staffCase.subject;

  return (
    <CardCaseDetails staffCase={staffCase}>
      {status === 'succeeded' ? null : (
        <RecheckButton
          label={t('customer.recheck.action')}
          sendRequest={() => recheckFunding(id)}
          describeResult={(funding) =>
            t(`customer.recheck.${funding.status}`, { context: funding.processorResponse?.status })
          }
        />
      )}
    </CardCaseDetails>
  );
}
