import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { CaseTextField } from '../../../components/help/CaseTextField';
import { useFormSubmit } from '../../../hooks/useFormSubmit';

/** Adds a note or a reply. `textKey` holds its `label`, `hint`, `required` and `add` text. */
export function CaseTextForm({ textKey, onSubmit, findResult }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: '' } });
  const { submitForm, isSubmitting, formErrorMessage } = useFormSubmit(form, onSubmit, {
    findResult,
    onSuccess: () => form.reset(),
  });

  return (
    <>
      <CaseTextField
        control={form.control}
        label={t(`${textKey}.label`)}
        hint={t(`${textKey}.hint`)}
        requiredMessage={t(`${textKey}.required`)}
      />
      <Notice tone="negative" message={formErrorMessage} />
      <Button
        isCompact
        variant="secondary"
        label={t(`${textKey}.add`)}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </>
  );
}
