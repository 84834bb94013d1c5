import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { Button } from '../components/buttons/Button';
import { Text } from '../components/text/Text';
import { ContactCard } from '../components/help/ContactCard';
import { Faq } from '../components/help/Faq';
import { FullScreenMessage } from './FullScreenMessage';

/** The part of Support that shows nothing of the account. */
export function LockedSupport({ onClose }) {
  const { t } = useTranslation();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <FullScreenMessage
      footer={<Button variant="secondary" label={t('common.back')} onPress={onClose} />}
    >
      <View className="gap-3 py-4">
        <Text role="heading" variant="title">
          {t('common.support')}
        </Text>
        <ContactCard />
        <Faq />
      </View>
    </FullScreenMessage>
  );
}
