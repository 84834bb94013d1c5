import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { TextRow } from '../Cases/TextRow';
import { CustomerRow } from '../CustomerRow';

function Assignee({ customer }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('deposits.case.assignee')} />
      <Card padding="listRows">
        <CustomerRow customer={customer} />
      </Card>
    </>
  );
}

/** Shows a credit or a reversal as the bank reported it. */
export function DepositCaseDetails({ staffCase: { status, subject, details } }) {
  const { t } = useTranslation();
  const { formatAud, formatNumber } = useFormatters();
  const { amount, currency, payerName, paymentReference, bankReference, reviewReason } = subject;
  const amountText =
    currency === 'AUD' ? formatAud(amount) : `${formatNumber(amount, 2)} ${currency}`;
  const missingText = t('deposits.case.missing');

  return (
    <>
      {reviewReason && status === 'open' ? (
        <Notice icon="flag-outline" message={t(`deposits.case.reasons.${reviewReason}`)} />
      ) : null}
      <SectionHeader title={t('deposits.case.title')} />
      <Card padding="detailRows">
        <DetailRow label={t('funding.amount')} value={amountText} />
        <DetailRow label={t('deposits.payer')} value={payerName ?? missingText} />
        <DetailRow
          label={t('deposits.case.paymentReference')}
          value={paymentReference ?? missingText}
        />
        <CopyableDetailRow label={t('deposits.case.bankReference')} value={bankReference} />
      </Card>
      {details.assignee ? <Assignee customer={details.assignee} /> : null}
    </>
  );
}

export function StatementCaseDetails({ staffCase: { details } }) {
  const { t } = useTranslation();
  return (
    <Card padding="detailRows">
      <CopyableDetailRow label={t('deposits.case.file')} value={details.fileName} />
      <TextRow label={t('deposits.case.problem')} text={details.failureReason} />
    </Card>
  );
}
