import { useTranslation } from 'react-i18next';
import { ShareRow } from '../../components/rows/ShareRow';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useFormatters } from '../../hooks/useFormatters';
import { useDownloadStatementMutation } from '../../services/statementsApi';
import { getCalendarYears } from '../../utils/financialYears';

/** @param {{ statement: import('../../services/statementsApi').Statement }} props */
export function StatementRow({ statement: { financialYear, startDate, endDate, isCurrent } }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const [downloadStatement] = useDownloadStatementMutation();
  const { isSharing, shareDownload } = useFileSharing(t('activity.statements.shareFailed'));
  const years = getCalendarYears(financialYear);

  return (
    <ShareRow
      aria-label={t('activity.statements.share', years)}
      icon="document-text-outline"
      title={t('activity.statements.year', years)}
      subtitle={t(isCurrent ? 'activity.statements.periodToDate' : 'activity.statements.period', {
        startDate: formatDayAndMonth(startDate),
        endDate: formatDayAndMonth(endDate),
      })}
      isSharing={isSharing}
      onPress={() =>
        shareDownload(t('activity.statements.fileName', years), downloadStatement(financialYear))
      }
    />
  );
}
