import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { QueryState } from '../../components/QueryState';
import { DetailRowsSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAddress } from '../../utils/formatAddress';

export function SubmissionSummary({ kycQuery }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDateTime } = useFormatters();

  return (
    <QueryState query={kycQuery} skeleton={<DetailRowsSkeleton rowCount={5} />}>
      {({ submission }) => (
        <Card padding="detailRows">
          <DetailRow label={t('verification.summary.name')} value={submission.legalName} />
          <DetailRow label={t('verification.summary.dob')} value={formatDate(submission.dob)} />
          <DetailRow
            label={t('verification.document.label')}
            value={t(`verification.document.${submission.docType}.name`)}
          />
          <DetailRow
            label={t('verification.summary.submittedAt')}
            value={formatRelativeDateTime(submission.submittedAt)}
          />
          <DetailRow
            label={t('verification.summary.address')}
            value={formatAddress(submission.address)}
          />
        </Card>
      )}
    </QueryState>
  );
}
