import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/text/Text';
import { TONES } from '../../../components/tones';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSearchCustomersQuery } from '../../../services/operatorApi';
import { ACCOUNT_STATUS_BADGES, listAccountStatuses } from '../accountStatuses';
import { CustomerRow } from '../CustomerRow';
import { CustomerTransferRow } from '../Transfers/TransferRows';

const SEARCH_DELAY_MS = 250;

function MatchRow({ customer }) {
  const { t } = useTranslation();
  const [status] = listAccountStatuses(customer);

  return (
    <CustomerRow
      customer={customer}
      hasChevron={false}
      subtitle={
        <>
          {`${customer.email}\n`}
          <Text
            variant="caption"
            weight="semibold"
            color={TONES[ACCOUNT_STATUS_BADGES[status]?.tone ?? 'neutral'].color}
          >
            {t(`operator.accountStatuses.${status}`)}
          </Text>
          {` · @${customer.handle}`}
        </>
      }
    />
  );
}

function Matches({ customers, transfer }) {
  const { t } = useTranslation();

  if (customers.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('operator.search.emptyTitle')}
        message={t('operator.search.emptyMessage')}
      />
    );
  }
  return (
    <>
      {transfer ? (
        <>
          <SectionHeader title={t('operator.search.transfer', { reference: transfer.reference })} />
          <Card padding="listRows">
            <CustomerTransferRow transfer={transfer} />
          </Card>
        </>
      ) : null}
      <SectionHeader title={t('operator.search.customers', { count: customers.length })} />
      <Card padding="listRows">
        {customers.map((customer) => (
          <MatchRow key={customer.id} customer={customer} />
        ))}
      </Card>
    </>
  );
}

export function SearchResults({ searchText }) {
  const searchQuery = useSearchCustomersQuery(useDebouncedValue(searchText, SEARCH_DELAY_MS));

  return (
    <QueryState query={searchQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {({ items, transfer }) => <Matches customers={items} transfer={transfer} />}
    </QueryState>
  );
}
