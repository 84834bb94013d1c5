import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CaseTextField } from '../../../components/help/CaseTextField';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAddCustomerNoteMutation } from '../../../services/customersApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { showSuccessToast } from '../../../utils/toasts';

/** A typed note survives an error and a dismissal. */
export function NoteSheet({ customerId, notesQuery, isVisible, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: '' } });
  const [addNote] = useAddCustomerNoteMutation();

  const findNote = ({ text }) =>
    createResultFinder(notesQuery, ({ pages }) => pages[0].items[0]?.text === text.trim())();

  function finishNote() {
    form.reset();
    onClose();
    showSuccessToast(t('customer.note.success'));
  }

  const { submitForm, isSubmitting, formErrorMessage } = useFormSubmit(
    form,
    ({ text }) => addNote({ id: customerId, text }),
    { findResult: findNote, onSuccess: finishNote },
  );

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
