import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components/rows/ActivityRow';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconCircle } from '../../components/graphics/IconCircle';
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
            illustration={<IconCircle tone="positive" icon="wallet-outline" size={64} />}
            title={t('home.activity.emptyTitle')}
            message={t('home.activity.emptyMessage')}
          >
            <Button
              isCompact
              label={t('activity.actions.sendMoney')}
              onPress={() => navigation.navigate('Recipients')}
            />
          </EmptyState>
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
