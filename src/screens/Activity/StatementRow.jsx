import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/graphics/Icon';
import { IconCircle } from '../../components/graphics/IconCircle';
import { ListRow } from '../../components/rows/ListRow';
import { Spinner } from '../../components/feedback/Spinner';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatters } from '../../hooks/useFormatters';
import { useDownloadStatementMutation } from '../../services/statementsApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { showErrorToast } from '../../utils/toasts';

/** @param {{ statement: import('../../services/statementsApi').Statement }} props */
export function StatementRow({ statement: { financialYear, startDate, endDate, isCurrent } }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const { shareCsv } = useDeviceServices();
  const [downloadStatement, { isLoading }] = useDownloadStatementMutation();
  const years = { startYear: financialYear - 1, endYear: financialYear };

  async function shareStatement() {
    const { data: content, error } = await downloadStatement(financialYear);
    if (error) return showErrorToast(getErrorMessage(t, error));

    const fileName = t('activity.statements.fileName', years);
    return shareCsv({ fileName, content }).catch(() =>
      showErrorToast(t('activity.statements.shareFailed')),
    );
  }

  return (
    <ListRow
      aria-label={t('activity.statements.share', years)}
      aria-busy={isLoading}
      disabled={isLoading}
      leading={<IconCircle icon="document-text-outline" />}
      title={t('activity.statements.year', years)}
      subtitle={t(isCurrent ? 'activity.statements.periodToDate' : 'activity.statements.period', {
        startDate: formatDayAndMonth(startDate),
        endDate: formatDayAndMonth(endDate),
      })}
      trailing={isLoading ? <Spinner /> : <Icon name="share-outline" color="positive" />}
      onPress={shareStatement}
    />
  );
}
