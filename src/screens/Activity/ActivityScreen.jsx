import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { IconButton } from '../../components/buttons/IconButton';
import { ActivityRow } from '../../components/rows/ActivityRow';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { ListScreen } from '../../components/layout/ListScreen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { useListActivityInfiniteQuery } from '../../services/activityApi';
import { ACTIVITY_FILTERS } from './activityFilters';

const POLLING_INTERVAL_MS = 10_000;
const SEARCH_DELAY_MS = 250;
// Mirrors the API contract.
const MAXIMUM_SEARCH_LENGTH = 100;

const renderActivity = (activity) => <ActivityRow isDateHidden activity={activity} />;

function StatementsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const props = {
    icon: 'document-text-outline',
    label: t('activity.statements.title'),
    onPress: () => navigation.navigate('Statements'),
  };
  return useIsLargeText() ? (
    <IconButton {...props} />
  ) : (
    <Button isCompact variant="secondary" {...props} />
  );
}

function FilterChips({ value, onSelect }) {
  const { t } = useTranslation();
  const options = Object.keys(ACTIVITY_FILTERS).map((filter) => ({
    value: filter,
    label: t(`activity.filters.${filter}.label`),
  }));
  return (
    <ChipGroup
      isScrollable
      label={t('activity.filterLabel')}
      options={options}
      value={value}
      onSelect={onSelect}
    />
  );
}

function NoActivity({ filter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { illustration, action } = ACTIVITY_FILTERS[filter];

  return (
    <EmptyState
      illustration={illustration}
      title={t(`activity.filters.${filter}.emptyTitle`)}
      message={t(`activity.filters.${filter}.emptyMessage`)}
    >
      <Button
        isCompact
        label={t(action.labelKey)}
        onPress={() => navigation.navigate(action.routeName)}
      />
    </EmptyState>
  );
}

function NoMatches({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('activity.search.emptyTitle')}
      message={t('activity.search.emptyMessage')}
    >
      <Button isCompact label={t('activity.search.showAll')} onPress={onClear} />
    </EmptyState>
  );
}

export function ActivityScreen() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const filterParams = filter === 'all' ? {} : { type: filter };
  const activityQuery = useListActivityInfiniteQuery(
    query ? { query } : filterParams,
    usePollingOptions(POLLING_INTERVAL_MS),
  );

  const getGroupTitle = useCallback(
    (activity) => formatRelativeDate(activity.createdAt),
    [formatRelativeDate],
  );

  return (
    <ListScreen
      variant="tab"
      title={t('common.tabs.Activity')}
      headerAction={<StatementsButton />}
      query={activityQuery}
      renderItem={renderActivity}
      getGroupTitle={getGroupTitle}
      header={
        <>
          <SearchField
            label={t('activity.search.label')}
            placeholder={t('activity.search.placeholder')}
            value={searchText}
            maxLength={MAXIMUM_SEARCH_LENGTH}
            onChangeText={setSearchText}
          />
          {query ? null : <FilterChips value={filter} onSelect={setFilter} />}
        </>
      }
      emptyState={
        query ? <NoMatches onClear={() => setSearchText('')} /> : <NoActivity filter={filter} />
      }
    />
  );
}
