import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import {
  getCardRefundRoute,
  getChargebackRoute,
  getCorrectionRoute,
  getDepositRoute,
  getFundingRoute,
  getInterestPaymentRoute,
  getTradeRoute,
  getTransferRoute,
  getVaultMoveRoute,
} from '../../utils/resourceRoutes';
import { AssetIcon } from '../graphics/AssetIcon';
import { Avatar } from '../graphics/Avatar';
import { IconCircle } from '../graphics/IconCircle';
import { ListRow } from './ListRow';

// These tables are by an event's subtype, or else its type.
const ICONS = {
  funding: { in: 'card-outline', out: 'card-outline' },
  transfer_payment: { in: 'card-outline' },
  bank_deposit: { in: 'business-outline', out: 'arrow-undo-outline' },
  withdrawal: { out: 'business-outline' },
  chargeback: { in: 'arrow-redo-outline', out: 'arrow-undo-outline' },
  repayment: { out: 'arrow-undo-outline' },
  correction: { in: 'arrow-redo-outline', out: 'arrow-undo-outline' },
  correction_repayment: { out: 'arrow-undo-outline' },
  vault: { in: 'lock-closed-outline', out: 'lock-open-outline' },
  interest: { in: 'sparkles-outline' },
  forfeiture: { out: 'remove-circle-outline' },
};

const DETAIL_ROUTES = {
  transfer: getTransferRoute,
  withdrawal: getTransferRoute,
  bank_deposit: getDepositRoute,
  funding: (id, { direction }) =>
    direction === 'in' ? getFundingRoute(id) : getCardRefundRoute(id),
  chargeback: getChargebackRoute,
  repayment: getChargebackRoute,
  correction: getCorrectionRoute,
  correction_repayment: getCorrectionRoute,
  trade: getTradeRoute,
  vault: getVaultMoveRoute,
  interest: getInterestPaymentRoute,
  forfeiture: (_id, activity) => ['ForfeitureDetail', { activity }],
};

/** Their counter amount is the change to what the user owes. */
const DEBT_CHANGE_TYPES = ['chargeback', 'correction', 'funding'];
const UNLABELLED_STATUSES = ['completed', 'succeeded'];
const SETTLED_STATUSES = [...UNLABELLED_STATUSES, 'paid_out'];
const REVERSED_STATUSES = ['failed', 'refunded', 'cancelled'];
const OPEN_STATUSES = ['created', 'processing', 'flagged', 'pending'];

function ActivityIcon({ type, activity }) {
  const { direction, currency, counterpartyName, counterpartyCountryCode } = activity;
  if (type === 'transfer')
    return <Avatar name={counterpartyName} countryCode={counterpartyCountryCode} />;
  if (type === 'trade') return <AssetIcon asset={currency} />;
  return <IconCircle icon={ICONS[type]?.[direction]} />;
}

/** A vault move or a reversed payment leaves the user's total unchanged, so it has no sign. */
function describeAmount({ type, direction, status, amount, currency }, formatAmount) {
  if (REVERSED_STATUSES.includes(status))
    return { text: formatAmount(amount, currency), color: 'textSecondary' };
  if (type === 'vault' || Number(amount) === 0)
    return { text: formatAmount(amount, currency), color: 'text' };
  if (direction === 'out') return { text: formatAmount(`-${amount}`, currency), color: 'text' };
  const color = SETTLED_STATUSES.includes(status) ? 'positive' : 'textSecondary';
  return { text: formatAmount(amount, currency, { isSigned: true }), color };
}

function formatCounterAmount(activity, formatAmount, t) {
  const { type, direction, currency, counterAmount, counterCurrency, valueAud } = activity;
  if (DEBT_CHANGE_TYPES.includes(type) && counterAmount)
    return t(`common.activity.debt.${direction}`, { amount: formatAmount(counterAmount, 'AUD') });
  if (counterAmount && counterCurrency !== currency)
    return formatAmount(counterAmount, counterCurrency);
  return currency === 'AUD' ? null : formatAmount(valueAud, 'AUD');
}

function getStatusLabel({ type, direction, status }, t) {
  if (type === 'transfer' && direction === 'in' && status === 'paid_out')
    return t('common.activity.received');
  return UNLABELLED_STATUSES.includes(status) ? null : t(`common.statuses.${status}`);
}

/**
 * With `isForStaff`, Hide balance does not apply, and `onPress` replaces the customer's screen.
 *
 * @param {{ activity: import('../../services/api').Schemas['Activity'], isDateHidden?: boolean }} props
 */
export function ActivityRow({ activity, isDateHidden, isForStaff, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const formatOwnBalance = useBalanceFormatter();
  const formatBalance = isForStaff ? formatters.formatAmount : formatOwnBalance;
  const formatListAmount = (value, code, options) =>
    formatBalance(value, code, { ...options, isAbbreviated: true });
  const { direction, status, currency, counterpartyName, createdAt } = activity;
  const type = activity.subtype ?? activity.type;

  const detailRoute = DETAIL_ROUTES[type]?.(activity.resourceId, activity);
  const amount = describeAmount(activity, formatListAmount);
  const timestamp = isDateHidden
    ? formatters.formatTime(createdAt)
    : formatters.formatShortTimestamp(createdAt);

  return (
    <ListRow
      leading={<ActivityIcon type={type} activity={activity} />}
      title={
        type === 'transfer'
          ? counterpartyName
          : t([`common.activity.${type}.${direction}`, 'common.activity.other'], {
              asset: getAssetName(currency),
            })
      }
      subtitle={[getStatusLabel(activity, t), timestamp].filter(Boolean).join(' · ')}
      subtitleColor={OPEN_STATUSES.includes(status) ? 'warning' : 'textSecondary'}
      value={amount.text}
      valueColor={amount.color}
      valueCaption={
        REVERSED_STATUSES.includes(status)
          ? null
          : formatCounterAmount(activity, formatListAmount, t)
      }
      onPress={isForStaff ? onPress : detailRoute && (() => navigation.navigate(...detailRoute))}
    />
  );
}
