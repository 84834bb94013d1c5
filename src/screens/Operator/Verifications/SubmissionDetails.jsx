import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ListRow } from '../../../components/rows/ListRow';
import { Card } from '../../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StatusBadge } from '../../../components/feedback/StatusBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { ACCOUNT_STATUS_BADGES } from '../accountStatuses';
import { CustomerRow } from '../CustomerRow';
import { ProfileHeader } from '../ProfileHeader';

function IdentityCard({ submission }) {
  const { t } = useTranslation();
  const { dob, address, docType, docNumber, docIssuer, verificationMethod, reviewedAt } =
    submission;
  const { formatDate, formatDateTime } = useFormatters();

  return (
    <Card padding="detailRows">
      <DetailRow label={t('operator.kyc.document')} value={t(`operator.kyc.docTypes.${docType}`)} />
      <DetailRow
        label={t(`verification.document.${docType}.issuer`)}
        value={docIssuer ?? t('operator.kyc.noIssuer')}
      />
      <CopyableDetailRow label={t('operator.kyc.docNumber')} value={docNumber} />
      <DetailRow label={t('operator.kyc.dob')} value={formatDate(dob)} />
      <DetailRow label={t('operator.kyc.street')} value={address.line1} />
      <DetailRow
        label={t('operator.kyc.suburb')}
        value={`${address.suburb} ${address.state} ${address.postcode}`}
      />
      {verificationMethod ? (
        <DetailRow
          label={t('operator.kyc.method.label')}
          value={t(`operator.kyc.method.options.${verificationMethod}`)}
        />
      ) : null}
      {reviewedAt ? (
        <DetailRow label={t('operator.kyc.reviewedAt')} value={formatDateTime(reviewedAt)} />
      ) : null}
    </Card>
  );
}

function EarlierRejections({ rejections }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  if (rejections.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('operator.kyc.earlierRejections')} />
      <Card padding="listRows">
        {rejections.map(({ id, reason, reviewedAt }) => (
          <ListRow
            key={id}
            hasChevron
            leading={<IconCircle icon="close-circle-outline" tone="negative" />}
            title={formatDateTime(reviewedAt)}
            subtitle={reason}
            onPress={() => navigation.push('OperatorKycReview', { submissionId: id })}
          />
        ))}
      </Card>
    </>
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
      <EarlierRejections rejections={submission.earlierRejections} />
      <AccountsSection title={t('operator.kyc.account')} customers={[submission.customer]} />
      <AccountsSection
        title={t('operator.kyc.duplicate.accounts')}
        customers={duplicateCustomers}
      />
    </>
  );
}
