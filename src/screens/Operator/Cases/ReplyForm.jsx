import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { CaseTextField } from '../../../components/help/CaseTextField';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useReplyToCaseMutation } from '../../../services/operatorApi';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';
import { createTextFinder } from './createTextFinder';

export function ReplyForm({ caseQuery }) {
  const { t } = useTranslation();
  const { id, customer } = caseQuery.currentData;
  const [replyToCase] = useReplyToCaseMutation();
  const disabledReason = useDecisionDisabledReason([customer.id]);

  const form = useForm({ defaultValues: { text: '' } });
  const { submitForm, isSubmitting, formErrorMessage } = useFormSubmit(
    form,
    ({ text }) => replyToCase({ id, text }),
    { findResult: createTextFinder(caseQuery, 'messages'), onSuccess: () => form.reset() },
  );

  return (
    <>
      <CaseTextField
        control={form.control}
        label={t('cases.replies.label')}
        hint={t('cases.replies.hint')}
        requiredMessage={t('cases.replies.required')}
      />
      <Notice tone="negative" message={formErrorMessage} />
      <Button
        isCompact
        icon="send"
        label={t('cases.replies.add')}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </>
  );
}
