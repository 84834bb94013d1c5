import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { OptionRow } from '../../components/rows/OptionRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { signOut } from '../../services/signOut';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <OptionRow
        icon="log-out-outline"
        title={t('common.signOut')}
        hasChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
