import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components/rows/ActivityRow';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { TextButton } from '../../components/buttons/TextButton';

export function RecentActivity({ activities }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = activities.length === 0;

  return (
    <>
      <SectionHeader title={t('home.activity.title')}>
        {isEmpty ? null : (
          <TextButton label={t('common.seeAll')} onPress={() => navigation.navigate('Activity')} />
        )}
      </SectionHeader>
      {isEmpty ? (
        <Card padding="detailRows">
          <EmptyState
            isCompact
            illustration="activity"
            title={t('home.activity.emptyTitle')}
            message={t('home.activity.emptyMessage')}
          />
        </Card>
      ) : (
        <Card padding="listRows">
          {activities.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} />
          ))}
        </Card>
      )}
    </>
  );
}
