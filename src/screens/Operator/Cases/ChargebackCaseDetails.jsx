import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { ProviderReferenceRow } from '../../../components/rows/TracingRows';
import { useFormatters } from '../../../hooks/useFormatters';
import { TextRow } from './TextRow';

// The processor passes on each acquirer's own code or English text.
const REASON_PATTERNS = {
  fraud: /fraud|unauthori[sz]ed/i,
  unrecognized: /(un|not.)recogni[sz]e/i,
  duplicate: /duplicate/i,
  notReceived: /not.(received|provided)/i,
  notRefunded: /credit.not.processed/i,
};

/** Translates a common `reason`, and quotes any other. */
function describeReason(t, reason) {
  const key = Object.keys(REASON_PATTERNS).find((name) => REASON_PATTERNS[name].test(reason));
  return t(`cases.dispute.reasons.${key ?? 'other'}`, { reason: reason.replaceAll('_', ' ') });
}

export function ChargebackCaseDetails({ staffCase: { subject } }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { amountAud, owedAud, status, reason, reference, disputeRef } = subject;

  return (
    <>
      <SectionHeader title={t('cases.dispute.title')} />
      <Card padding="detailRows">
        <DetailRow label={t('funding.amount')} value={formatAud(amountAud)} />
        <DetailRow label={t('cases.dispute.owed')} value={formatAud(owedAud)} />
        <DetailRow label={t('cases.card.status')} value={t(`cases.dispute.statuses.${status}`)} />
        <TextRow label={t('cases.dispute.reason')} text={reason && describeReason(t, reason)} />
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
        <ProviderReferenceRow label={t('cases.card.processorRef')} reference={disputeRef} />
      </Card>
    </>
  );
}
