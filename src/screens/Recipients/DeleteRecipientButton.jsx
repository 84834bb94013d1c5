import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { IconButton } from '../../components/buttons/IconButton';
import { useDeleteRecipientMutation } from '../../services/recipientsApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { showSuccessToast } from '../../utils/toasts';

export function DeleteRecipientButton({ recipient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteRecipient, { error, isLoading, reset }] = useDeleteRecipientMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
    reset();
  }

  async function confirmDeletion() {
    const result = await deleteRecipient(recipient.id);
    if (result.error) return;
    closeSheet();
    showSuccessToast(t('recipients.deletion.deleted'));
    navigation.popTo('Recipients', undefined, { merge: true });
  }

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
        isLoading={isLoading}
        title={t('recipients.deletion.title')}
        message={t('recipients.deletion.message', { name: recipient.name })}
        confirmLabel={t('recipients.deletion.confirm')}
        errorMessage={error && getErrorMessage(t, error)}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
