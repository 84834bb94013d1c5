import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components/rows/ActivityRow';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetActivityInfiniteQuery } from '../../services/activityApi';
import { ACTIVITY_FILTERS } from './activityFilters';
import { FilterChips } from './FilterChips';

const POLLING_INTERVAL_MS = 10_000;

const renderActivity = (activity) => <ActivityRow isDateHidden activity={activity} />;

export function ActivityScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const [filter, setFilter] = useState('all');
  const activityQuery = useGetActivityInfiniteQuery(
    filter === 'all' ? {} : { type: filter },
    usePollingOptions(POLLING_INTERVAL_MS),
  );
  const { icon, badges, action } = ACTIVITY_FILTERS[filter];

  const getGroupTitle = useCallback(
    (activity) => formatRelativeDate(activity.createdAt),
    [formatRelativeDate],
  );

  return (
    <ListScreen
      variant="tab"
      title={t('common.tabs.Activity')}
      headerAction={
        <Button
          isCompact
          variant="secondary"
          icon="document-text-outline"
          label={t('activity.statements.title')}
          onPress={() => navigation.navigate('Statements')}
        />
      }
      query={activityQuery}
      renderItem={renderActivity}
      getGroupTitle={getGroupTitle}
      header={<FilterChips value={filter} onChange={setFilter} />}
      emptyState={
        <EmptyState
          icon={icon}
          badges={badges}
          title={t(`activity.filters.${filter}.emptyTitle`)}
          message={t(`activity.filters.${filter}.emptyMessage`)}
        >
          <Button
            isCompact
            label={t(action.labelKey)}
            onPress={() => navigation.navigate(action.routeName)}
          />
        </EmptyState>
      }
    />
  );
}
