import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';

const RESOURCE_ROUTES = {
  submission: ({ resourceId }) => ['OperatorKycReview', { submissionId: resourceId }],
  transfer: ({ resourceId }) => ['OperatorTransfer', { transferId: resourceId }],
  case: ({ resourceId }) => ['OperatorCase', { caseId: resourceId }],
  customer: ({ customerId }) => ['OperatorCustomer', { customerId }],
  price: () => ['OperatorEptPrice'],
  interestRate: () => ['OperatorInterestRates'],
  report: () => ['OperatorTransferReports', { tab: 'exported' }],
  reconciliation: ({ details }) => ['OperatorReconciliation', { date: details.date }],
};

const ACTIONS = {
  kyc_approved: { resource: 'submission', icon: 'shield-checkmark-outline', tone: 'positive' },
  kyc_rejected: { resource: 'submission', icon: 'close-circle-outline', tone: 'negative' },
  kyc_viewed: { resource: 'submission', icon: 'eye-outline' },
  transfer_released: { resource: 'transfer', icon: 'paper-plane-outline', tone: 'positive' },
  transfer_refunded: { resource: 'transfer', icon: 'arrow-undo-outline', tone: 'negative' },
  transfer_rechecked: { resource: 'transfer', icon: 'sync-outline' },
  transfer_resolved: { resource: 'transfer', icon: 'checkmark-done-outline' },
  transfer_returned: { resource: 'transfer', icon: 'arrow-undo-outline', tone: 'negative' },
  case_opened: { resource: 'case', icon: 'alert-circle-outline', tone: 'warning' },
  case_resolved: { resource: 'case', icon: 'folder-open-outline' },
  address_corrected: { resource: 'customer', icon: 'home-outline' },
  deposit_assigned: { resource: 'customer', icon: 'business-outline', tone: 'positive' },
  account_frozen: { resource: 'customer', icon: 'snow-outline', tone: 'negative' },
  account_unfrozen: { resource: 'customer', icon: 'lock-open-outline', tone: 'positive' },
  otc_quoted: { resource: 'customer', icon: 'briefcase-outline' },
  otc_declined: { resource: 'customer', icon: 'briefcase-outline', tone: 'negative' },
  price_set: { resource: 'price', icon: 'pricetag-outline' },
  interest_rate_set: { resource: 'interestRate', icon: 'trending-up-outline' },
  interest_rate_deleted: { resource: 'interestRate', icon: 'trash-outline', tone: 'negative' },
  report_created: { resource: 'report', icon: 'document-text-outline', tone: 'positive' },
  report_downloaded: { resource: 'report', icon: 'download-outline' },
  report_reconciliation_downloaded: { resource: 'reconciliation', icon: 'download-outline' },
};

function formatDetails(details, formatters) {
  const { asset, quote, aud, quotedPrice, aprPct, date = details.effectiveFrom } = details;
  const price = aud ?? quotedPrice;
  return {
    asset,
    price: price && formatters.formatPrice(price, quote),
    apr: aprPct && formatters.formatPercent(aprPct),
    date: date && formatters.formatDate(date),
  };
}

/** @param {{ entry: import('../../../services/operatorApi').AuditEntry }} props */
export function AuditEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { action, details, operatorEmail, customerEmail, createdAt } = entry;
  const textParams = {
    ...formatDetails(details, formatters),
    number: details.number,
    outcome:
      details.outcome && t(`cases.outcomes.${details.outcome}.result`, { context: details.type }),
  };
  const { resource, icon, tone } = ACTIONS[action] ?? {};
  const { reference, amountAud } = details;
  const summary = [reference, amountAud && formatters.formatAud(amountAud)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      disabled={!resource}
      onPress={() => navigation.navigate(...RESOURCE_ROUTES[resource](entry))}
      className="flex-row gap-3 px-4 py-3 active:opacity-60"
    >
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="row">{t(`operator.audit.actions.${action}`, textParams)}</Text>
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
