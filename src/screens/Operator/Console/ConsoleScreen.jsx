import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { SearchField } from '../../../components/forms/SearchField';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useListQueuesQuery } from '../../../services/operatorApi';
import { ConsoleLinks } from './ConsoleLinks';
import { POLLING_INTERVAL_MS } from '../polling';
import { Queues, QueuesSkeleton } from './Queues';
import { SearchResults } from './SearchResults';

// The length of the longest email address.
const MAXIMUM_SEARCH_LENGTH = 254;

export function ConsoleScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const queuesQuery = useListQueuesQuery(undefined, usePollingOptions(POLLING_INTERVAL_MS));
  useRefetchOnFocus(queuesQuery);

  return (
    <Screen title={t('operator.title')} refreshQuery={queuesQuery}>
      <SearchField
        label={t('operator.search.label')}
        placeholder={t('operator.search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAXIMUM_SEARCH_LENGTH}
      />
      {isSearching ? (
        <SearchResults searchText={searchText.trim()} />
      ) : (
        <>
          <QueryState isInline query={queuesQuery} skeleton={<QueuesSkeleton />}>
            {({ items }) => <Queues queues={items} />}
          </QueryState>
          <ConsoleLinks />
        </>
      )}
    </Screen>
  );
}
