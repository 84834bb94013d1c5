import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useScheduleCreation } from '../../../hooks/useScheduleCreation';

/** Schedules the transfer that `fields` describes. The wallet and the rate matter only on the day. */
export function ScheduleButton({ fields }) {
  const { t } = useTranslation();
  const { createSchedule, isSubmitting, errorMessage } = useScheduleCreation();

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      <Button
        icon="finger-print"
        label={t('schedules.submit.transfer')}
        isLoading={isSubmitting}
        onPress={() => createSchedule({ type: 'transfer', ...fields })}
      />
    </>
  );
}
