import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/graphics/Avatar';
import { Text } from '../../components/text/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';

export function ProfileCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { legalName, email, handle, createdAt } = useCurrentUser();

  return (
    <View className="items-center gap-0.5 rounded-card bg-primary p-5">
      <Avatar variant="onPrimary" size={64} name={legalName ?? email} />
      <Text variant="heading" color="onPrimary" className="mt-2 max-w-full text-center">
        {legalName ?? `@${handle}`}
      </Text>
      <Text variant="caption" weight="medium" color="onPrimary" className="max-w-full text-center">
        {email}
      </Text>
      <View className="mt-2 rounded-full bg-primaryMuted px-3 py-1">
        <Text variant="caption" weight="medium" color="onPrimary" className="text-center">
          {t('settings.joined', { date: formatDate(createdAt) })}
        </Text>
      </View>
    </View>
  );
}
