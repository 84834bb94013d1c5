import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../features/networkSlice';
import { Notice } from './Notice';

export function OfflineBanner({ className }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) return null;

  return (
    <View className={className}>
      <Notice icon="cloud-offline-outline" message={t('common.offline')} />
    </View>
  );
}
