const getTransferRoute = (transferId) => ['TransferDetail', { transferId }];
const getOtcRoute = (otcRequestId) => ['OtcDetail', { otcRequestId }];
const getChargebackRoute = (chargebackId) => ['ChargebackDetail', { chargebackId }];
const getFundingRoute = (fundingId) => ['FundingDetail', { fundingId }];
const getDepositRoute = (depositId) => ['BankDepositDetail', { depositId }];
const getOrderRoute = (orderId) => ['OrderDetail', { orderId }];
const getCaseRoute = (caseId) => ['CaseDetail', { caseId }];
const getDetailsRoute = () => ['Details'];
const getAlertRoute = (alertId) => ['AlertDetail', { alertId }];
const getScheduleRoute = (scheduleId) => ['ScheduleDetail', { scheduleId }];
const getVerificationRoute = () => ['Verification'];

const ROUTES_BY_TYPE = {
  transfer_paid_out: getTransferRoute,
  transfer_refunded: getTransferRoute,
  transfer_failed: getTransferRoute,
  transfer_payment_late: getFundingRoute,
  transfer_received: getTransferRoute,
  cash_ready: getTransferRoute,
  funding_credited: getFundingRoute,
  funding_failed: getFundingRoute,
  deposit_credited: getDepositRoute,
  deposit_reversed: getDepositRoute,
  chargeback_opened: getChargebackRoute,
  chargeback_reversed: getChargebackRoute,
  card_refund_failed: (refundId) => ['CardRefundDetail', { refundId }],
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
  recurring_buy_completed: (tradeId) => ['TradeDetail', { tradeId }],
  schedule_balance_low: getScheduleRoute,
  schedule_paused: getScheduleRoute,
  schedule_skipped_balance: getScheduleRoute,
  schedule_skipped_limit: getScheduleRoute,
  schedule_skipped_account: getScheduleRoute,
  schedule_skipped_recipient: getScheduleRoute,
  schedule_skipped_rate: getScheduleRoute,
  schedule_skipped_late: getScheduleRoute,
  interest_paid: (paymentId) => ['InterestPaymentDetail', { paymentId }],
};

/** Returns the `[name, params]` that a notification opens. A type from a newer server opens the list. */
export function getNotificationRoute({ type, resourceId }) {
  return ROUTES_BY_TYPE[type]?.(resourceId) ?? ['Notifications'];
}
