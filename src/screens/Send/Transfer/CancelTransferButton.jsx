import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { selectIsOnline } from '../../../features/networkSlice';
import { useSubmit } from '../../../hooks/useSubmit';
import { useCancelTransferMutation } from '../../../services/transfersApi';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { getFirstName } from '../../../utils/names';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';
import { getTextContext } from '../transferStatus';

export function CancelTransferButton({ transfer }) {
  const { id, status, sendAud, sourceAsset, recipient } = transfer;
  const context = getTextContext(transfer);
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelTransfer] = useCancelTransferMutation();
  const { submit, isSubmitting, errorMessage, clearError } = useSubmit();
  const paidKey = sourceAsset ? 'sale' : 'paid';

  function closeSheet() {
    clearError();
    setIsConfirming(false);
  }

  function confirmCancellation() {
    submit(() => cancelTransfer(id), {
      findResult: () => cancelTransfer(id),
      onSuccess() {
        closeSheet();
        showSuccessToast(t('send.result.cancelled.title', { context }));
      },
      // This refusal removes the button and its sheet, so the sheet cannot show it.
      onError(error) {
        if (error.code === 'transfer_not_cancellable') showErrorToast(getErrorMessage(t, error));
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('send.cancellation.action', { context })}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('send.cancellation.title', { context })}
        message={t(`send.cancellation.messages.${status === 'created' ? 'unpaid' : paidKey}`, {
          name: getFirstName(recipient.name),
          sendAud,
          sourceAsset,
          context,
        })}
        confirmLabel={t('send.cancellation.confirm')}
        cancelLabel={t('send.cancellation.keep', { context })}
        errorMessage={errorMessage}
        isLoading={isSubmitting}
        onConfirm={confirmCancellation}
        onClose={closeSheet}
      />
    </>
  );
}
