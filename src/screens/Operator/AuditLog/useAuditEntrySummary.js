import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';

const RESOURCE_ROUTES = {
  submission: ({ resourceId }) => resourceId && ['OperatorKycReview', { submissionId: resourceId }],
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
  funding_rechecked: { resource: 'customer', icon: 'sync-outline' },
  account_signed_out: { resource: 'customer', icon: 'log-out-outline' },
  account_email_corrected: { resource: 'customer', icon: 'mail-outline' },
  account_address_corrected: { resource: 'customer', icon: 'home-outline' },
  account_second_factor_reset: { resource: 'customer', icon: 'key-outline' },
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

/** Returns the `title`, `icon` and `tone` of an audit entry, and the `route` of its resource. */
export function useAuditEntrySummary(entry) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { action, details } = entry;
  const { resource, icon, tone } = ACTIONS[action] ?? {};
  const textParams = {
    ...formatDetails(details, formatters),
    number: details.number,
    outcome:
      details.outcome && t(`cases.outcomes.${details.outcome}.result`, { context: details.type }),
  };

  return {
    title: t(`operator.audit.actions.${action}`, textParams),
    icon,
    tone,
    route: RESOURCE_ROUTES[resource]?.(entry),
  };
}
