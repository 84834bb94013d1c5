import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { getPhoneUrl } from '../../utils/getPhoneUrl';
import { showErrorToast } from '../../utils/toasts';
import { TextButton } from '../buttons/TextButton';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { CodeField } from './CodeField';

function LostAccessButton() {
  const { t } = useTranslation();
  const { supportPhone } = useAppConfig();
  const { openUrl } = useDeviceServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function callSupport() {
    setIsSheetVisible(false);
    openUrl(getPhoneUrl(supportPhone)).catch(() =>
      showErrorToast(t('security.lostAccess.callFailed', { supportPhone })),
    );
  }

  return (
    <>
      <TextButton
        label={t('security.lostAccess.link')}
        onPress={() => setIsSheetVisible(true)}
        className="-mt-3 self-start"
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('security.lostAccess.title')}
        message={t('security.lostAccess.message', { supportPhone })}
        confirmLabel={t('security.lostAccess.call')}
        onConfirm={callSupport}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Takes a code from the authenticator app or, on request, a recovery code. */
export function SecondFactorField({ form, autoFocus, onSubmit }) {
  const { t } = useTranslation();
  const [isRecovery, setIsRecovery] = useState(false);

  function switchCodeType() {
    form.resetField('code');
    setIsRecovery(!isRecovery);
  }

  return (
    <>
      <CodeField
        // An open keyboard keeps its layout, so the field remounts.
        key={isRecovery}
        control={form.control}
        label={t(isRecovery ? 'security.code.recovery' : 'security.code.authenticator')}
        hint={isRecovery ? t('security.code.recoveryHint') : undefined}
        inputMode={isRecovery ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoFocus={autoFocus || isRecovery}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <TextButton
        label={t(isRecovery ? 'security.code.useAuthenticator' : 'security.code.useRecovery')}
        onPress={switchCodeType}
        className="-mt-1 self-start"
      />
      {isRecovery ? <LostAccessButton /> : null}
    </>
  );
}
