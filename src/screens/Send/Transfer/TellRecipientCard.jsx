import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Card } from '../../../components/layout/Card';
import { ListRow, useRowSpacingClasses } from '../../../components/rows/ListRow';
import { Text } from '../../../components/text/Text';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { getFirstName } from '../../../utils/names';
import { isPaidFor } from '../transferStatus';

/** Renders only for a paid transfer to a saved recipient. Another user is notified in their app. */
export function TellRecipientCard({ transfer }) {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const { formatPayout } = useTransferFormatters();
  const spacingClasses = useRowSpacingClasses();
  const { trackingUrl, recipientId, recipient } = transfer;
  if (!trackingUrl || !recipientId || !isPaidFor(transfer)) return null;

  const name = getFirstName(recipient.name);
  const message = t('send.tell.message', { name, amount: formatPayout(transfer) });

  return (
    <Card padding="listRows">
      <ListRow
        leading={<IconCircle tone="positive" icon="chatbubbles-outline" />}
        title={t('send.tell.title', { name })}
        subtitle={t('send.tell.subtitle')}
      />
      <View className={`pb-3 ${spacingClasses}`}>
        <View className="rounded-2xl bg-surfaceMuted px-4 py-3">
          <Text>{message}</Text>
          <Text variant="row" color="positive" numberOfLines={1}>
            {trackingUrl.replace(/^https?:\/\//, '')}
          </Text>
        </View>
        <Button
          isCompact
          variant="contrast"
          icon="share-outline"
          label={t('send.tell.share')}
          onPress={() => shareText(`${message} ${trackingUrl}`)}
        />
      </View>
    </Card>
  );
}
