import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { IconCircle } from '../../components/graphics/IconCircle';
import { ListRow, useRowSpacingClasses } from '../../components/rows/ListRow';
import { TextButton } from '../../components/buttons/TextButton';
import { getAssetName, isKnownAsset } from '../../constants/currencies';
import { useBalanceMask } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

// The no-break space keeps the sign with the AUD value when the line wraps.
const VALUE_SEPARATOR = ' ≈\u00A0';

const ICONS = {
  frozen_account: 'snow-outline',
  open_order: 'flag-outline',
  open_otc_request: 'briefcase-outline',
  unpaid_interest: 'sparkles-outline',
  open_transfer: 'paper-plane-outline',
  pending_funding: 'card-outline',
  pending_refund: 'card-outline',
  open_chargeback: 'arrow-undo-outline',
  amount_owed: 'arrow-undo-outline',
};

/** Returns the route name and params of the screen that clears or tracks one blocker, if any. */
function findRoute({ type, action, currency, resourceType, resourceId }) {
  if (action === 'sell') return ['TradeTicket', { asset: currency, side: 'sell', isSellAll: true }];
  if (type === 'open_order') return ['OrderDetail', { orderId: resourceId }];
  if (type === 'open_otc_request') return ['OtcDetail', { otcRequestId: resourceId }];
  if (type === 'open_transfer') return ['TransferDetail', { transferId: resourceId }];
  if (type === 'pending_funding') return ['FundingDetail', { fundingId: resourceId }];
  if (type === 'pending_refund') return ['CardRefundDetail', { refundId: resourceId }];
  if (resourceType === 'correction') return ['CorrectionDetail', { correctionId: resourceId }];
  if (['open_chargeback', 'amount_owed'].includes(type))
    return ['ChargebackDetail', { chargebackId: resourceId }];
  return null;
}

function BlockerIcon({ type, currency }) {
  if (type in ICONS) return <IconCircle icon={ICONS[type]} />;
  return <AssetIcon asset={currency} />;
}

function BlockerRow({ blocker, isConfirming }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatAud } = useFormatters();
  const maskBalance = useBalanceMask();
  const isLargeText = useIsLargeText();
  const spacingClasses = useRowSpacingClasses();
  const { type, action, currency, amount, valueAud } = blocker;

  const title = t(`account.blockers.${type}`, { asset: getAssetName(currency) });
  const amounts = [
    amount && formatAmount(amount, currency),
    isKnownAsset(currency) && action !== 'forfeit' && valueAud && formatAud(valueAud),
  ];
  const amountText = amounts.filter(Boolean).join(VALUE_SEPARATOR);
  const route = isConfirming ? null : findRoute(blocker);
  const linkLabel = action === 'sell' ? t('account.close.sell') : t('account.close.view');

  const link = route && (
    <TextButton
      label={linkLabel}
      aria-label={`${linkLabel}, ${title}`}
      onPress={() => navigation.navigate(...route)}
    />
  );
  const subtitle = amountText && !isConfirming ? maskBalance(amountText) : amountText;

  // With large text, an amount needs the whole width to stay on one line.
  if (isLargeText) {
    return (
      <View>
        <ListRow title={title} subtitle={subtitle} />
        <View className={clsx('flex-row', spacingClasses)}>{link}</View>
      </View>
    );
  }
  return (
    <ListRow
      leading={<BlockerIcon type={type} currency={currency} />}
      title={title}
      subtitle={subtitle}
      trailing={link}
    />
  );
}

/** Lists `blockers` inside a Card or Sheet. With `isConfirming`, rows have no link and no mask. */
export function BlockerList({ blockers, isConfirming }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className={clsx('-my-1.5', isNarrowScreen ? '-mx-3' : '-mx-4')}>
      {blockers.map((blocker) => (
        <BlockerRow
          key={blocker.resourceId ?? `${blocker.type}-${blocker.currency}`}
          blocker={blocker}
          isConfirming={isConfirming}
        />
      ))}
    </View>
  );
}
