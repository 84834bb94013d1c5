import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { ListScreen } from '../../../components/layout/ListScreen';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import {
  useCreateTransferReportMutation,
  useListTransferReportsInfiniteQuery,
  useListUnreportedTransfersInfiniteQuery,
} from '../../../services/reportsApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { EmptyList } from '../EmptyList';
import { POLLING_INTERVAL_MS } from '../polling';
import { ExportButton } from './ExportButton';
import { ReportRow, UnreportedTransferRow } from './ReportRows';

const TABS = {
  unreported: {
    illustration: 'done',
    renderItem: (transfer) => <UnreportedTransferRow transfer={transfer} />,
  },
  exported: { illustration: 'documents', renderItem: (report) => <ReportRow report={report} /> },
};

const getFirstItem = (data) => data?.pages[0].items[0];

export function TransferReportsScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatters();
  const [tab, setTab] = useState(route.params?.tab in TABS ? route.params.tab : 'unreported');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [createReport] = useCreateTransferReportMutation();
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
  const queries = {
    unreported: useListUnreportedTransfersInfiniteQuery({}, pollingOptions),
    exported: useListTransferReportsInfiniteQuery({}, pollingOptions),
  };
  const query = queries[tab];
  const canExport = tab === 'unreported' && getFirstItem(query.currentData) !== undefined;

  function hasNewReport(reports) {
    const knownReports = queries.exported.currentData;
    return (
      knownReports !== undefined && getFirstItem(reports)?.id !== getFirstItem(knownReports)?.id
    );
  }

  const getGroupTitle = useCallback(
    ({ dueDate, createdAt }) =>
      dueDate
        ? t('reports.transfers.due', { date: formatDate(dueDate) })
        : formatRelativeDate(createdAt),
    [t, formatDate, formatRelativeDate],
  );

  const tabs = (
    <SegmentedControl
      label={t('operator.links.transferReports.title')}
      options={Object.keys(TABS).map((value) => ({
        value,
        label: t(`reports.transfers.${value}.label`),
      }))}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <>
      <ListScreen
        title={t('operator.links.transferReports.title')}
        query={query}
        header={tabs}
        renderItem={TABS[tab].renderItem}
        getGroupTitle={getGroupTitle}
        emptyState={
          <EmptyList
            illustration={TABS[tab].illustration}
            textKey={`reports.transfers.${tab}`}
            query={query}
          />
        }
        footer={
          canExport ? (
            <ExportButton
              label={t('reports.transfers.export.action')}
              onPress={() => setIsSheetVisible(true)}
            />
          ) : null
        }
      />
      <DecisionSheet
        textKey="reports.transfers.export"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSubmit={() => createReport()}
        findResult={createResultFinder(queries.exported, hasNewReport)}
        onSuccess={() => setTab('exported')}
      />
    </>
  );
}
