import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { IconCircle } from '../../components/graphics/IconCircle';
import { useRowSpacingClasses } from '../../components/rows/ListRow';
import { Text } from '../../components/text/Text';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getNotificationRoute } from '../../utils/getNotificationRoute';

const SKIPPED_ICON = { icon: 'play-skip-forward-outline', tone: 'warning' };
const WRITE_OFF_ICON = { icon: 'checkmark-done-outline', tone: 'positive' };
const ICONS = {
  transfer_paid_out: { icon: 'checkmark', tone: 'positive' },
  transfer_refunded: { icon: 'arrow-undo-outline', tone: 'warning' },
  transfer_failed: { icon: 'card-outline', tone: 'negative' },
  transfer_payment_late: { icon: 'wallet-outline', tone: 'warning' },
  transfer_received: { icon: 'arrow-down', tone: 'positive' },
  withdrawal_paid_out: { icon: 'business-outline', tone: 'positive' },
  withdrawal_refunded: { icon: 'arrow-undo-outline', tone: 'warning' },
  cash_ready: { icon: 'cash-outline', tone: 'positive' },
  funding_credited: { icon: 'card-outline', tone: 'positive' },
  funding_failed: { icon: 'card-outline', tone: 'negative' },
  deposit_credited: { icon: 'business-outline', tone: 'positive' },
  deposit_reversed: { icon: 'business-outline', tone: 'negative' },
  chargeback_opened: { icon: 'arrow-undo-outline', tone: 'negative' },
  chargeback_reversed: { icon: 'arrow-redo-outline', tone: 'positive' },
  card_refund_failed: { icon: 'card-outline', tone: 'negative' },
  correction_debited: { icon: 'arrow-undo-outline', tone: 'warning' },
  correction_credited: { icon: 'arrow-redo-outline', tone: 'positive' },
  chargeback_written_off: WRITE_OFF_ICON,
  correction_written_off: WRITE_OFF_ICON,
  kyc_approved: { icon: 'shield-checkmark-outline', tone: 'positive' },
  kyc_rejected: { icon: 'alert-circle-outline', tone: 'negative' },
  name_change_approved: { icon: 'id-card-outline', tone: 'positive' },
  name_change_rejected: { icon: 'id-card-outline', tone: 'negative' },
  case_replied: { icon: 'chatbubble-ellipses-outline', tone: 'positive' },
  recall_opened: { icon: 'arrow-undo-outline' },
  case_closed: { icon: 'checkmark-done-outline' },
  otc_quoted: { icon: 'pricetag-outline', tone: 'warning' },
  otc_declined: { icon: 'close', tone: 'negative' },
  otc_expired: { icon: 'time-outline', tone: 'warning' },
  order_filled: { icon: 'flag-outline', tone: 'positive' },
  order_expired: { icon: 'time-outline', tone: 'warning' },
  rate_alert_fired: { icon: 'trending-up', tone: 'positive' },
  price_alert_fired: { icon: 'pulse', tone: 'positive' },
  recurring_buy_completed: { icon: 'repeat', tone: 'positive' },
  schedule_balance_low: { icon: 'wallet-outline', tone: 'warning' },
  schedule_paused: { icon: 'pause', tone: 'warning' },
  schedule_skipped_balance: SKIPPED_ICON,
  schedule_skipped_limit: SKIPPED_ICON,
  schedule_skipped_account: SKIPPED_ICON,
  schedule_skipped_recipient: SKIPPED_ICON,
  schedule_skipped_rate: SKIPPED_ICON,
  schedule_skipped_late: SKIPPED_ICON,
  interest_paid: { icon: 'sparkles-outline', tone: 'positive' },
};

/** @param {{ notification: import('../../services/notificationsApi').Notification }} props */
export function NotificationRow({ notification }) {
  const navigation = useNavigation();
  const { formatShortTimestamp } = useFormatters();
  const isLargeText = useIsLargeText();
  const spacingClasses = useRowSpacingClasses();
  const formatBalance = useBalanceFormatter();
  const { type, title, body, counterpartyName, amount, currency, createdAt } = notification;
  const summary = [
    amount && formatBalance(amount, currency, { isAbbreviated: true }),
    counterpartyName,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(...getNotificationRoute(notification))}
      className={clsx('flex-row py-3 active:opacity-60', spacingClasses)}
    >
      <IconCircle {...ICONS[type]} />
      <View className="flex-1 justify-center gap-0.5">
        <View className={clsx(!isLargeText && 'flex-row items-baseline gap-2')}>
          <Text variant="row" className="shrink grow">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" className="shrink-0">
            {formatShortTimestamp(createdAt)}
          </Text>
        </View>
        {summary ? (
          <Text variant="caption" weight="medium">
            {summary}
          </Text>
        ) : null}
        <Text variant="caption" color="textSecondary">
          {body}
        </Text>
      </View>
    </Pressable>
  );
}
