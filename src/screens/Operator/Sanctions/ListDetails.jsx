import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { DetailRow } from '../../../components/rows/DetailRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { TextRow } from '../Cases/TextRow';

export function ListDetails({ staffCase: { subject: list, details } }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();

  return (
    <>
      {list.isOutdated ? (
        <Notice tone="negative" icon="warning-outline" message={t('cases.sanctions.outdated')} />
      ) : null}
      <Card padding="detailRows">
        <DetailRow
          label={t('cases.sanctions.loadedAt')}
          value={list.loadedAt ? formatDateTime(list.loadedAt) : t('cases.sanctions.never')}
        />
        <DetailRow label={t('cases.sanctions.entryCount')} value={formatNumber(list.entryCount)} />
        <TextRow label={t('cases.sanctions.error')} text={details.error} />
      </Card>
    </>
  );
}
