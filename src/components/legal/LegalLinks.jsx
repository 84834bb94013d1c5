import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useGetConfigQuery } from '../../services/configApi';
import { showErrorToast } from '../../utils/toasts';
import { Text } from '../text/Text';

function FooterLink({ label, onPress }) {
  return (
    <Pressable
      role="link"
      onPress={() => onPress()}
      className="min-h-11 justify-center px-2.5 active:opacity-60"
    >
      <Text variant="caption" weight="medium" color="textSecondary" className="underline">
        {label}
      </Text>
    </Pressable>
  );
}

/** Links to the privacy policy and the terms under an optional `message`, and with `hasHelp`, to Support. */
export function LegalLinks({ message, hasHelp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openUrl } = useDeviceServices();
  const { data, refetch } = useGetConfigQuery(undefined, { refetchOnMountOrArgChange: false });

  async function openDocument(urlKey) {
    try {
      const config = data ?? (await refetch().unwrap());
      await openUrl(config.legal[urlKey]);
    } catch {
      showErrorToast(t('support.documents.failed'));
    }
  }

  return (
    <View>
      {message ? (
        <Text variant="caption" color="textSecondary" className="mt-2 text-center">
          {message}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap justify-center">
        {hasHelp ? (
          <FooterLink
            label={t('support.documents.help')}
            onPress={() => navigation.navigate('Support')}
          />
        ) : null}
        <FooterLink
          label={t('support.documents.privacy')}
          onPress={() => openDocument('privacyPolicyUrl')}
        />
        <FooterLink label={t('support.documents.terms')} onPress={() => openDocument('termsUrl')} />
      </View>
    </View>
  );
}
