import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CaseTextField } from '../../components/help/CaseTextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showSuccessToast } from '../../utils/toasts';

/** Sends `{ text }` with `onSubmit`. A typed note survives an error and a dismissal. */
export function NoteSheet({ isVisible, onSubmit, findResult, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: '' } });

  function finishNote() {
    form.reset();
    onClose();
    showSuccessToast(t('customer.note.success'));
  }

  const { submitForm, isSubmitting, formErrorMessage } = useFormSubmit(form, onSubmit, {
    findResult,
    onSuccess: finishNote,
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('customer.note.action')}
      message={t('customer.note.message')}
      confirmLabel={t('customer.note.confirm')}
      errorMessage={formErrorMessage}
      isLoading={isSubmitting}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <CaseTextField
        control={form.control}
        label={t('customer.records.note')}
        requiredMessage={t('cases.notes.required')}
      />
    </ConfirmSheet>
  );
}
