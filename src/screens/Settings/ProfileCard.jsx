import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';

export function ProfileCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { legalName, email, handle, createdAt } = useCurrentUser();

  return (
    <View className="flex-row items-center gap-4 rounded-card bg-primary p-5">
      <Avatar variant="onPrimary" size={60} name={legalName ?? email} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" color="onPrimary">
          {legalName ?? `@${handle}`}
        </Text>
        <Text variant="caption" weight="medium" color="onPrimary">
          {email}
        </Text>
        <Text variant="caption" color="onPrimary">
          {t('settings.joined', { date: formatDate(createdAt) })}
        </Text>
      </View>
    </View>
  );
}
