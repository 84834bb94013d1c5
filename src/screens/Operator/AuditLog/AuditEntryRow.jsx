import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRoomForIcon } from '../../../hooks/useHasRoomForIcon';
import { useAuditEntrySummary } from './useAuditEntrySummary';

/** @param {{ entry: import('../../../services/operatorApi').AuditEntry }} props */
export function AuditEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const hasRoomForIcon = useHasRoomForIcon();
  const { details, operatorEmail, customerEmail, createdAt } = entry;
  const { title, icon, tone, route } = useAuditEntrySummary(entry);
  const { reference, amountAud } = details;
  const summary = [reference, amountAud && formatters.formatAud(amountAud)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      disabled={!route}
      onPress={() => navigation.navigate(...route)}
      className="flex-row gap-3 px-4 py-3 active:opacity-60"
    >
      {hasRoomForIcon ? <IconCircle icon={icon} tone={tone} /> : null}
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="row">{title}</Text>
        {summary ? (
          <Text variant="caption" weight="semibold">
            {summary}
          </Text>
        ) : null}
        {customerEmail ? <Text variant="caption">{customerEmail}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {t('operator.audit.author', { time: formatters.formatTime(createdAt), operatorEmail })}
        </Text>
        {details.reason ? (
          <View className="mt-1.5 rounded-xl bg-surfaceMuted px-3 py-2">
            <Text variant="caption">{details.reason}</Text>
          </View>
        ) : null}
      </View>
    </Pressable>
  );
}
