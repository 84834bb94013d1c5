import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PushPermissionCard } from '../../components/feedback/PushPermissionCard';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { getFirstName } from '../../utils/names';
import { getFixedAmount } from '../../utils/schedules';
import { ScheduleTerms } from './ScheduleTerms';

export function ScheduleResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { schedule } = route.params;
  const { id: scheduleId, type, recipient, asset } = schedule;

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('schedules.result.view')}
        onPress={() => navigation.replace('ScheduleDetail', { scheduleId })}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen variant="result" footer={footer}>
      <ResultHeader
        icon="calendar"
        badges={[recipient?.countryCode ?? asset]}
        title={t(`schedules.result.${type}.title`)}
        amount={formatAmount(...getFixedAmount(schedule))}
        message={t(`schedules.result.${type}.message`, {
          name: recipient ? getFirstName(recipient.name) : asset,
        })}
      />
      <ScheduleTerms schedule={schedule} />
      <PushPermissionCard
        title={t('schedules.result.pushTitle')}
        message={t('schedules.result.pushMessage')}
      />
    </Screen>
  );
}
