import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';

export function NameChangeDetails({ staffCase }) {
  const { t } = useTranslation();
  const { previousName, legalName, docType, docNumber } = staffCase.subject;
  return (
    <Card padding="detailRows">
      <DetailRow label={t('cases.nameChange.previousName')} value={previousName} />
      <DetailRow label={t('cases.nameChange.legalName')} value={legalName} />
      <CopyableDetailRow label={t(`verification.document.${docType}.number`)} value={docNumber} />
    </Card>
  );
}
