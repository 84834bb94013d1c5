import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormErrors } from '../../hooks/useFormErrors';
import {
  useCheckRecipientNameMutation,
  useSaveRecipientMutation,
} from '../../services/recipientsApi';
import { showSuccessToast } from '../../utils/toasts';

/**
 * Checks the name, then saves. If the provider names the account holder, `nameCheck` holds the
 * result and the save waits for `confirmName`.
 */
export function useRecipientSubmission({ form, recipientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [checkRecipientName] = useCheckRecipientNameMutation();
  const [saveRecipient] = useSaveRecipientMutation();
  const { showApiError } = useFormErrors(form);
  const [nameCheck, setNameCheck] = useState(null);

  async function saveValues(values) {
    setNameCheck(null);
    const { data: recipient, error } = await saveRecipient({ recipientId, data: values });
    if (error) {
      showApiError(error);
      return;
    }
    showSuccessToast(t('recipients.form.saved'));
    const isOpenedFromList = navigation.getState().routes.at(-2).name === 'Recipients';
    if (isOpenedFromList) navigation.popTo('Recipients', undefined, { merge: true });
    else navigation.replace('SendQuote', { recipientId: recipient.id });
  }

  async function checkValues(values) {
    const { data, error } = await checkRecipientName(values);
    if (error) showApiError(error);
    else if (data.result === 'unavailable') await saveValues(values);
    else setNameCheck({ ...data, values });
  }

  return {
    submitForm: form.handleSubmit(checkValues),
    nameCheck,
    confirmName: form.handleSubmit(() => saveValues(nameCheck.values)),
    dismissNameCheck: () => setNameCheck(null),
  };
}
