import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScheduleRow } from '../../components/schedules/ScheduleRow';
import { useListSchedulesQuery } from '../../services/schedulesApi';

const renderSchedule = (schedule) => <ScheduleRow schedule={schedule} />;

export function SchedulesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListSchedulesQuery();

  return (
    <ListScreen
      title={t('schedules.list.title')}
      query={query}
      items={query.currentData}
      renderItem={renderSchedule}
      getGroupTitle={({ status }) => t(`schedules.list.groups.${status}`)}
      emptyState={
        <EmptyState
          illustration="transfer"
          title={t('schedules.list.emptyTitle')}
          message={t('schedules.list.emptyMessage')}
        />
      }
      footer={
        <Button
          label={t('schedules.list.add')}
          onPress={() => navigation.navigate('Recipients', { scheduleLeadDays: 1 })}
        />
      }
    />
  );
}
