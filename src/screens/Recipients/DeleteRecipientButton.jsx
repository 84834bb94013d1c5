import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { IconButton } from '../../components/buttons/IconButton';
import { useSubmit } from '../../hooks/useSubmit';
import { useDeleteRecipientMutation } from '../../services/recipientsApi';
import { showSuccessToast } from '../../utils/toasts';

export function DeleteRecipientButton({ recipient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteRecipient] = useDeleteRecipientMutation();
  const { submit, isSubmitting, errorMessage, clearError } = useSubmit();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
    clearError();
  }

  function finishDeletion() {
    closeSheet();
    showSuccessToast(t('recipients.deletion.deleted'));
  }

  const confirmDeletion = () =>
    submit(() => deleteRecipient(recipient.id), {
      onSuccess: finishDeletion,
      navigate: () => navigation.popTo('Recipients', undefined, { merge: true }),
    });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('recipients.deletion.label')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        isLoading={isSubmitting}
        title={t('recipients.deletion.title')}
        message={t('recipients.deletion.message', { name: recipient.name })}
        confirmLabel={t('recipients.deletion.confirm')}
        errorMessage={errorMessage}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
