import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../features/networkSlice';
import { useIsScreenSubmitting } from '../../hooks/useSubmit';
import { Button } from '../buttons/Button';
import { FooterHint } from './FooterHint';
import { Notice } from '../feedback/Notice';

/** The submit button of a form that moves no money, under the form's error or the offline reason. */
export function FormFooter({ control, label, onSubmit }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isSubmitting = useIsScreenSubmitting();
  const { errors } = useFormState({ control });
  return (
    <>
      {isOnline ? (
        <Notice tone="negative" message={errors.root?.message} />
      ) : (
        <FooterHint message={t('common.offline')} />
      )}
      <Button label={label} isDisabled={!isOnline} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );
}
