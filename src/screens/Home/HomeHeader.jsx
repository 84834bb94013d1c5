import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/graphics/Avatar';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/text/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getFirstName } from '../../utils/names';

const MAXIMUM_BADGE_COUNT = 9;

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function NotificationsButton({ unreadCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <IconButton
        variant="onPrimary"
        icon="notifications-outline"
        label={
          unreadCount > 0
            ? t('home.unreadNotifications', { count: unreadCount })
            : t('home.notifications')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 ? (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-onPrimary px-1"
        >
          <Text variant="micro" weight="bold" color="primary">
            {unreadCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function HomeHeader({ unreadCount = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { legalName, email } = useCurrentUser();

  return (
    <View className="bg-primary" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-5 py-3">
        <Pressable
          role="button"
          aria-label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
          className="active:opacity-70"
        >
          <Avatar variant="onPrimary" size={44} name={legalName ?? email} />
        </Pressable>
        <View className="flex-1">
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {t(`home.greeting.${getDayPeriod()}`)}
          </Text>
          <Text role="heading" variant="heading" color="onPrimary" numberOfLines={1}>
            {legalName ? getFirstName(legalName) : t('home.welcome')}
          </Text>
        </View>
        <NotificationsButton unreadCount={unreadCount} />
      </View>
    </View>
  );
}
