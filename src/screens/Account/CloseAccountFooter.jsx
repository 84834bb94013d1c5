import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { FooterHint } from '../../components/forms/FooterHint';
import { selectIsOnline } from '../../features/networkSlice';
import { sessionEnded } from '../../features/sessionSlice';
import { useSubmit } from '../../hooks/useSubmit';
import { useCloseAccountMutation } from '../../services/closureApi';

export function CloseAccountFooter({ canClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [closeAccount] = useCloseAccountMutation();
  const { submit, isSubmitting, errorMessage, clearError } = useSubmit();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isDisabled = !isOnline || !canClose;

  function openSheet() {
    clearError();
    setIsSheetVisible(true);
  }

  const endSession = () => dispatch(sessionEnded('account_closed'));

  return (
    <>
      {isDisabled ? (
        <FooterHint message={isOnline ? t('account.close.blockedHint') : t('common.offline')} />
      ) : null}
      <Button
        variant="destructive"
        label={t('account.close.submit')}
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        title={t('account.close.question')}
        message={t('account.close.consequence')}
        confirmLabel={t('account.close.confirm')}
        cancelLabel={t('account.close.cancel')}
        errorMessage={errorMessage}
        isLoading={isSubmitting}
        onConfirm={() => submit(closeAccount, { findResult: closeAccount, onSuccess: endSession })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
