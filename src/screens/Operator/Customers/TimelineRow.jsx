import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ActivityRow } from '../../../components/rows/ActivityRow';
import { ListRow } from '../../../components/rows/ListRow';
import { getAssetName } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';
import { getHeldFunds, getOrderKind } from '../../../utils/orders';
import { useAuditEntrySummary } from '../AuditLog/useAuditEntrySummary';

function NoteRow({ item: { text, createdAt }, onPress }) {
  const { t } = useTranslation();
  const time = useFormatters().formatShortTimestamp(createdAt);
  return (
    <ListRow
      leading={<IconCircle icon="create-outline" />}
      title={text}
      subtitle={`${t('customer.records.note')} · ${time}`}
      onPress={onPress}
    />
  );
}

function StaffActionRow({ item: entry, onPress }) {
  const { t } = useTranslation();
  const { title, icon, tone } = useAuditEntrySummary(entry);
  const time = useFormatters().formatShortTimestamp(entry.createdAt);
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={`${t('customer.staff')} · ${time}`}
      onPress={onPress}
    />
  );
}

function OrderRow({ item: order, onPress }) {
  const { t } = useTranslation();
  const { formatAmount, formatShortTimestamp } = useFormatters();
  const { base, status, createdAt } = order;
  return (
    <ListRow
      leading={<AssetIcon asset={base} />}
      title={`${t(`orders.kinds.${getOrderKind(order)}`)} · ${getAssetName(base)}`}
      subtitle={`${t(`orders.statuses.${status}`)} · ${formatShortTimestamp(createdAt)}`}
      value={formatAmount(...getHeldFunds(order))}
      onPress={onPress}
    />
  );
}

function SignInRow({ item: { deviceModel, createdAt }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle icon="phone-portrait-outline" />}
      title={deviceModel ? t('customer.signedInOn', { deviceModel }) : t('customer.signedIn')}
      subtitle={useFormatters().formatShortTimestamp(createdAt)}
      onPress={onPress}
    />
  );
}

const ROWS = {
  activity: ({ item, onPress }) => <ActivityRow isForStaff activity={item} onPress={onPress} />,
  note: NoteRow,
  auditEntry: StaffActionRow,
  order: OrderRow,
  signIn: SignInRow,
};

/** @param {{ event: import('../../../services/customersApi').TimelineEvent }} props */
export function EventRow({ event, onPress }) {
  const { t } = useTranslation();
  const Row = ROWS[event.type];
  if (!Row) return <ListRow leading={<IconCircle />} title={t('common.unknownValue')} />;
  return <Row item={event[event.type]} onPress={onPress} />;
}

export function TimelineRow({ customerId, event }) {
  const navigation = useNavigation();
  const route =
    event.activity?.type === 'transfer'
      ? ['OperatorTransfer', { transferId: event.activity.resourceId }]
      : ['OperatorRecord', { customerId, eventId: event.id }];
  return <EventRow event={event} onPress={() => navigation.navigate(...route)} />;
}
