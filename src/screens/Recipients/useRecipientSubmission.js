import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useChoiceParams } from '../../hooks/useOpenQuote';
import { useSubmit } from '../../hooks/useSubmit';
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
  const { scheduleLeadDays } = useChoiceParams();
  const [checkRecipientName] = useCheckRecipientNameMutation();
  const [saveRecipient] = useSaveRecipientMutation();
  const { showApiError } = useFormErrors(form);
  const { submit } = useSubmit();
  const [nameCheck, setNameCheck] = useState(null);

  function leaveForm(recipient) {
    const { name } = navigation.getState().routes.at(-2);
    if (['Recipients', 'RecipientDetail'].includes(name))
      navigation.popTo(name, undefined, { merge: true });
    else navigation.replace('SendQuote', { recipientId: recipient.id, scheduleLeadDays });
  }

  function saveValues(values) {
    setNameCheck(null);
    const sendRequest = () => saveRecipient({ recipientId, data: values });
    return submit(sendRequest, {
      findResult: sendRequest,
      onSuccess: () => showSuccessToast(t('recipients.form.saved')),
      navigate: leaveForm,
      onError: showApiError,
    });
  }

  async function checkValues(values) {
    const { data } = await submit(() => checkRecipientName(values), { onError: showApiError });
    if (data?.result === 'unavailable') await saveValues(values);
    else if (data) setNameCheck({ ...data, values });
  }

  return {
    submitForm: form.handleSubmit(checkValues),
    nameCheck,
    confirmName: form.handleSubmit(() => saveValues(nameCheck.values)),
    dismissNameCheck: () => setNameCheck(null),
  };
}
