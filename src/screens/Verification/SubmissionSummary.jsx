import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailRowsSkeleton } from '../../components/feedback/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLocality } from '../../utils/addresses';

export function SubmissionSummary({ kycQuery }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDateTime } = useFormatters();

  return (
    <QueryState isInline query={kycQuery} skeleton={<DetailRowsSkeleton rowCount={6} />}>
      {({ submission }) => (
        <Card padding="detailRows">
          <DetailRow label={t('verification.summary.name')} value={submission.legalName} />
          <DetailRow label={t('verification.summary.dob')} value={formatDate(submission.dob)} />
          <DetailRow label={t('verification.summary.address')} value={submission.address.line1} />
          <DetailRow
            label={t('verification.summary.suburb')}
            value={formatLocality(submission.address)}
          />
          <DetailRow
            label={t('verification.document.label')}
            value={t(`verification.document.${submission.docType}.name`)}
          />
          <DetailRow
            label={t('verification.summary.submittedAt')}
            value={formatRelativeDateTime(submission.submittedAt)}
          />
        </Card>
      )}
    </QueryState>
  );
}
