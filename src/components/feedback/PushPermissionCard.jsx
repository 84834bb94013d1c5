import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../buttons/Button';
import { Card } from '../layout/Card';
import { IconCircle } from '../graphics/IconCircle';
import { Text } from '../text/Text';

/** Offers push notifications while the system can still prompt for the permission. */
export function PushPermissionCard({ title, message }) {
  const { t } = useTranslation();
  const { isPushEnabled } = useCurrentUser();
  const { permission, enablePush } = usePushRegistration();
  // Android leaves the permission undetermined after a first refusal.
  const [hasPrompted, setHasPrompted] = useState(false);

  async function handlePress() {
    const permissionStatus = await enablePush();
    setHasPrompted(true);
    if (permissionStatus === 'granted') showSuccessToast(t('notifications.permission.granted'));
  }

  if (permission !== 'undetermined' || !isPushEnabled || hasPrompted) return null;
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <IconCircle tone="positive" icon="notifications-outline" />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{title ?? t('notifications.permission.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {message ?? t('notifications.permission.message')}
          </Text>
        </View>
      </View>
      <Button
        isCompact
        variant="muted"
        label={t('notifications.permission.enable')}
        onPress={handlePress}
      />
    </Card>
  );
}
