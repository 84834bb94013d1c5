import {
  getAlertRoute,
  getCardRefundRoute,
  getCaseRoute,
  getChargebackRoute,
  getCorrectionRoute,
  getDepositRoute,
  getFundingRoute,
  getInterestPaymentRoute,
  getOrderRoute,
  getOtcRoute,
  getScheduleRoute,
  getTradeRoute,
  getTransferRoute,
} from './resourceRoutes';

const getDetailsRoute = () => ['Details'];
const getVerificationRoute = () => ['Verification'];

const ROUTES_BY_TYPE = {
  transfer_paid_out: getTransferRoute,
  transfer_refunded: getTransferRoute,
  transfer_failed: getTransferRoute,
  transfer_payment_late: getFundingRoute,
  transfer_received: getTransferRoute,
  withdrawal_paid_out: getTransferRoute,
  withdrawal_refunded: getTransferRoute,
  cash_ready: getTransferRoute,
  funding_credited: getFundingRoute,
  funding_failed: getFundingRoute,
  deposit_credited: getDepositRoute,
  deposit_reversed: getDepositRoute,
  chargeback_opened: getChargebackRoute,
  chargeback_reversed: getChargebackRoute,
  card_refund_failed: getCardRefundRoute,
  correction_debited: getCorrectionRoute,
  correction_credited: getCorrectionRoute,
  chargeback_written_off: getChargebackRoute,
  correction_written_off: getCorrectionRoute,
  kyc_approved: getVerificationRoute,
  kyc_rejected: getVerificationRoute,
  name_change_approved: getDetailsRoute,
  name_change_rejected: getDetailsRoute,
  case_replied: getCaseRoute,
  recall_opened: getCaseRoute,
  case_closed: getCaseRoute,
  otc_quoted: getOtcRoute,
  otc_declined: getOtcRoute,
  otc_expired: getOtcRoute,
  order_filled: getOrderRoute,
  order_expired: getOrderRoute,
  rate_alert_fired: getAlertRoute,
  price_alert_fired: getAlertRoute,
  recurring_buy_completed: getTradeRoute,
  schedule_balance_low: getScheduleRoute,
  schedule_paused: getScheduleRoute,
  schedule_skipped_balance: getScheduleRoute,
  schedule_skipped_limit: getScheduleRoute,
  schedule_skipped_account: getScheduleRoute,
  schedule_skipped_recipient: getScheduleRoute,
  schedule_skipped_rate: getScheduleRoute,
  schedule_skipped_late: getScheduleRoute,
  interest_paid: getInterestPaymentRoute,
};

/** Returns the `[name, params]` that a notification opens. A type from a newer server opens the list. */
export function getNotificationRoute({ type, resourceId }) {
  return ROUTES_BY_TYPE[type]?.(resourceId) ?? ['Notifications'];
}
