import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { CaseTextField } from '../../../components/help/CaseTextField';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { createResultFinder } from '../../../utils/lostResponses';

/**
 * Adds an item to the `notes` or `messages` of a case, as `listName` says. `textKey` holds its
 * `label`, `hint`, `required` and `add` text.
 */
export function CaseTextForm({ caseQuery, listName, textKey, onSubmit }) {
  const { t } = useTranslation();
  const knownItemCount = caseQuery.currentData[listName].length;
  const findResult = ({ text }) =>
    createResultFinder(caseQuery, (staffCase) =>
      staffCase[listName].slice(knownItemCount).some((item) => item.text === text.trim()),
    )();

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
