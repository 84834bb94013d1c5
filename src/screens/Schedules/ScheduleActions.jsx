import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Notice } from '../../components/feedback/Notice';
import { FooterHint } from '../../components/forms/FooterHint';
import { selectIsOnline } from '../../features/networkSlice';
import { useAuthenticatedSubmit } from '../../hooks/useMoneyAction';
import { usePauseScheduleMutation, useResumeScheduleMutation } from '../../services/schedulesApi';
import { showSuccessToast } from '../../utils/toasts';

export function ScheduleActions({ schedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const [pauseSchedule] = usePauseScheduleMutation();
  const [resumeSchedule] = useResumeScheduleMutation();
  const { submit, isSubmitting, errorMessage, clearError } = useAuthenticatedSubmit();
  const isPaused = schedule.status === 'paused';

  const submitPause = () =>
    submit(() => pauseSchedule(schedule.id), {
      findResult: () => pauseSchedule(schedule.id),
      onSuccess: () => showSuccessToast(t('schedules.actions.paused')),
    });
  const submitResumption = () =>
    submit(() => resumeSchedule(schedule.id), {
      promptMessage: t('schedules.prompt'),
      findResult: () => resumeSchedule(schedule.id),
      onSuccess: () => showSuccessToast(t('schedules.actions.resumed')),
    });

  function openEditor() {
    clearError();
    navigation.navigate('ScheduleEdit', { schedule });
  }

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      <FooterHint message={isOnline ? null : t('common.offline')} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('schedules.actions.edit')}
          isDisabled={isSubmitting}
          onPress={openEditor}
        />
        <Button
          variant={isPaused ? 'primary' : 'contrast'}
          label={t(isPaused ? 'schedules.actions.resume' : 'schedules.actions.pause')}
          isDisabled={!isOnline}
          isLoading={isSubmitting}
          onPress={isPaused ? submitResumption : submitPause}
        />
      </ButtonRow>
    </>
  );
}
