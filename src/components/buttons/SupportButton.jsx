import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** A header action that opens Support, optionally about the transfer `reference`. */
export function SupportButton({ label, reference }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="headset-outline"
      label={label ?? t('common.support')}
      onPress={() => navigation.navigate('Support', { reference })}
    />
  );
}
