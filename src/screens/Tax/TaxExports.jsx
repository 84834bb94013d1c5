import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { ShareRow } from '../../components/rows/ShareRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useFormatters } from '../../hooks/useFormatters';
import { useDownloadTaxCsvMutation } from '../../services/taxApi';
import { getCalendarYears } from '../../utils/financialYears';
import { buildTaxDocument } from './buildTaxDocument';

const ICONS = {
  pdf: 'document-text-outline',
  report: 'grid-outline',
  universal: 'swap-horizontal-outline',
};

/** `format` is `pdf`, or the layout of a CSV file. */
function ExportRow({ format, report }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const formatters = useFormatters();
  const [downloadCsv] = useDownloadTaxCsvMutation();
  const { isSharing, shareDocument, shareDownload } = useFileSharing(t('tax.shareFailed'));
  const { financialYear } = report;

  function shareFile() {
    const fileName = t(`tax.exports.${format}.fileName`, getCalendarYears(financialYear));
    if (format === 'pdf')
      shareDocument(fileName, buildTaxDocument(report, { t, formatters, user }));
    else shareDownload(fileName, downloadCsv({ financialYear, layout: format }));
  }

  return (
    <ShareRow
      icon={ICONS[format]}
      title={t(`tax.exports.${format}.title`)}
      subtitle={t(`tax.exports.${format}.subtitle`)}
      isSharing={isSharing}
      onPress={shareFile}
    />
  );
}

export function TaxExports({ report }) {
  return (
    <Card padding="listRows">
      {Object.keys(ICONS).map((format) => (
        <ExportRow key={format} format={format} report={report} />
      ))}
    </Card>
  );
}
