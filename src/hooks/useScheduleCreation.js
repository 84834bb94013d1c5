import { useTranslation } from 'react-i18next';
import { buildScheduleRequest } from '../services/schedulesApi';
import { useMoneyAction } from './useMoneyAction';
import { useResultNavigation } from './useResultNavigation';

/** Provides `createSchedule(fields)`, which asks for the biometric and ends on the result screen. */
export function useScheduleCreation() {
  const { t } = useTranslation();
  const showResult = useResultNavigation();
  const { submit, ...submission } = useMoneyAction();

  const createSchedule = (fields) =>
    submit(buildScheduleRequest(fields), {
      promptMessage: t('schedules.prompt'),
      navigate: (schedule) => showResult('ScheduleResult', { schedule }),
    });

  return { ...submission, createSchedule };
}
