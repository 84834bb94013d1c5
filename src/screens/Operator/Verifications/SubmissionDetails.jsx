import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StatusBadge } from '../../../components/feedback/StatusBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { ACCOUNT_STATUS_BADGES } from '../accountStatuses';
import { CustomerRow } from '../CustomerRow';
import { ProfileHeader } from '../ProfileHeader';

function IdentityCard({ submission: { dob, address, docType, docNumber, reviewedAt } }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();

  return (
    <Card padding="detailRows">
      <DetailRow label={t('operator.kyc.document')} value={t(`operator.kyc.docTypes.${docType}`)} />
      <CopyableDetailRow label={t('operator.kyc.docNumber')} value={docNumber} />
      <DetailRow label={t('operator.kyc.dob')} value={formatDate(dob)} />
      <DetailRow label={t('operator.kyc.street')} value={address.line1} />
      <DetailRow
        label={t('operator.kyc.suburb')}
        value={`${address.suburb} ${address.state} ${address.postcode}`}
      />
      {reviewedAt ? (
        <DetailRow label={t('operator.kyc.reviewedAt')} value={formatDateTime(reviewedAt)} />
      ) : null}
    </Card>
  );
}

function AccountsSection({ title, customers }) {
  if (customers.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Card padding="listRows">
        {customers.map((customer) => (
          <CustomerRow key={customer.id} customer={customer} />
        ))}
      </Card>
    </>
  );
}

/** @param {{ submission: import('../../../services/operatorApi').OperatorKycSubmission }} props */
export function SubmissionDetails({ submission }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const { status, legalName, submittedAt, ageSeconds, duplicateCustomers } = submission;
  const statusLabel =
    status === 'pending'
      ? t('operator.waiting', { duration: formatDuration(ageSeconds) })
      : t(`operator.accountStatuses.${status}`);

  return (
    <>
      <ProfileHeader
        name={legalName}
        caption={t('operator.kyc.submittedAt', { dateTime: formatDateTime(submittedAt) })}
      >
        <StatusBadge {...ACCOUNT_STATUS_BADGES[status]} label={statusLabel} />
      </ProfileHeader>
      {status === 'pending' && duplicateCustomers.length > 0 ? (
        <Notice
          tone="negative"
          icon="warning-outline"
          title={t('operator.kyc.duplicate.title')}
          message={t('operator.kyc.duplicate.message', { count: duplicateCustomers.length })}
        />
      ) : null}
      <Notice
        tone="negative"
        title={t('operator.kyc.rejectReason')}
        message={submission.rejectReason}
      />
      <IdentityCard submission={submission} />
      <AccountsSection title={t('operator.kyc.account')} customers={[submission.customer]} />
      <AccountsSection
        title={t('operator.kyc.duplicate.accounts')}
        customers={duplicateCustomers}
      />
    </>
  );
}
