import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Notice } from '../../../components/feedback/Notice';
import { CodeField } from '../../../components/forms/CodeField';
import { FormFooter } from '../../../components/forms/FormFooter';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import palettes from '../../../constants/colors.json';
import { consoleUnlocked } from '../../../features/consoleLockSlice';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  useEnableSecondFactorMutation,
  useGetSecondFactorQuery,
} from '../../../services/securityApi';
import { createResultFinder } from '../../../utils/lostResponses';

const QR_CODE_SIZE = 220;
const QR_CODE_MARGIN = 24;
const KEY_GROUP_PATTERN = /.{4}/g;

function QrCodeButton({ uri }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="muted"
        icon="qr-code-outline"
        label={t('security.setup.qrCode')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('security.setup.qrCode')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textSecondary">{t('security.setup.qrCodeMessage')}</Text>
        <View
          accessible
          role="img"
          aria-label={t('security.setup.qrCode')}
          className="my-2 self-center overflow-hidden rounded-card"
        >
          <QRCode
            value={uri}
            size={QR_CODE_SIZE}
            quietZone={QR_CODE_MARGIN}
            color={palettes.light.text}
            backgroundColor={palettes.light.surface}
          />
        </View>
      </Sheet>
    </>
  );
}

/** A phone cannot scan its own screen, so the link and the key come before the QR code. */
function KeyCard({ secret, uri }) {
  const { t } = useTranslation();
  const { openUrl } = useDeviceServices();
  const copyText = useCopyText();
  const [isAppMissing, setIsAppMissing] = useState(false);

  function openAuthenticator() {
    setIsAppMissing(false);
    openUrl(uri).catch(() => setIsAppMissing(true));
  }

  return (
    <Card className="gap-3">
      <Button
        variant="contrast"
        icon="open-outline"
        label={t('security.setup.open')}
        onPress={openAuthenticator}
      />
      <Notice message={isAppMissing ? t('security.setup.noApp') : null} />
      <Text variant="caption" color="textSecondary" className="mt-1 text-center">
        {t('security.setup.keyLabel')}
      </Text>
      <Text selectable isNumeric variant="section" className="max-w-56 self-center text-center">
        {secret.match(KEY_GROUP_PATTERN).join(' ')}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="muted"
          icon="copy-outline"
          label={t('security.setup.copyKey')}
          onPress={() => copyText(secret)}
        />
        <QrCodeButton uri={uri} />
      </ButtonRow>
    </Card>
  );
}

/** Hands the secret of `setup` to an authenticator app, and turns it on with that app's code. */
export function AuthenticatorForm({ setup, onEnabled }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { code: '' } });
  const query = useGetSecondFactorQuery();
  const [enableSecondFactor] = useEnableSecondFactorMutation();

  const { submitForm } = useFormSubmit(form, enableSecondFactor, {
    findResult: createResultFinder(
      query,
      ({ isEnabled, isSetupPending }) => isEnabled && !isSetupPending,
    ),
    onSuccess() {
      dispatch(consoleUnlocked());
      onEnabled();
    },
  });

  return (
    <Screen
      title={t('security.twoStep.title')}
      footer={
        <FormFooter
          control={form.control}
          label={t('security.setup.submit')}
          onSubmit={submitForm}
        />
      }
    >
      <SectionHeader title={t('security.setup.addTitle')} />
      <KeyCard secret={setup.secret} uri={setup.uri} />
      <SectionHeader title={t('security.setup.codeTitle')} />
      <CodeField
        control={form.control}
        label={t('security.code.authenticator')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
