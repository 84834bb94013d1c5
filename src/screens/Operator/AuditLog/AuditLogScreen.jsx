import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useListAuditEntriesInfiniteQuery } from '../../../services/operatorApi';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditFilters } from './AuditFilters';
import { EmptyList } from '../EmptyList';
import { POLLING_INTERVAL_MS } from '../polling';

const renderEntry = (entry) => <AuditEntryRow entry={entry} />;

/** Lists every operator action, or with the route parameter `customerId`, those on one account. */
export function AuditLogScreen({ route }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const customerId = route.params?.customerId;
  const [filter, setFilter] = useState({});
  const emptyKey = Object.values(filter).some(Boolean) ? 'noMatch' : 'empty';
  const entriesQuery = useListAuditEntriesInfiniteQuery(
    { customerId, ...filter },
    usePollingOptions(POLLING_INTERVAL_MS),
  );
  const getDateTitle = useCallback(
    (entry) => formatRelativeDate(entry.createdAt),
    [formatRelativeDate],
  );

  return (
    <ListScreen
      title={t('operator.links.auditLog.title')}
      query={entriesQuery}
      header={<AuditFilters filter={filter} onChange={setFilter} />}
      renderItem={renderEntry}
      getGroupTitle={getDateTitle}
      emptyState={
        <EmptyList
          illustration="documents"
          textKey={`operator.audit.${emptyKey}`}
          query={entriesQuery}
        />
      }
    />
  );
}
