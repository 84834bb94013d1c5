import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/text/Text';
import { TONES } from '../../../components/tones';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSearchCustomersInfiniteQuery } from '../../../services/operatorApi';
import { ACCOUNT_STATUS_BADGES, listAccountStatuses } from '../accountStatuses';
import { CustomerRow } from '../CustomerRow';
import { CustomerTransferRow } from '../Transfers/TransferRows';

const SEARCH_DELAY_MS = 250;

function MatchRow({ customer, onSelect }) {
  const { t } = useTranslation();
  const [status] = listAccountStatuses(customer);
  const { matchedText, legalName, email, handle } = customer;
  const isMatchShown = !matchedText || [legalName, email, handle].includes(matchedText);

  return (
    <CustomerRow
      customer={customer}
      hasChevron={false}
      {...(onSelect && { onPress: () => onSelect(customer) })}
      subtitle={
        <>
          {`${email}\n`}
          <Text
            variant="caption"
            weight="semibold"
            color={TONES[ACCOUNT_STATUS_BADGES[status]?.tone ?? 'neutral'].color}
          >
            {t(`operator.accountStatuses.${status}`)}
          </Text>
          {` · @${handle}`}
          {isMatchShown ? null : `\n${t('operator.search.match', { text: matchedText })}`}
        </>
      }
    />
  );
}

function Matches({ pages, onSelectCustomer }) {
  const { t } = useTranslation();
  const transfers = pages.flatMap((page) => page.transfers ?? []);
  // The sender of several matching transfers can be on several pages.
  const customers = pages
    .flatMap((page) => page.items)
    .filter(({ id }, index, items) => items.findIndex((item) => item.id === id) === index);

  if (customers.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('operator.search.emptyTitle')}
        message={t('operator.search.emptyMessage')}
      />
    );
  }
  return (
    <>
      {transfers.map((transfer) => (
        <Fragment key={transfer.id}>
          <SectionHeader title={t('operator.search.transfer', { reference: transfer.reference })} />
          <Card padding="listRows">
            <CustomerTransferRow transfer={transfer} />
          </Card>
        </Fragment>
      ))}
      <SectionHeader title={t('operator.search.customers', { count: customers.length })} />
      <Card padding="listRows">
        {customers.map((customer) => (
          <MatchRow key={customer.id} customer={customer} onSelect={onSelectCustomer} />
        ))}
      </Card>
    </>
  );
}

/** A customer's row opens their account, or calls the optional `onSelectCustomer`. */
export function SearchResults({ searchText, onSelectCustomer }) {
  const { t } = useTranslation();
  const query = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const searchQuery = useSearchCustomersInfiniteQuery({ query });

  return (
    <QueryState query={searchQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {({ pages }) => (
        <>
          <Matches pages={pages} onSelectCustomer={onSelectCustomer} />
          {searchQuery.hasNextPage ? (
            <Button
              variant="secondary"
              label={t(searchQuery.isError ? 'common.loadMoreFailed' : 'operator.search.showMore')}
              isLoading={searchQuery.isFetchingNextPage}
              onPress={() => searchQuery.fetchNextPage()}
            />
          ) : null}
        </>
      )}
    </QueryState>
  );
}
