import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { DarkCard } from '../layout/DarkCard';
import { CopyableDetailRow } from '../rows/DetailRow';
import { Notice } from '../feedback/Notice';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useCopyText } from '../../hooks/useCopyText';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { getPhoneUrl } from '../../utils/getPhoneUrl';

function useContactChannels(reference) {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = useAppConfig();
  const subject = reference
    ? t('support.contact.transferSubject', { reference })
    : t('support.contact.subject');

  return {
    phone: {
      address: supportPhone,
      url: getPhoneUrl(supportPhone),
      failureMessage: t('support.contact.callFailed', { supportPhone }),
    },
    email: {
      address: supportEmail,
      url: `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`,
      failureMessage: t('support.contact.emailFailed', { supportEmail }),
    },
  };
}

/** Needs no server, so it also works offline. `reference` names the transfer in question. */
export function ContactCard({ reference }) {
  const { t, i18n } = useTranslation();
  const { supportHours } = useAppConfig();
  const { openUrl } = useDeviceServices();
  const copyText = useCopyText();
  const { phone, email } = useContactChannels(reference);
  const [failedChannel, setFailedChannel] = useState(null);

  function openChannel(channel) {
    setFailedChannel(null);
    openUrl(channel.url).catch(() => setFailedChannel(channel));
  }

  return (
    <>
      <DarkCard className="gap-3.5">
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {t('support.contact.title')}
          </Text>
          <Text color="textSecondary">
            {reference ? t('support.contact.transferMessage') : t('support.contact.message')}
          </Text>
          <View className="mt-1 flex-row items-center gap-1.5">
            <Icon name="time-outline" size={16} color="primary" />
            <Text variant="caption" weight="medium" className="flex-1">
              {supportHours[i18n.language]}
            </Text>
          </View>
          {reference ? (
            <CopyableDetailRow label={t('send.labels.reference')} value={reference} />
          ) : null}
        </View>
        <ButtonRow>
          <Button
            isCompact
            icon="call"
            label={t('support.contact.call')}
            onPress={() => openChannel(phone)}
          />
          <Button
            isCompact
            variant="outline"
            icon="mail-outline"
            label={t('support.contact.email')}
            onPress={() => openChannel(email)}
          />
        </ButtonRow>
        <Text selectable variant="caption" color="textSecondary" className="text-center">
          {`${phone.address} · ${email.address}`}
        </Text>
      </DarkCard>
      <Notice
        message={failedChannel?.failureMessage}
        onPress={() => copyText(failedChannel.address)}
      />
    </>
  );
}
